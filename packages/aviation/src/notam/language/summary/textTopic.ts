import { containsWord } from '../clauses/clauses';
import type { Token } from '../tokens';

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
  {
    wordLists: ['REBROADCAST', 'MAY', 'NOT'],
    text: 'ADS-B, TIS-B and FIS-B may not be available in a defined area',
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
