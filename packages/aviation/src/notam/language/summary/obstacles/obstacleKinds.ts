import { indexWords } from '../../classification/wordIndex';
import { findToken } from '../../clauses/clauses';
import { isLocator } from '../../closures/mentions';
import { splitWords } from '../../lexicon/lexicon';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';

export interface ObstacleKind {
  /** In English and in lower case, such as "mobile crane". */
  name: string;
  isPlural: boolean;
  /** The last token of the name. */
  noun: Token;
}

/** English nouns, which the summary gives as written. */
const NOUNS = `CRANE CRANES MAST MASTS POLE POLES TOWER TOWERS TURBINE TURBINES WINDMILL WINDMILLS ANTENNA ANTENNAS BUILDING
  BUILDINGS RIG RIGS CHIMNEY CHIMNEYS STACK STACKS PYLON PYLONS CABLEWAY CABLEWAYS PLATFORM PLATFORMS TREE TREES SILO SILOS
  BALLOON BALLOONS BRIDGE HANGAR FENCE VEGETATION MOUNTAIN CONTAINER CONTAINERS MACHINERY EQUIPMENT EXCAVATOR EXCAVATORS
  SHIP SHIPS VESSEL VESSELS ZIPLINE SLACKLINE HIGHLINE KITE TANK TANKS TRAILER CATENARY TERRAIN FLOODLIGHT FLOODLIGHTS
  DIGGER DIGGERS BARGE CARAVAN VEHICLE VEHICLES PLANTS WALL MONUMENT FLAGPOLE MAYPOLE QUARRY STRUCTURE ANEMOMETER ANEMOMETERS MACHINE MACHINES
  BACKHOE BACKHOES TRANSMITTER STOCKPILE MOUND MOUNDS FENCES GANTRY BARRICADE BARRICADES`;
/** Contractions, compounds and the nouns of other languages. */
const TRANSLATIONS: Readonly<Record<string, string>> = {
  antenna: 'ANT ANTENNE ANTENA ANTEN',
  antennas: 'ANTENNAE ANTENNES',
  'drilling rig': 'FOREUSE',
  fence: 'CLOTURE',
  'aerial platform': 'NACELLE',
  building: 'BLDG BUDYNEK',
  buildings: 'BLDGS',
  chimney: 'CHEMINEE KOMIN KOMINIE KOMINA',
  crane: 'GRUE GRUA GRU VINC VINCI DZWIG ZURAW ZERJAV DVIGALO DIZALICA GUINDASTE KRAN',
  cranes: 'GRUES GRUAS DZWIGI DZWIGOW ZURAWIE VINCLER',
  equipment: 'EQPT',
  'parked aircraft': 'ACFT',
  mast: 'MAT MASZT MASZCIE MASZTU RADIOMAST',
  'power line': 'POWERLINE POWERSPAN',
  pylon: 'PYLONE',
  pylons: 'PYLONES',
  tree: 'ARBRE',
  trees: 'ARBRES ARBOLES DRZEW DRZEWA DREVESA',
  tower: 'CELLTOWER TORRE',
  vegetation: 'VEGETAL VEGETAUX',
  'wind farm': 'WINDFARM WINDPARK VINDPARK EOLIEN',
  'wind turbine': 'WINDTURBINE EOLIENNE PROPELLER TURBINA WIATROWEJ',
  'wind turbines': 'WINDTURBINES EOLIENNES PROPELLERS WIATROWYCH WIATROWE',
};
/** Nouns that are obstacles only after one of the given words. */
const COMPOUND_HEADS: ReadonlyMap<string, string> = new Map([
  ['FARM', 'WIND TURBINE WINDMILL'],
  ['FARMS', 'WIND TURBINE WINDMILL'],
  ['ACFT', 'PARKED'],
  ['SIGN', 'OBST'],
  ['PARK', 'WIND'],
  ['LINE', 'POWER TRANSMISSION TRASMISSION VOLTAGE'],
  ['LINES', 'POWER TRANSMISSION VOLTAGE'],
  ['STATION', 'MEASUREMENT MEASURING POWER'],
  ['STATIONS', 'MEASUREMENT MEASURING POWER'],
  ['PROPELLER', 'AEOLIC'],
  ['PROPELLERS', 'AEOLIC'],
  ['PUMP', 'CONCRETE'],
  ['ROD', 'LIGHTNING LIGHTING'],
  ['LIFT', 'SCISSOR BOOM'],
  ['CROSSING', 'CABLE'],
  ['CAR', 'CABLE'],
  ['PLANT', 'ASPHALT BATCH BATCHING CONCRETE'],
]);
const MODIFIERS = `MOBILE TOWER CRAWLER FIXED TELESCOPIC WIND WINDMILL TURBINE ANEMOMETRIC MEASURING MEASUREMENT METEOROLOGICAL RADIO LINK
  SMOKE POWER TRANSMISSION LINE PILING DRILLING OIL MOORED TETHERED CAPTIVE LATTICE WATER ANTENNA CONTROL LIGHTING CONCRETE
  CABLE ASPHALT BATCH BATCHING LIFTING DRILL TRANSMITTER LIGHTNING SCISSOR BOOM`;
/** These often only say where a crane works. */
const SITE_NOUNS =
  'BUILDING BUILDINGS BLDG BRIDGE HANGAR EQUIPMENT EQPT MACHINERY TOWER FARM PLATFORM MOUNTAIN STRUCTURE MACHINE PLANT POLE';
const MAX_MODIFIER_COUNT = 3;
const PLURAL_OR_COLLECTIVE_PATTERN = /(?:s|equipment|machinery|vegetation|terrain|farm|park|aircraft)$/;
const COUNT_WORDS = 'TWO THREE FOUR FIVE SIX MULTIPLE SEVERAL';

const NAMES = indexWords(TRANSLATIONS);
for (const noun of [...splitWords(NOUNS), ...COMPOUND_HEADS.keys()]) {
  if (!NAMES.has(noun)) NAMES.set(noun, noun.toLowerCase());
}

function isObstacleNoun(token: Token): boolean {
  if (!NAMES.has(token.raw)) return false;
  const leadingWords = COMPOUND_HEADS.get(token.raw);
  if (leadingWords) return isOneOf(token.previous, leadingWords);
  // `(BRIDGE OF EARN)`, `TOWER HILL` and `NEW BRIDGE ROAD` are places.
  if (token.previous.raw === '(' && token.next.raw === 'OF' && token.next.next.shape === 'word') return false;
  return !(token.next.lexeme.classes & WordClass.PlaceNoun) && !isOneOf(token.next, 'ROAD STREET LANE');
}

/** Whether `noun` only locates the obstacle, as in `NEAR THE TERMINAL BLDG`. */
function isLandmark(noun: Token): boolean {
  let token = noun.previous;
  for (let count = 0; count < MAX_MODIFIER_COUNT && token.shape === 'word'; count++, token = token.previous) {
    if (isLocator(token) || isOneOf(token, 'ALONG BESIDE NEARBY')) return true;
    if (token.next.lineBreakCount > 0) break;
  }
  return false;
}

/** A digit is a count only at the start of the text or after `PRESENCE OF`, and elsewhere the number of a row. */
function isCount(token: Token): boolean {
  const { raw, previous } = token;
  if (token.shape !== 'number') return isOneOf(token, COUNT_WORDS);
  return /^[2-9]$/.test(raw) && (previous === BOUNDARY || previous.previous.raw === 'PRESENCE');
}

/** Reads the name that starts at `first`; `TOWER CRANE` and `WIND TURBINE FARM` end at their last noun. */
function readKind(first: Token): ObstacleKind {
  let noun = first;
  while (isOneOf(noun, MODIFIERS) && isObstacleNoun(noun.next) && noun.next.gap !== '\n') noun = noun.next;
  let name = NAMES.get(noun.raw) ?? '';
  const isPlural = name.endsWith('s');
  if (noun.previous.raw === 'VOLTAGE' && name.startsWith('line')) name = `power ${name}`;
  if (noun.previous.raw === 'TRASMISSION') name = `transmission ${name}`;
  if (noun.next.raw === 'MOBILE' && noun.raw === 'GRUE') name = `mobile ${name}`;
  let modifier = noun.previous;
  for (let count = 0; count < MAX_MODIFIER_COUNT && isOneOf(modifier, MODIFIERS); count++) {
    if (modifier.raw === 'LINE' && !isObstacleNoun(modifier)) break;
    // `WIND WINDMILL` and `TOWER TOWER` repeat a word.
    if (!name.startsWith(modifier.raw.toLowerCase())) name = `${modifier.raw.toLowerCase()} ${name}`;
    modifier = modifier.previous;
  }
  const isCounted = !isPlural && /(?:crane|mast)$/.test(name) && isCount(modifier);
  return { name: isCounted ? `${name}s` : name, isPlural: isPlural || isCounted, noun };
}

/** Lists the kinds of obstacle that the text names from `first` up to but excluding `end`, the subject first. */
export function findObstacleKinds(first: Token, end: Token): ObstacleKind[] {
  const kinds: ObstacleKind[] = [];
  for (let token = first; token !== end && token.shape !== 'boundary'; token = token.next) {
    if (token.raw === 'RMK') break;
    if (token.shape !== 'word' || !isObstacleNoun(token) || (isOneOf(token, SITE_NOUNS) && isLandmark(token)))
      continue;
    const kind = readKind(token);
    kinds.push(kind);
    while (token !== kind.noun && token.next !== end) token = token.next;
  }
  const [site, crane] = kinds;
  const isSite =
    site &&
    crane?.name.includes('crane') &&
    isOneOf(site.noun, SITE_NOUNS) &&
    !findToken(site.noun, crane.noun, isPosition);
  return isSite ? kinds.slice(1) : kinds;
}

export function pluralizeKind(name: string): string {
  return PLURAL_OR_COLLECTIVE_PATTERN.test(name) ? name : `${name.replace(/ry$/, 'rie')}s`;
}
