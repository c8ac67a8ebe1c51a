import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { FIX_PREPOSITIONS, isUnlisted, type NameContext } from './names';
import { precedesProcedureSuffix } from './waypoints';

/** Short words that keep their meaning before a navaid type, as in `NEW VOR`. */
const WORDS_BEFORE_NAVAID = 'NEW OLD USE ADD SEE ONE TWO NOR NON SET AID BAY';
/** Short words that keep their meaning after a navaid type, as in `DME ARC`. */
const WORDS_AFTER_NAVAID = 'ARC FIX USE ADD SEE NEW OLD ONE TWO NON LOW AID MAP SET LEG DAY NOW END KEY';
const CONTRACTIONS_BESIDE_NAVAID = `NAV IAP AMD FLW MIL CIV FRQ OPR CHG RDL RWY TWY TXL RTE AWY ACT AZM BC CH GP LLZ COM AD
  AP LDG REF INT APP TWR ANT SVC OPS PSN FAC STN PWR`;
/** Three-letter words that a route or a procedure hardly uses as prose. */
export const NAVAID_LIKE_WORDS = `AGE ARM ASH BAD BAG BAN BAR BAT BAY BED BIG BIN BOG BOX BUS CAP CAR COW CUE DAM DIG DIM DIP DOG DOT
  DUG EVE EYE FAN FAR FOG GAS HAY HOT HUB HUT JAM JOB KIT LAW LEG LIP LOG LOT MAN MUD NET OIL PAD PIT RAW ROD SEA SKY SOD TAG
  TIP TOE TON VAN WAR`;
const RADIAL_PATTERN = /^R(?:DL)?[0-3]\d\d$/;
const LOCALIZER_LABELS = 'ILS LOC LLZ LOCALIZER LOCALISER DME';

function precedesRadial({ next }: Token): boolean {
  return next.raw === 'R' && next.next.raw === '-' && next.next.next.shape === 'number';
}

/** `R235`, `RDL 235` or `QDM 235` before the token. */
function followsRadial({ previous }: Token): boolean {
  if (previous.shape === 'number') return isOneOf(previous.previous, 'R RDL RADIAL QDM QDR');
  return RADIAL_PATTERN.test(previous.raw);
}

/** Whether one of `NAVAID_LIKE_WORDS` is a navaid without its type: `R235 LEG`, `SEA 20 DME`, `DAM FIR` or `11NM TO PAD`. */
export function isUnlabeledNavaid(token: Token, { isRouteText }: NameContext): boolean {
  const { previous, next } = token;
  if (followsRadial(token) || (next.shape === 'number' && next.next.raw === 'DME')) return true;
  if (!isRouteText || previous.role === 'name' || (token.raw === 'SEA' && isOneOf(previous, 'AT OVER')))
    return false;
  if (RADIAL_PATTERN.test(next.raw) || precedesProcedureSuffix(token) || isOneOf(next, 'FIR ACC TMA'))
    return true;
  const endsPhrase =
    next.shape === 'word' ? hasClass(next, WordClass.Function) || next.raw === 'THEN' : !hasDigits(next);
  return endsPhrase && (isOneOf(previous, FIX_PREPOSITIONS) || isOneOf(previous, 'DCT DIRECT'));
}

/** Whether `token` is what follows the identifier of a navaid: its frequency, its channel, its name or its state. */
function describesNavaid(token: Token): boolean {
  if (hasDigits(token)) return /^\d{3}(?:\.\d|[MK]HZ)/.test(token.raw);
  return isOneOf(token, ') / FREQ FRQ CH TACAN IS') || hasClass(token, WordClass.Outage);
}

/** A contraction is usual beside a navaid, so it needs more: `NDB NW FREQ 290KHZ` or `FM DLA VOR/DME`. */
function isContractionLikeNavaid(token: Token): boolean {
  const { previous, next } = token;
  if (isOneOf(token, CONTRACTIONS_BESIDE_NAVAID) || hasClass(token, WordClass.Outage)) return false;
  if (hasClass(previous, WordClass.Navaid)) return describesNavaid(next);
  if (!hasClass(next, WordClass.Navaid)) return precedesRadial(token);
  const opensPhrase = previous === BOUNDARY || isOneOf(previous, '. FM FROM OF TO AT OVER VIA NAV');
  return opensPhrase || previous.role === 'name' || next.raw === 'VORTAC';
}

/** `NDB NO/SAWANI`, `NDB UP 399KHZ`, or `AS VOR R-233` at the start of a line. */
export function isFunctionWordNavaid(token: Token): boolean {
  const { raw, next } = token;
  if (raw.length > 3) return false;
  if (hasClass(next, WordClass.Navaid))
    return raw === 'AS' && token.lineBreakCount > 0 && precedesRadial(next);
  if (raw === 'UP' && token.previous.raw === 'NDB') return !isOneOf(next, 'TO UNTIL TIL');
  if (next.raw === '/') return isUnlisted(next.next) || next.next.lexeme.form === 'name';
  return isOneOf(token, 'AN AS BE DO IT NO PER UP') && hasDigits(next) && describesNavaid(next);
}

/** Whether the word of two or three letters is a navaid: `BOX VOR`, `BOX R-090` or `DVOR/DME BOX 113.1MHZ`. */
export function isNavaidIdentifier(token: Token): boolean {
  const { previous, next } = token;
  const { form } = token.lexeme;
  if (form === 'contraction') return isContractionLikeNavaid(token);
  if (form !== 'word' && form !== 'name') return false;
  // `NOW` before a frequency may be either, and its capitals suit both readings.
  if (hasClass(previous, WordClass.Navaid))
    return !isOneOf(token, WORDS_AFTER_NAVAID) || (hasDigits(next) && describesNavaid(next));
  return (hasClass(next, WordClass.Navaid) || precedesRadial(token)) && !isOneOf(token, WORDS_BEFORE_NAVAID);
}

/** `IVAN` in `ILS IVAN` or `IVAN LOC`. */
export function isLocalizerIdentifier({ raw, previous, next }: Token): boolean {
  if (raw[0] !== 'I' || raw === 'ITEM') return false;
  return isOneOf(previous, LOCALIZER_LABELS) || isOneOf(next, LOCALIZER_LABELS);
}
