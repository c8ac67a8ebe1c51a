import { WordClass } from '../lexicon/wordClasses';
import { isUnlistedWaypoint } from '../names/waypoints';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';

const ADVERBS = `NOT ONLY ALSO STILL NOW THEN ALWAYS HEREBY TEMPO TEMPORARILY PERMANENTLY STRICTLY IMMEDIATELY
  POSITIVELY PREVIOUSLY CURRENTLY`;
const BE_FORMS = 'IS ARE WAS WERE BE BEEN BEING MAYBE';
const MODAL_VERBS = 'WILL SHALL MUST SHOULD MAY CAN CANNOT COULD WOULD MIGHT DO DOES PLEASE PLS';
/** The words after which `TO` starts an infinitive, as in `PILOTS TO CTC`. */
const INFINITIVE_LEADS = `ACFT AIRCRAFT PILOT PILOTS CREW CREWS TFC TRAFFIC FLT FLIGHTS OPERATORS OPR ARE IS REQ
  REQUESTED ADZ ADVISED REQUIRED ALLOWED PERMITTED NOT HAVE HAS NEED ABLE UNABLE UNA ORDER INTENDING PLANNING
  WISHING AUTH AUTHORIZED AUTHORISED RECOMMENDED REMINDED EXPECTED PROHIBITED FORBIDDEN`;
const NOUN_LEADS = `A AN THE ANY ALL THIS THEIR ITS EACH SUCH NO OF IN INTO ON UPON FOR WITH WITHOUT WO BY DRG DURING
  AFTER AFT BEFORE BFR UNTIL UNDER DUE SUBJ PRIOR REGARDING ABOUT PENDING`;
const FINITE_VERBS = 'IS ARE WAS WERE HAS HAVE WILL SHALL MUST SHOULD MAY CAN';
const PLURAL_VERBS = 'ARE WERE HAVE REMAIN';
/** Contractions and words that state something about the noun before them. */
const PREDICATES =
  'AVBL AVAILABLE ACT ACTIVE LTD CHG INSTL CNL AUTH OBSC RPLC SUBJ SUBJECT INPR POSS POSSIBLE';
/** The participles and prepositions that end a noun phrase, besides the function words. */
const PHRASE_ENDERS = `INCLUDING EXCLUDING USING INTENDING ENTERING OVERFLYING DEPARTING ARRIVING OPERATING PERFORMING CARRYING
  ALONG THROUGH THRU OUTSIDE INSIDE AROUND TOWARDS BEYOND ACROSS ONTO`;
const MAX_PHRASE_WORD_COUNT = 4;
const DISTANCE_PATTERN = /^[\d.]*(?:NM|KM|FT|M|SM)$/;
const DURATION_PATTERN = /^\d*(?:MINS?|HRS?|H|HOURS?|MINUTES|DAYS?)$/;

/** Returns the token before `token`, or the one before that if it is an adverb. */
function getLead({ previous }: Token): Token {
  return isOneOf(previous, ADVERBS) ? previous.previous : previous;
}

/** Returns the token after `token`, or the one after that if it is a colon. */
export function getValue({ next }: Token): Token {
  return next.raw === ':' ? next.next : next;
}

/** Whether one of `words` is among the few words before `token`, as `DUE` in `DUE TO NEW VOR INSTL`. */
export function hasInPhrase(token: Token, words: string): boolean {
  let word = token.previous;
  for (let count = 0; count < MAX_PHRASE_WORD_COUNT && word.shape === 'word'; count++, word = word.previous) {
    if (isOneOf(word, words)) return true;
  }
  return false;
}

export function followsBe(token: Token): boolean {
  return isOneOf(getLead(token), BE_FORMS);
}

/** Whether `token` stands where a verb in its base form does: after a modal verb or `PILOTS TO`. */
export function isVerbPosition(token: Token): boolean {
  const lead = getLead(token);
  if (lead.raw === 'TO')
    return isOneOf(lead.previous, INFINITIVE_LEADS) && lead.previous.previous.raw !== 'FOR';
  return isOneOf(lead, MODAL_VERBS) && lead.text !== 'May' && token.gap !== '\n';
}

/** `IS AMD`, `NOT MNT`, `UNLESS AUTH`. */
export function isPassivePosition(token: Token): boolean {
  if (token.gap === '\n' || isOneOf(token.next, 'IS HAS')) return false;
  return followsBe(token) || isOneOf(token.previous, 'NOT UNLESS OTHERWISE HEREBY');
}

/** `WHEN TAX`, `AVOID FLY`. */
export function isGerundPosition({ previous }: Token): boolean {
  return isOneOf(previous, 'WHEN WHILE WHILST AVOID');
}

export function startsPhrase({ previous, gap }: Token): boolean {
  return previous.shape === 'boundary' || gap === '\n' || isOneOf(previous, '. ... : , ; - (');
}

export function endsPhrase({ next }: Token): boolean {
  return next.shape === 'boundary' || next.gap === '\n' || isOneOf(next, '. ... , ) ; :');
}

/** Whether `token` is a state, as `CLSD` or `SUSPENDED`. */
export function isPredicate(token: Token): boolean {
  return (
    hasClass(token, WordClass.Closed | WordClass.Outage) ||
    isOneOf(token, PREDICATES) ||
    (token.raw.length > 3 && token.raw.endsWith('ED') && token.raw !== 'SPEED' && token.raw !== 'SKED')
  );
}

/** Whether a noun follows that `token` describes, as in `OPR MINIMA`. */
export function isModifier({ next }: Token): boolean {
  return (
    next.shape === 'word' &&
    next.gap !== '\n' &&
    !hasClass(next, WordClass.Function | WordClass.Auxiliary) &&
    !isPredicate(next) &&
    !isOneOf(next, PHRASE_ENDERS)
  );
}

/** `PRIOR AUTH`, `DUE TO INSTL`, `CHG OF`, `AUTH IS`. */
export function isNounPosition(token: Token): boolean {
  const { previous, next } = token;
  if (next.gap !== '\n' && (next.raw === 'OF' || isOneOf(next, FINITE_VERBS))) return true;
  const followsLead =
    isOneOf(previous, NOUN_LEADS) ||
    (previous.raw === 'TO' && isOneOf(previous.previous, 'DUE SUBJ SUBJECT PRIOR'));
  return (
    followsLead &&
    token.gap !== '\n' &&
    !(previous.isAttached && previous.previous.raw === '-') &&
    !isModifier(token)
  );
}

/** Whether `token` closes a statement about the words before it: `FREQ CHG TO`, `SUP 12 CNL.` */
export function isPredicatePosition(token: Token): boolean {
  const closesStatement = endsPhrase(token) || hasClass(token.next, WordClass.Function);
  return closesStatement && (!startsPhrase(token) || endsPhrase(token) || isOneOf(token.next, 'AS BY'));
}

export function precedesPluralVerb({ previous, next }: Token): boolean {
  const verb = next.raw === 'WHICH' ? next.next : next;
  return isOneOf(verb, PLURAL_VERBS) && previous.raw !== 'OF' && next.gap !== '\n';
}

export function precedesDigits(token: Token): boolean {
  return hasDigits(getValue(token));
}

export function precedesWaypoint({ next }: Token): boolean {
  return next.shape === 'word' && isUnlistedWaypoint(next);
}

export function isDistance({ raw }: Token): boolean {
  return DISTANCE_PATTERN.test(raw);
}

export function isDuration({ raw }: Token): boolean {
  return DURATION_PATTERN.test(raw);
}

/** Whether `token` is the compass point of `3NM NW`. */
export function isBearing(token: Token): boolean {
  return hasClass(token, WordClass.Direction) && isDistance(token.previous);
}

/** The `30MIN` of the FAA's `CLSD EXC TAX 30MIN PPR`. */
export function isExceptionNotice({ raw, previous }: Token): boolean {
  return (
    /^\d+(?:MIN|HR)$/.test(raw) &&
    (previous.raw === 'EXC' || (previous.previous.raw === 'EXC' && previous.raw !== 'WITH'))
  );
}
