import { type Airport, findAirport } from '@downroute/aviation';
import {
  AIRPORT_TEXT_HINT,
  type CrewSpot,
  listLabelOptions,
  SPOT_KINDS,
  useCrewSpots,
  useListedPost,
  useSpotEditor,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { ChoiceField } from '../../components/community/ChoiceField';
import { EditorScreen } from '../../components/community/EditorScreen';
import { MissingPost } from '../../components/community/MissingPost';
import { SpotMap } from '../../components/community/SpotMap';
import { Button, Field, FormTextField, Notice } from '../../components/ui';
import { useServices } from '../../services/context';
import type { AirportEditorProps } from './AirportEditorScreens';

function SpotEditor({ airport, spot }: { airport: Airport; spot: CrewSpot | undefined }): ReactElement {
  const { form, mapProps, pinLocation, pinError, devicePin } = useSpotEditor(
    airport,
    spot,
    useServices().location,
  );
  const { control } = form;
  return (
    <EditorScreen
      title={spot ? 'Edit crew spot' : 'New crew spot'}
      subtitle={airport.icao}
      submitLabel={spot ? 'Save' : 'Post'}
      form={{ ...form, formError: form.formError ?? pinError }}
    >
      <FormTextField control={control} name="title" label="Name" />
      <ChoiceField control={control} name="spotKind" label="Kind" options={listLabelOptions(SPOT_KINDS)} />
      <FormTextField control={control} name="body" label="Description" hint={AIRPORT_TEXT_HINT} multiline />
      <Field label="Pin" hint={pinLocation ?? 'Tap the map to place the pin.'}>
        <SpotMap key={devicePin.placementCount} {...mapProps} />
      </Field>
      <Button
        label="Use my location"
        icon="locate-outline"
        variant="secondary"
        isLoading={devicePin.isLocating}
        onPress={devicePin.placePin}
      />
      {devicePin.problem !== undefined && <Notice tone="warning" title={devicePin.problem} />}
    </EditorScreen>
  );
}

export function SpotEditorScreen({ route: { params } }: AirportEditorProps): ReactElement {
  const airport = findAirport(params.icao);
  const feed = useCrewSpots(params.icao);
  const spot = useListedPost(feed, params.id);
  if (!airport || (params.id && !spot)) return <MissingPost title="Crew spot" feed={feed} />;
  return <SpotEditor airport={airport} spot={spot} />;
}
