import { formatCalendarDate } from '@downroute/aviation';
import {
  type CrewNote,
  EMPTY_STATES,
  NOTE_CATEGORIES,
  NOTE_FILTER_OPTIONS,
  useCrewNotes,
} from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { AirportTabProps } from '../airports/TabPage';
import { Card, ChipGroup, Column, IconButton, Row, Text } from '../ui';
import { FeedList, getId } from './FeedList';
import { LabelBadge } from './LabelBadge';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';

function NoteCard({ note }: { note: CrewNote }): ReactElement {
  return (
    <Card>
      <Row justify="space-between" wrap>
        <LabelBadge value={NOTE_CATEGORIES[note.noteCategory]} />
        <Text variant="label">Flown {formatCalendarDate(note.flightDate)}</Text>
      </Row>
      <PostBody post={note} />
      <PostHeader post={note} />
    </Card>
  );
}

export function NotesTab({ airport: { icao } }: AirportTabProps): ReactElement {
  const navigation = useNavigation();
  const [category, setCategory] = useState<CrewNote['noteCategory'] | null>(null);
  return (
    <FeedList
      isGrid
      feed={useCrewNotes(icao, category)}
      getKey={getId}
      renderItem={(note) => <NoteCard note={note} />}
      noun="the notes"
      emptyState={{ icon: 'document-text-outline', ...EMPTY_STATES.notes }}
      header={
        <Row>
          <Column fill>
            <ChipGroup
              label="Category"
              options={NOTE_FILTER_OPTIONS}
              value={category}
              onChange={setCategory}
            />
          </Column>
          <IconButton
            icon="add"
            label="Add a note"
            isTinted
            onPress={() => navigation.navigate('NoteEditor', { icao })}
          />
        </Row>
      }
    />
  );
}
