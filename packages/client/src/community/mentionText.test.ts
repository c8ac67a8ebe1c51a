import fc from 'fast-check';

import {
  editMentionText,
  EMPTY_MENTION_TEXT,
  findMentionSearch,
  insertMention,
  type MentionText,
  parseBody,
  serializeBody,
} from './mentionText';

const robin = { id: '11111111-1111-4111-8111-111111111111', displayName: 'Robin Hale' };
const namesake = { ...robin, id: '22222222-2222-4222-8222-222222222222' };

const appendText = (value: MentionText, text: string): MentionText =>
  editMentionText(value, value.text + text, value.text.length);

test.each([
  ['Ask @', ''],
  ['Ask @Robin H', 'Robin H'],
  ['ops@example', null],
  ['Meet @ six', null],
])('finds the search in %j', (text, expectedSearch) => {
  expect(findMentionSearch(appendText(EMPTY_MENTION_TEXT, text))).toBe(expectedSearch);
});

test('a chosen pilot is stored by id and ends the search', () => {
  const value = insertMention(appendText(EMPTY_MENTION_TEXT, 'Ask @ro'), robin);

  expect(value.text).toBe('Ask @Robin Hale ');
  expect(findMentionSearch(value)).toBeNull();
  expect(serializeBody(value).body).toBe(`Ask <@${robin.id}>`);
});

test('deleting the first of two equal names keeps the second pilot', () => {
  const value = parseBody({ body: `<@${robin.id}> <@${namesake.id}>`, mentions: [robin, namesake] });

  expect(serializeBody(editMentionText(value, '@Robin Hale', 0)).body).toBe(`<@${namesake.id}>`);
});

test('an edited name is ordinary text', () => {
  const value = parseBody({ body: `<@${robin.id}>`, mentions: [robin] });

  expect(serializeBody(editMentionText(value, '@Robin Hal', 11))).toEqual({
    body: '@Robin Hal',
    mentions: [],
  });
});

test('a mention of a deleted account has no name', () => {
  expect(parseBody({ body: `Hi <@${robin.id}>`, mentions: [] }).text).toBe('Hi @deleted user');
});

test('any edit keeps the typed text, with each mention on its name', () => {
  const value = parseBody({ body: `a <@${robin.id}> b <@${namesake.id}>`, mentions: [robin, namesake] });
  const index = fc.nat(value.text.length);
  fc.assert(
    fc.property(index, fc.nat(15), fc.string(), index, (start, length, insertedText, selectionStart) => {
      const text = value.text.slice(0, start) + insertedText + value.text.slice(start + length);
      expect(parseBody(serializeBody(editMentionText(value, text, selectionStart))).text).toBe(text.trim());
    }),
    { seed: 1 },
  );
});
