import { containsWord, findToken } from '../clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

/** A topic applies when the text has one word of each of its lists. The first that applies is taken. */
const TOPICS: readonly { wordLists: readonly string[]; text: string }[] = [
  {
    wordLists: ['TURKISH TURKIYE TURKEY', 'GREEK HELLENIC GREECE', 'NOTAM NOTAMS AIP'],
    text: 'Statement in the Greek-Turkish airspace dispute',
  },
  {
    wordLists: ['CARRIERS OPERATORS', 'WEAPON WEAPONS WEAPONRY'],
    text: 'Airspace warning: risk from weapons',
  },
  { wordLists: ['COVID'], text: 'COVID-19 restrictions' },
  {
    wordLists: [
      'CARRIERS OPERATORS',
      'RECOMMENDED REQUESTED ADVISED',
      'AVOID PENETRATE ENTER CAUTION',
      'FIR AIRSPACE',
    ],
    text: 'Airspace warning for operators',
  },
  {
    wordLists: ['PROHIBITED DENIED FORBIDDEN', 'OVERFLY', 'RUSSIAN RUSSIA'],
    text: 'Airspace ban related to Russia',
  },
  {
    wordLists: ['PROHIBITED DENIED FORBIDDEN', 'OVERFLY AIRSPACE FIR', 'ACFT AIRCRAFT'],
    text: 'Airspace ban on some aircraft or operators',
  },
  { wordLists: ['CLSD CLOSED DANGEROUS', 'AIRSPACE'], text: 'Airspace restriction' },
  { wordLists: ['SECURITY', 'SSI'], text: 'Special security instructions' },
  { wordLists: ['FICON'], text: 'Surface condition report' },
  { wordLists: ['LASER LASERS'], text: 'Laser activity' },
  { wordLists: ['BIRDS WILDLIFE'], text: 'Bird or wildlife hazard' },
];

/** Names the topic of a text whose statements are too long for a summary. */
export function findTextTopic(first: Token): string | undefined {
  return TOPICS.find(({ wordLists }) => wordLists.every((words) => containsWord(first, words)))?.text;
}

/** Says what kind of statement the tokens from `first` on make about the subject before them. */
export function describeEffect(first: Token): string | undefined {
  const effect = findToken(
    first,
    BOUNDARY,
    (token) =>
      hasClass(token, WordClass.Restriction) ||
      isOneOf(token, 'LIMITATIONS CHANGED CHG AMENDED AMD ADD MODIFIED ESTABLISHED VOLCANO ASH'),
  );
  if (!effect) return undefined;
  if (isOneOf(effect, 'VOLCANO ASH')) return 'volcanic activity';
  if (isOneOf(effect, 'LTD LIMITED LIMITATIONS RESTRICTED RESTRICTION RESTRICTIONS PROHIBITED FORBIDDEN'))
    return effect.previous.raw === 'WO' || effect.previous.raw === 'WITHOUT' ? undefined : 'restrictions';
  return hasClass(effect, WordClass.Restriction) ? undefined : 'changes';
}
