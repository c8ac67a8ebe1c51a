import type { Schemas } from '../api/api';

type MentionedPilot = Schemas['MentionedPilot'];
type StoredText = { body: string; mentions: MentionedPilot[] };

/** Text as the pilot edits it: each mention reads "@Name" from its `start` index. */
export interface MentionText {
  text: string;
  mentions: (MentionedPilot & { start: number })[];
  /** The index after the last edit. */
  caret: number;
}

export interface BodySegment {
  text: string;
  pilot?: MentionedPilot;
}

const MENTION_TOKEN = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/;
const TYPED_MENTION = /(?:^|[\s(])@((?:[^\s@]{1,30}(?: [^\s@]{0,30})?)?)$/;

export const EMPTY_MENTION_TEXT: MentionText = { text: '', mentions: [], caret: 0 };

function getEnd({ start, displayName }: MentionText['mentions'][number]): number {
  return start + 1 + displayName.length;
}

export function splitBody({ body, mentions }: StoredText): BodySegment[] {
  return body.split(MENTION_TOKEN).map((part, index) => {
    if (index % 2 === 0) return { text: part };
    const pilot = mentions.find(({ id }) => id === part);
    return { text: `@${pilot?.displayName ?? 'deleted user'}`, pilot };
  });
}

export function parseBody(post: StoredText): MentionText {
  const value: MentionText = { text: '', mentions: [], caret: 0 };
  for (const { text, pilot } of splitBody(post)) {
    if (pilot) value.mentions.push({ ...pilot, start: value.text.length });
    value.text += text;
  }
  return value;
}

export function serializeBody({ text, mentions }: MentionText): StoredText {
  const body = [...mentions]
    .sort((left, right) => right.start - left.start)
    .reduce(
      (result, mention) =>
        `${result.slice(0, mention.start)}<@${mention.id}>${result.slice(getEnd(mention))}`,
      text,
    );
  return { body: body.trim(), mentions: mentions.map(({ id, displayName }) => ({ id, displayName })) };
}

/** A mention that the replaced range touches becomes ordinary text. */
function replaceRange(value: MentionText, start: number, end: number, insertedText: string): MentionText {
  const shift = insertedText.length - (end - start);
  return {
    text: value.text.slice(0, start) + insertedText + value.text.slice(end),
    mentions: value.mentions
      .filter((mention) => getEnd(mention) <= start || mention.start >= end)
      .map((mention) => (mention.start >= end ? { ...mention, start: mention.start + shift } : mention)),
    caret: start + insertedText.length,
  };
}

/** `selectionStart` locates an edit that repeated text makes ambiguous, as with two equal names. */
export function editMentionText(value: MentionText, text: string, selectionStart: number): MentionText {
  const oldText = value.text;
  const sharedLength = Math.min(oldText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && oldText[prefixLength] === text[prefixLength]) prefixLength += 1;
  let suffixLength = 0;
  while (
    suffixLength < sharedLength &&
    oldText[oldText.length - 1 - suffixLength] === text[text.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  const start = Math.min(prefixLength, Math.max(selectionStart, sharedLength - suffixLength));
  const keptLength = Math.min(suffixLength, sharedLength - start);
  return replaceRange(value, start, oldText.length - keptLength, text.slice(start, text.length - keptLength));
}

/** Returns what follows an "@" just before the caret, or null if the pilot is not typing a mention. */
export function findMentionSearch({ text, mentions, caret }: MentionText): string | null {
  const search = TYPED_MENTION.exec(text.slice(0, caret))?.[1];
  if (search === undefined) return null;
  return mentions.some(({ start }) => start === caret - search.length - 1) ? null : search;
}

export function insertMention(value: MentionText, { id, displayName }: MentionedPilot): MentionText {
  const search = findMentionSearch(value);
  if (search === null) return value;
  const start = value.caret - search.length - 1;
  const result = replaceRange(value, start, value.caret, `@${displayName} `);
  return { ...result, mentions: [...result.mentions, { id, displayName, start }] };
}
