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
import { IoLocateOutline } from 'react-icons/io5';
import { useParams, useSearchParams } from 'react-router';

import { ChoiceField } from '../../components/community/ChoiceField';
import { EditorPage } from '../../components/community/EditorPage';
import { MissingPost } from '../../components/community/FeedView';
import { SpotMap } from '../../components/community/SpotMap';
import { Button, Field, FormField, Notice } from '../../components/ui';
import { browserLocation } from '../../services/location';

function SpotEditor({ airport, spot }: { airport: Airport; spot: CrewSpot | undefined }): ReactElement {
  const { form, mapProps, pinLocation, pinError, devicePin } = useSpotEditor(airport, spot, browserLocation);
  const { control } = form;
  return (
    <EditorPage
      title={spot ? 'Edit crew spot' : 'New crew spot'}
      subtitle={airport.icao}
      backTo={`/airports/${airport.icao}?tab=spots`}
      submitLabel={spot ? 'Save' : 'Post'}
      form={form}
    >
      <FormField control={control} name="title" label="Name" />
      <ChoiceField control={control} name="spotKind" label="Kind" options={listLabelOptions(SPOT_KINDS)} />
      <FormField control={control} name="body" label="Description" hint={AIRPORT_TEXT_HINT} rows={3} />
      <Field label="Pin" hint={pinLocation ?? 'Click the map, or use the arrow keys on it.'} error={pinError}>
        <SpotMap key={devicePin.placementCount} {...mapProps} />
      </Field>
      <Button
        label="Use my location"
        icon={IoLocateOutline}
        variant="secondary"
        isLoading={devicePin.isLocating}
        onClick={devicePin.placePin}
      />
      {devicePin.problem && <Notice tone="warning" title={devicePin.problem} />}
    </EditorPage>
  );
}

export function SpotEditorPage(): ReactElement {
  const { icao = '' } = useParams();
  const id = useSearchParams()[0].get('id') ?? undefined;
  const airport = findAirport(icao);
  const feed = useCrewSpots(icao);
  const spot = useListedPost(feed, id);
  if (!airport || (id && !spot)) return <MissingPost title="Crew spot" backTo="/airports" feed={feed} />;
  return <SpotEditor airport={airport} spot={spot} />;
}
