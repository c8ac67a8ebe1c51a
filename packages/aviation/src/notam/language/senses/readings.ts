import { isOneOf, type Token } from '../tokens';
import {
  isGerundPosition,
  isNounPosition,
  isPassivePosition,
  isPredicatePosition,
  isVerbPosition,
  precedesPluralVerb,
  startsPhrase,
} from './context';

/** One wording of a term. It applies when all of its conditions hold. */
export interface Reading {
  text: string;
  /** Space-separated words, one of which comes just before the term. */
  after?: string;
  /** Space-separated words, one of which comes just after the term. */
  before?: string;
  when?: (token: Token) => boolean;
}

/** The readings of each term in order of priority. Without a match, a term has its default wording. */
export type ReadingTable = Readonly<Record<string, readonly Reading[]>>;

/** The wording of a term in each grammatical position. A position without one is not tested. */
interface Forms {
  /** `SHALL CNL` */
  verb?: string;
  /** `IS CNL` */
  participle?: string;
  /** `WHEN TAX` */
  gerund?: string;
  /** `AMD ARE` */
  plural?: string;
  /** `CNL OF` */
  noun?: string;
  /** `SUP 12 CNL.` */
  predicate?: string;
  /** `CNL ITEM 4` */
  opening?: string;
  /** Any other position. */
  other?: string;
}

/** Lists the readings of a verb. Its `collocations` give way only to a modal verb or a form of "be" before it. */
export function inflect(forms: Forms, collocations: readonly Reading[] = []): Reading[] {
  const readings: Partial<Reading>[] = [
    { text: forms.verb, when: isVerbPosition },
    { text: forms.participle, when: isPassivePosition },
    ...collocations,
    { text: forms.gerund, when: isGerundPosition },
    { text: forms.plural, when: precedesPluralVerb },
    { text: forms.noun, when: isNounPosition },
    { text: forms.predicate, when: isPredicatePosition },
    { text: forms.opening, when: startsPhrase },
    { text: forms.other },
  ];
  return readings.filter((reading): reading is Reading => reading.text !== undefined);
}

/** Returns the text of the first of `readings` that applies to `token`. */
export function selectReading(readings: readonly Reading[], token: Token): string | undefined {
  // An index loop, because Hermes allocates an iterator for `for...of`.
  for (let index = 0; index < readings.length; index++) {
    const { text, after, before, when } = readings[index]!;
    if (after !== undefined && !isOneOf(token.previous, after)) continue;
    if (before !== undefined && !isOneOf(token.next, before)) continue;
    if (when === undefined || when(token)) return text;
  }
  return undefined;
}
