import { type LabelRule, listLabels } from './wording';

const MAX_TOPIC_COUNT = 3;

/** The kinds of published data, those that matter most to a flight first. */
const TOPICS: readonly LabelRule[] = [
  ['declared distances', /\b(?:DECLARED DIST|TORA|TODA|ASDA)/],
  ['approach procedures', /\b(?:IA[CP]S?|(?:INSTR\w*|RNP|ILS) AP(?:CH|PROACH))\b/],
  ['SIDs', /\bSIDS?\b|STANDARD DEP/],
  ['STARs', /\bSTARS?\b|STANDARD ARR/],
  ['minimum altitudes', /\b(?:MSA|MOCA|LSALT|(?:MINIMUM|MNM) (?:\w+ )?ALT\w*)\b/],
  ['frequencies', /\b(?:FREQ\w*|COMM|COMMUNICATION FAC\w*)\b/],
  ['navigation aids', /\b(?:NAVAIDS?|(?:NAVIGATION|NAV|LANDING) AIDS?|D?VOR|DME|NDB|TACAN|ILS)\b/],
  ['ATS routes', /\b(?:(?:ATS|RNAV) (?:RTE|ROUTES?)|AWYS?|AIRWAYS?)\b/],
  ['waypoints', /\b(?:WPTS?|WAYPOINTS?|(?:SIGNIFICANT|REPORTING) POINTS?|N?CRP)\b/],
  ['airspace', /\b(?:AIRSPACES?|TMA|CTR|CTA|ATZ|TRA|TSA|(?:DANGER|RESTRICTED|PROHIBITED) AREAS?)\b/],
  ['fire service', /\b(?:RFFS?|ARFF|FIRE ?FIGHTING)\b/],
  ['fuel', /\b(?:FUEL\w*|AVGAS)\b/],
  [
    'operating hours',
    /\b(?:(?:HR|HRS|HOURS) (?:OF )?(?:OP|SER)|(?:OPR|OPS|OPERATI\w+|ATS|SERVICE) (?:HR|HOURS))/,
  ],
  ['runway data', /\b(?:PHYSICAL CHARACT|RWY \S+ AGN\b|RESA\b|SWY\b|CWY\b|RWY (?:CERT|DATA|STRIP|SLOPE))/],
  ['pavement strength', /\b(?:PCN|PCR|STRENGTH)\b/],
  ['lighting', /\b(?:LIGHTING|LGT|LIGHTS|PAPI|ARCAL)\b/],
  ['taxiways', /\b(?:TWYS?|TAXIWAYS?|TXL|TAXILANES?)\b/],
  ['aprons', /\b(?:APN|APRONS?|STANDS?|PRKG|PARKING)\b/],
  ['obstacles', /\b(?:OBST|OBSTACLES?|CRANES?)\b/],
  ['low-visibility procedures', /\bLVP\b|LOW VIS/],
  ['noise abatement', /\bNOISE\b/],
  ['weather services', /\b(?:MET|METEOROLOGICAL|WX|METAR|TAF|AWOS)\b/],
  ['local regulations', /\bLOCAL (?:\w+ )?REG/],
  ['flight procedures', /\b(?:FLIGHT|FLT) PROC/],
  ['magnetic variation', /\bMAG\w* VAR/],
  ['bearings', /\b(?:TRUE|MAG\w*) (?:RWY )?(?:BRG|BEARING)/],
  ['ground handling', /\bHANDLING\b/],
  ['markings', /\bMARKINGS?\b/],
  ['validity period', /\b(?:VALIDITY|PERIOD)\b/],
  ['contact details', /\b(?:TEL|TELEPHONE|PHONE|FAX|E-?MAIL)\b/],
];
const DETAILS: readonly LabelRule[] = [
  ['coordinates', /\bCOORD(?:S|INATES?)?\b/],
  ['elevation', /\bELEV/],
  ['charts', /\b(?:CHARTS?|ADC|VAC|AOC)\b/],
];

/** Lists the first few kinds of published data that `source` mentions. */
export function listTopics(source: string): string[] {
  return listLabels(source, TOPICS).slice(0, MAX_TOPIC_COUNT);
}

/** Lists the details that `source` mentions, for a text without any of the main topics. */
export function listDetails(source: string): string[] {
  return listLabels(source, DETAILS);
}
