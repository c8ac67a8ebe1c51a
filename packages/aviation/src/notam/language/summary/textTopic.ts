import { containsWord } from '../clauses/clauses';
import type { Token } from '../tokens';

/** A topic applies when the text has one word of each of its lists. The first that applies is taken. */
const TOPICS: readonly { wordLists: readonly string[]; text: string }[] = [
  { wordLists: ['SECURITY', 'SSI'], text: 'Special security instructions' },
  { wordLists: ['LASER LASERS'], text: 'Laser activity' },
  { wordLists: ['BIRDS WILDLIFE'], text: 'Bird or wildlife hazard' },
];

/** Names the topic of a text whose statements are too long for a summary. */
export function findTextTopic(first: Token): string | undefined {
  return TOPICS.find(({ wordLists }) => wordLists.every((words) => containsWord(first, words)))?.text;
}
