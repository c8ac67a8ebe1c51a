/** Words that NOTAMs often misspell. None has a near miss with another meaning, as `NORTHEST` would be. */
const CORRECTABLE_WORDS = `ACCOMMODATE ACTIVATED ACTIVITIES AERODROME AIRCRAFT AIRFIELD AIRPORT AIRSPACE ALTIMETER ALTITUDE
  AMENDMENT APPROACH APPROACHING APPROPRIATE APPROVED APPROXIMATELY ASSESSMENT ASSIGNED AUTHORITY AUTHORIZED
  AUXILIARY AVAILABILITY AVAILABLE BEGINNING BOUNDARY BUILDING CAPABILITIES CENTERLINE CIRCLING CLEARANCE CONCENTRATION
  CONSTRUCTION CONTINGENCY CONTINUOUS CONTINUOUSLY CONTROLLER COORDINATE COORDINATES COORDINATION CRITERIA CRUISING
  DECOMMISSIONED DEMOLITION DISTRIBUTED DOWNGRADED ELEVATION EMISSIONS ERECTED ERECTION ESPECIALLY EXISTING EXITING
  EXTENDED FACILITIES FOLLOWING FOLLOWS FOREIGN FURTHER GRADIENT GUIDANCE INCLUDING INFORMATION INFRASTRUCTURE
  INITIATIVE INSTRUMENT INTERSECTION LIGHTING LOCATION MACHINERY MAINTAIN MAINTENANCE MARKINGS MAXIMUM MEASURING MENTIONED
  METEOROLOGICAL MINIMUM MULTIPLE NAVIGATION NECESSARY NORTHERN OBSTACLE OPPORTUNITY OUTBOUND PARAGRAPH
  PARKING PARTICIPATING PASSENGER PERFORMING PERMISSION PERSONNEL PHYSICAL POSITION PREFERRED PRESENCE PROCEDURE
  PROHIBITED PROMULGATED PROTECTION PROVIDED PUBLICATIONS RECEIVED RECEIVER RECOMMENDED RELEVANT REMAINING REQUESTED
  REQUIRED REQUIREMENTS RESPONSIBILITY RESTRICTED SCHEDULING SEPARATION SERVICE SERVICES SPECIFIED STRENGTH
  STRICTLY SURVEILLANCE TAXIING TAXIWAY TAXIWAYS TEMPORARILY TEMPORARY THRESHOLD TRAFFIC TRANSMISSION
  TRANSMISSOMETER TRANSMITTER UNAVAILABILITY UNAVAILABLE UNCONTROLLED UNIDIRECTIONAL UNSERVICEABLE VERTICAL VICINITY
  VISIBILITY WITHDRAWAL WITHDRAWN`;

const MIN_MISSPELLING_LENGTH = 6;

/** The correctable words by their first and last letter, which a misspelling must share. */
let wordsByOuterLetters: Map<string, string[]> | undefined;

function getOuterLetters(word: string): string {
  return word.charAt(0) + word.charAt(word.length - 1);
}

function indexWords(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const word of CORRECTABLE_WORDS.split(/\s+/)) {
    const key = getOuterLetters(word);
    index.set(key, (index.get(key) ?? []).concat(word));
  }
  return index;
}

/** Whether `word` is `expected` with one letter added, dropped, replaced or swapped. */
function isOneEditApart(word: string, expected: string): boolean {
  if (Math.abs(word.length - expected.length) > 1) return false;
  let index = 1;
  while (index < word.length && word[index] === expected[index]) index++;
  const rest = word.slice(index);
  const expectedRest = expected.slice(index);
  return (
    rest.slice(1) === expectedRest ||
    rest === expectedRest.slice(1) ||
    rest.slice(1) === expectedRest.slice(1) ||
    rest === expectedRest.charAt(1) + expectedRest.charAt(0) + expectedRest.slice(2)
  );
}

/**
 * Returns the word that the unlisted `word` misspells, if only one fits. A different ending is more likely
 * another language: `AERODROMO`, `POSICION`.
 */
export function findCorrectSpelling(word: string): string | undefined {
  if (word.length < MIN_MISSPELLING_LENGTH || word.endsWith('CION')) return undefined;
  wordsByOuterLetters ??= indexWords();
  const candidates = wordsByOuterLetters
    .get(getOuterLetters(word))
    ?.filter((expected) => isOneEditApart(word, expected));
  return candidates?.length === 1 ? candidates[0] : undefined;
}
