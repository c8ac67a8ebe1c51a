import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { type Control, type Path, useController } from 'react-hook-form';

import { useClient } from '../ClientProvider';
import { useDebouncedValue } from './useDebouncedValue';
import { editMentionText, findMentionSearch, insertMention, type MentionText } from './mentionText';
import { COMMUNITY_KEY, type Pilot } from './types';

export interface MentionInput {
  text: string;
  /** The index after the last edit or chosen pilot. */
  caret: number;
  error: string | undefined;
  suggestions: Pilot[];
  changeText: (text: string) => void;
  trackSelection: (selectionStart: number) => void;
  choosePilot: (pilot: Pilot) => void;
}

/** Edits the form's `body` field. */
export function useMentionInput<Values extends { body: MentionText }>(
  control: Control<Values>,
): MentionInput {
  const { field, fieldState } = useController({ control, name: 'body' as Path<Values> });
  const value = field.value as MentionText;
  const { onChange } = field;
  const { api } = useClient();
  const selectionStart = useRef(0);
  const typedSearch = findMentionSearch(value);
  const search = useDebouncedValue(typedSearch);
  const { data } = useQuery({
    queryKey: [COMMUNITY_KEY, 'suggestions', search],
    queryFn: ({ signal }) => api.get('/pilots', { query: { search: search ?? '' }, signal }),
    enabled: search !== null,
    placeholderData: keepPreviousData,
  });
  return {
    text: value.text,
    caret: value.caret,
    error: fieldState.error?.message,
    suggestions: typedSearch === null || search === null ? [] : (data?.items ?? []),
    changeText: (text) => onChange(editMentionText(value, text, selectionStart.current)),
    trackSelection: (index) => {
      selectionStart.current = index;
    },
    choosePilot: (pilot) => onChange(insertMention(value, pilot)),
  };
}
