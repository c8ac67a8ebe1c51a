import {
  AIRPORT_TEXT_HINT,
  type CrewNote,
  listLabelOptions,
  type NoiseProcedure,
  NOTE_CATEGORIES,
  useCrewNotes,
  useListedPost,
  useNoiseForm,
  useNoiseProcedures,
  useNoteForm,
} from '@downroute/client';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChoiceField } from '../../components/community/ChoiceField';
import { EditorScreen } from '../../components/community/EditorScreen';
import { MissingPost } from '../../components/community/MissingPost';
import { ChipGroup, DateField, Field, FormTextField, Notice } from '../../components/ui';

export type AirportEditorProps = StaticScreenProps<{ icao: string; id?: string }>;

function NoteEditor({ icao, note }: { icao: string; note: CrewNote | undefined }): ReactElement {
  const form = useNoteForm(icao, note);
  const { control, flightDate, flightDateError, minimumDate, maximumDate, suggestedDates } = form;
  return (
    <EditorScreen
      title={note ? 'Edit note' : 'New note'}
      subtitle={icao}
      submitLabel={note ? 'Save' : 'Post'}
      form={form}
    >
      <ChoiceField
        control={control}
        name="noteCategory"
        label="Category"
        options={listLabelOptions(NOTE_CATEGORIES)}
      />
      <FormTextField control={control} name="body" label="Note" hint={AIRPORT_TEXT_HINT} multiline />
      <DateField
        label="Flight date (UTC)"
        error={flightDateError}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        {...flightDate}
      />
      {suggestedDates.length > 0 && (
        <Field label="From your roster">
          <ChipGroup wrap label="From your roster" options={suggestedDates} {...flightDate} />
        </Field>
      )}
    </EditorScreen>
  );
}

export function NoteEditorScreen({ route: { params } }: AirportEditorProps): ReactElement {
  const feed = useCrewNotes(params.icao);
  const note = useListedPost(feed, params.id);
  if (params.id && !note) return <MissingPost title="Edit note" feed={feed} />;
  return <NoteEditor icao={params.icao} note={note} />;
}

function NoiseEditor({
  icao,
  procedure,
}: {
  icao: string;
  procedure: NoiseProcedure | undefined;
}): ReactElement {
  const form = useNoiseForm(icao, procedure);
  return (
    <EditorScreen
      title="Noise procedure"
      subtitle={icao}
      submitLabel={procedure ? 'Save' : 'Post'}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="body"
        label="Procedure"
        hint={AIRPORT_TEXT_HINT}
        multiline
      />
      {procedure && procedure.confirmCount > 0 && (
        <Notice tone="warning" title="Changing the text clears its confirmations" />
      )}
    </EditorScreen>
  );
}

export function NoiseEditorScreen({ route: { params } }: AirportEditorProps): ReactElement {
  const feed = useNoiseProcedures(params.icao);
  const procedure = useListedPost(feed, params.id);
  if (params.id && !procedure) return <MissingPost title="Noise procedure" feed={feed} />;
  return <NoiseEditor icao={params.icao} procedure={procedure} />;
}
