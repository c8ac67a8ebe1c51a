import { type Airport, formatCalendarDate } from '@downroute/aviation';
import {
  type CrewNote,
  EMPTY_STATES,
  NOTE_CATEGORIES,
  NOTE_FILTER_OPTIONS,
  useCrewNotes,
} from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { IoAdd, IoDocumentTextOutline } from 'react-icons/io5';

import { Button, Card, Choice, Column, Grid, Row, Text } from '../ui';
import { LabelBadge } from './Byline';
import { FeedView } from './FeedView';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';

export function NotesTab({ airport: { icao } }: { airport: Airport }): ReactElement {
  const [category, setCategory] = useState<CrewNote['noteCategory'] | null>(null);
  const notes = useCrewNotes(icao, category);
  return (
    <Column gap="lg">
      <Row wrap justify="space-between">
        <Choice label="Category" options={NOTE_FILTER_OPTIONS} value={category} onChange={setCategory} />
        <Button label="Add a note" icon={IoAdd} variant="secondary" to={`/airports/${icao}/edit/note`} />
      </Row>
      <FeedView
        feed={notes}
        noun="the notes"
        emptyState={{ icon: IoDocumentTextOutline, ...EMPTY_STATES.notes }}
      >
        <Grid>
          {notes.items.map((note) => (
            <Card key={note.id}>
              <Row justify="space-between" wrap>
                <LabelBadge value={NOTE_CATEGORIES[note.noteCategory]} />
                <Text variant="label">Flown {formatCalendarDate(note.flightDate)}</Text>
              </Row>
              <PostBody post={note} />
              <PostHeader post={note} />
            </Card>
          ))}
        </Grid>
      </FeedView>
    </Column>
  );
}
