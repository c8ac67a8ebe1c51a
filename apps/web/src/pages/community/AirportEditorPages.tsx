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
import type { ReactElement } from 'react';
import { useParams, useSearchParams } from 'react-router';

import { ChoiceField } from '../../components/community/ChoiceField';
import { EditorPage } from '../../components/community/EditorPage';
import { MissingPost } from '../../components/community/FeedView';
import { Choice, Field, FormField, Notice, TextField } from '../../components/ui';

interface EditorProps<Post> {
  icao: string;
  backTo: string;
  post: Post | undefined;
}

function NoteEditor({ icao, backTo, post }: EditorProps<CrewNote>): ReactElement {
  const form = useNoteForm(icao, post);
  const { control, flightDate, flightDateError, minimumDate, maximumDate, suggestedDates } = form;
  return (
    <EditorPage
      title={post ? 'Edit note' : 'New note'}
      subtitle={icao}
      backTo={backTo}
      submitLabel={post ? 'Save' : 'Post'}
      form={form}
    >
      <ChoiceField
        control={control}
        name="noteCategory"
        label="Category"
        options={listLabelOptions(NOTE_CATEGORIES)}
      />
      <FormField control={control} name="body" label="Note" hint={AIRPORT_TEXT_HINT} rows={6} />
      <TextField
        {...flightDate}
        label="Flight date (UTC)"
        type="date"
        min={minimumDate}
        max={maximumDate}
        error={flightDateError}
      />
      {suggestedDates.length > 0 && (
        <Field label="From your roster">
          <Choice label="From your roster" options={suggestedDates} {...flightDate} />
        </Field>
      )}
    </EditorPage>
  );
}

export function NoteEditorPage(): ReactElement {
  const { icao = '' } = useParams();
  const id = useSearchParams()[0].get('id') ?? undefined;
  const feed = useCrewNotes(icao);
  const note = useListedPost(feed, id);
  const backTo = `/airports/${icao}?tab=notes`;
  if (id && !note) return <MissingPost title="Edit note" backTo={backTo} feed={feed} />;
  return <NoteEditor icao={icao} backTo={backTo} post={note} />;
}

function NoiseEditor({ icao, backTo, post }: EditorProps<NoiseProcedure>): ReactElement {
  const form = useNoiseForm(icao, post);
  return (
    <EditorPage
      title="Noise procedure"
      subtitle={icao}
      backTo={backTo}
      submitLabel={post ? 'Save' : 'Post'}
      form={form}
    >
      <FormField control={form.control} name="body" label="Procedure" hint={AIRPORT_TEXT_HINT} rows={6} />
      {post && post.confirmCount > 0 && (
        <Notice tone="warning" title="Changing the text clears its confirmations" />
      )}
    </EditorPage>
  );
}

export function NoiseEditorPage(): ReactElement {
  const { icao = '' } = useParams();
  const id = useSearchParams()[0].get('id') ?? undefined;
  const feed = useNoiseProcedures(icao);
  const procedure = useListedPost(feed, id);
  const backTo = `/airports/${icao}?tab=noise`;
  if (id && !procedure) return <MissingPost title="Noise procedure" backTo={backTo} feed={feed} />;
  return <NoiseEditor icao={icao} backTo={backTo} post={procedure} />;
}
