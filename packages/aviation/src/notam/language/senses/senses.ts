import { findToken } from '../clauses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

/** Returns the wording of an ambiguous token in its context, or undefined for its default wording. */
export type SenseRule = (token: Token) => string | undefined;

const INFINITIVE_LEADS = `ACFT AIRCRAFT PILOT PILOTS CREW CREWS TFC TRAFFIC FLT FLIGHTS OPERATORS OPR ARE IS REQ REQUESTED
  ADZ ADVISED REQUIRED ALLOWED PERMITTED NOT`;
const ARTICLE_VERBS = `ADD NOTICE OBSERVE SEE EXPERIENCE ENCOUNTER ESTABLISH CREATE RECEIVE GIVE TRANSMIT REQUIRE REQUIRES FILE OPERATE PLAN SUBMIT USE INCLUDE INCLUDES CONTAIN CONTAINS OBTAIN MAKE EXPECT PROVIDE PROVIDES POSE POSES MAINTAIN SEND CARRY REQUEST CAUSE PERFORM THROUGH ALONG AROUND  SUCH OPR AGAINST REFLECT LAW BOOK CONSTITUTE CONSTITUTES`;
const DISTANCE_PATTERN = /^[\d.]*(?:NM|KM|FT|M|SM)$/;
const COMPASS_POINTS: Readonly<Record<string, string>> = { N: 'north', S: 'south', E: 'east', W: 'west' };

export function followsBe({ previous }: Token): boolean {
  return isOneOf(previous.raw === 'NOT' ? previous.previous : previous, 'IS ARE WAS WERE BE BEEN');
}

/** Whether `token` stands where a verb in its base form does: after a modal verb or `PILOTS TO`. */
export function isVerbPosition({ previous }: Token): boolean {
  const lead = previous.raw === 'NOT' ? previous.previous : previous;
  if (lead.raw === 'TO') {
    return isOneOf(lead.previous, INFINITIVE_LEADS);
  }
  return isOneOf(lead, 'WILL SHALL MUST SHOULD MAY CAN CANNOT DO PLEASE PLS');
}

export function endsPhrase({ next }: Token): boolean {
  return next.shape === 'boundary' || next.gap === '\n' || isOneOf(next, '. , ) ; :');
}

/** Builds a rule for a term that can be a verb, a participle or a noun. */
export function inflect(verb: string, participle: string, noun?: string): SenseRule {
  return (token) => {
    if (isVerbPosition(token)) return verb;
    return followsBe(token) || isOneOf(token.previous, 'NOT UNLESS') || token.next.raw === 'BY'
      ? participle
      : noun;
  };
}

function isCalendarContext({ previous, next }: Token): boolean {
  const isDatePart = (token: Token): boolean =>
    hasDigits(token) || hasClass(token, WordClass.Weekday | WordClass.Month);
  const before = previous.shape === 'symbol' && previous.raw !== '.' ? previous.previous : previous;
  const after = next.shape === 'symbol' && next.raw !== '.' ? next.next : next;
  return isDatePart(before) || isDatePart(after) || isOneOf(previous, 'EVERY EXC EXCEPT ON AND TO');
}

/** Builds a rule for a countable noun, whose contraction is the same in the singular and the plural. */
export function pluralize(plural: string): SenseRule {
  return ({ previous, next }) => {
    if (isOneOf(next, 'ARE WERE HAVE REMAIN') && previous.raw !== 'OF') return plural;
    if (next.raw === 'PER' && previous.shape === 'number' && previous.raw !== '1') return plural;
    const isModifier =
      next.shape === 'word' &&
      next.gap !== '\n' &&
      !hasClass(next, WordClass.Function | WordClass.Outage | WordClass.Closed) &&
      !next.raw.endsWith('ED');
    return !isModifier && isOneOf(previous, 'ALL BOTH THESE SEVERAL MULTIPLE VARIOUS MORE TWO THREE FOUR')
      ? plural
      : undefined;
  };
}

/** Builds a rule for a noun that names a class of traffic after `FOR` or `EXC`, as in `EXC MIL FLT`. */
export function pluralizeTraffic(plural: string): SenseRule {
  const readNumberedNoun = pluralize(plural);
  return (token) => {
    const { previous, next } = token;
    const isHead =
      endsPhrase(token) || isOneOf(next, 'AND OR ONLY WITH FM FROM TO IN WI OPERATING PROHIBITED (');
    const lead = hasClass(previous, WordClass.Function) ? previous : previous.previous;
    const isClass =
      isOneOf(lead, 'FOR EXC EXCEPT AND OR TO ALL') && !isOneOf(previous, 'A AN THE EACH THIS INTENDED');
    return isHead && isClass && lead.previous.raw !== 'PRIOR' ? plural : readNumberedNoun(token);
  };
}

/** Whether `token` is the compass point of `3NM NW`. */
export function isBearing(token: Token): boolean {
  return hasClass(token, WordClass.Direction) && DISTANCE_PATTERN.test(token.previous.raw);
}

export const readCompassPoint: SenseRule = ({ raw, previous, next }) => {
  const isDirection =
    DISTANCE_PATTERN.test(previous.raw) ||
    isOneOf(next, 'OF SIDE END EDGE PART PORTION HALF APN APRON RAMP') ||
    (hasClass(previous, WordClass.Closed) && hasDigits(next));
  return isDirection && !(next.isAttached && next.shape === 'symbol' && next.raw !== ')')
    ? COMPASS_POINTS[raw]
    : undefined;
};

export const readArticle: SenseRule = ({ previous, next }) => {
  const { form } = next.lexeme;
  const precedesNoun =
    (form === 'word' || form === 'name' || form === 'contraction' || form === 'acronym' || hasDigits(next)) &&
    !hasClass(next, WordClass.Function | WordClass.Closed | WordClass.Outage);
  if (!precedesNoun || next.isAttached) return undefined;
  if (
    previous.shape === 'boundary' ||
    isOneOf(previous, '. REMAINS') ||
    isOneOf(next, 'NEW FEW MINIMUM MAXIMUM VALID')
  )
    return 'a';
  if (isOneOf(previous, 'AND OR TO') && previous.previous.role === 'identifier' && next.raw !== 'POINT')
    return undefined;
  const followsVerb =
    isOneOf(previous, ARTICLE_VERBS) ||
    (/(?:ED|ING)$/.test(previous.raw) && !isOneOf(previous, 'BUILDING PARKING LANDING'));
  const followsPreposition = hasClass(previous, WordClass.Function) && !isOneOf(previous, 'VIA BTN BETWEEN');
  return followsPreposition ||
    followsVerb ||
    (previous.raw === ',' && previous.previous.lexeme.form === 'word' && next.lexeme.form === 'word')
    ? 'a'
    : undefined;
};

export const readActivity: SenseRule = (token) => {
  const { previous, next } = token;
  if (isVerbPosition(token) || (hasDigits(next) && /^(?:19|20)\d\d$/.test(next.raw) && !next.next.isAttached))
    return 'act';
  if (isOneOf(previous, 'AVIATION AERONAUTICS NAVIGATION SECURITY') && !isOneOf(next, 'WILL')) return 'act';
  if (
    followsBe(token) ||
    isOneOf(previous, 'NOT WHEN IF') ||
    (previous.raw === 'AN' && next.shape === 'word')
  )
    return undefined;
  const isNoun =
    isOneOf(next, 'WILL SUBJ IS MAY SHALL OF INCREASED ANNOUNCED TAKING KNOWN INPR') ||
    next.next.raw === 'PROGRESS' ||
    (hasClass(previous, WordClass.Determiner) && !isOneOf(next, 'AREA AREAS RWY')) ||
    previous.raw.endsWith('ING') ||
    isOneOf(
      previous,
      'BIRD BIRDS WILDLIFE MIL MILITARY UA UAS UAV RPA RPAS DRONE ACFT VOLCANIC PJE GLD GLIDER',
    ) ||
    isOneOf(
      previous,
      'FLY FLT FLIGHT LAUNCH REAL ACTUAL LASER FIREWORKS FRNG RESPONSE BALLOON UNMANNED AERIAL AEROBATIC CONST OF TIME FOR ABOUT SPECIAL AIR',
    );
  return isNoun ? 'activity' : undefined;
};

export const readOperating: SenseRule = (token) => {
  const { previous, next } = token;
  if (next.raw === 'WILL' && next.next.raw !== 'TAKE') return 'operator';
  if (isVerbPosition(token) || (previous.raw === 'ONLY' && previous.previous.raw === 'WILL'))
    return 'operate';
  if (isOneOf(next, 'REASON REASONS RQMNTS REQUIREMENTS RESTRICTIONS BUT') || previous.raw === 'YET')
    return 'operational';
  if (next.raw === 'ARE' || isOneOf(previous, 'ALL PRIVATE')) return 'operators';
  if (isOneOf(previous, 'DAYLIGHT DAY NGT NIGHT') && !isOneOf(next, 'HR HRS HOURS')) return 'operation';
  if (next.raw === 'OF' && isOneOf(previous, 'FLT FLIGHT')) return 'operations';
  if (endsPhrase(token) && previous.role === 'identifier') return 'operational';
  if (
    isOneOf(next, 'CTC CONTACT TEL MUST SHALL') ||
    (next.raw === ':' && (previous.shape !== 'word' || hasClass(previous, WordClass.AerodromeLabel)))
  )
    return 'operator';
  if (isOneOf(previous, 'THE') && (endsPhrase(token) || hasClass(next, WordClass.Function)))
    return 'operator';
  if (
    next.raw === 'OF' &&
    findToken(next, next.next.next.next.next, (word) => isOneOf(word, 'SHALL MUST SHOULD'))
  )
    return 'operator';
  if (next.raw === 'OF' || previous.previous.raw === 'WITHDRAWN') return 'operation';
  if (isOneOf(next, 'AND') && previous.raw === 'ACFT') return 'operators';
  if (next.raw === 'BY') return 'operated';
  if (isOneOf(previous, 'FLT NML NORMAL') && endsPhrase(token)) return 'operation';
  return (isOneOf(previous, 'OF IN INTO FOR REGARDING NO') && !isOneOf(next, 'HR HRS HOURS')) ||
    next.raw === 'WILL'
    ? 'operation'
    : undefined;
};

export const readFollowing: SenseRule = (token) => {
  if (token.previous.raw === 'AS') return 'follows';
  if (token.next.raw === 'ATS' && isOneOf(token.next.next, 'RTE ROUTE ROUTES') && !isVerbPosition(token))
    return undefined;
  if (token.previous.raw === 'TO' && token.next.raw !== ':' && endsPhrase(token)) return 'follow';
  const isVerb =
    isVerbPosition(token) || isOneOf(token.next, 'ATC TWR ATS INSTRUCTIONS INSTR MARSHALLER ME THE');
  return isVerb && token.previous.raw !== 'THE' ? 'follow' : undefined;
};

/** `AD 2.8` and `AIP AD` name a part of the AIP. */
export const readAerodrome: SenseRule = ({ previous, next }) => {
  const number = isOneOf(next, '. -') && next.isAttached ? next.next : next;
  const isSection =
    /^[0-4](?:$|\.|[A-Z]{4})/.test(number.raw) && (number.raw.length < 3 || number.raw[1] === '.');
  const isReference =
    isOneOf(previous, 'AIP PAGE PAGES MILAIP PART') ||
    (previous.raw === '-' && previous.isAttached) ||
    (previous.raw === 'REF' && next.raw === '-');
  if (number.raw === 'HOC') return 'ad';
  if (next.raw === 'ARP') return '';
  if (isBearing(previous)) return 'the aerodrome';
  if (isOneOf(next, 'AERODROME AD') && !isReference && !hasDigits(next.next)) return '';
  return isSection || isReference ? 'AD' : undefined;
};

export const readTemporary: SenseRule = (token) => {
  const { next } = token;
  const precedesPredicate =
    hasClass(next, WordClass.Closed | WordClass.Outage) ||
    (isOneOf(next, 'NOT AVBL ACT OUT LTD CHG INSTL CNL') && (next.raw === 'OUT' || next.next.raw !== 'OF')) ||
    (next.raw.endsWith('ED') && !isOneOf(next.next, 'AREA AREAS AIRSPACE ZONE'));
  return precedesPredicate || followsBe(token) || endsPhrase(token) ? 'temporarily' : undefined;
};

export const readObservation: SenseRule = ({ previous, next }) => {
  if (isOneOf(next, 'LGT LGTS LIGHT LIGHTS LIGHTING CRANE ERECTED')) return 'obstacle';
  const isNoun =
    isOneOf(previous, 'NEXT WX MET WEATHER LAST THE OF NO SFC AUTO') || next.shape === 'boundary';
  return isNoun ? 'observation' : undefined;
};

export const readLight: SenseRule = ({ previous, next }) => {
  if (isOneOf(next, 'SYSTEM SYSTEMS EQPT') || (next.raw === ':' && previous.raw !== 'OBST'))
    return 'lighting';
  if (
    previous.raw === 'NOT' ||
    (next.raw === 'AT' && isOneOf(next.next, 'NGT NIGHT')) ||
    previous.previous.raw === 'MARKED'
  )
    return 'lighted';
  if (next.raw === 'OUT' && next.next.raw !== 'OF') return 'lights';
  if (isOneOf(next, 'ARE WERE')) return 'lights';
  return isOneOf(previous, 'CL RCL EDGE THR APCH TDZ GUARD ID END RWY TWY ALL BAR CENTERLINE')
    ? 'lights'
    : undefined;
};

export const readRequest: SenseRule = (token) => {
  const { previous, next } = token;
  if (isVerbPosition(token) || isOneOf(previous, 'ON UPON BY AT THE')) return undefined;
  // The contraction means "request", but offices use it as a predicate for "required".
  if (followsBe(token) && next.raw === 'TO') return 'requested';
  if (isOneOf(previous, 'PRIOR OF CREW PILOT') || next.raw === 'CTC') return undefined;
  if (hasDigits(next)) return 'require';
  return followsBe(token) || endsPhrase(token) || isOneOf(next, 'FOR PRIOR') ? 'required' : undefined;
};

export const readPermanent: SenseRule = ({ previous, next }) =>
  previous.raw === 'CTC' || hasClass(next, WordClass.Closed) || next.raw.endsWith('ED')
    ? 'permanently'
    : undefined;

export const readWeekday =
  (ordinaryWord: string): SenseRule =>
  (token) =>
    isCalendarContext(token) ? undefined : ordinaryWord;

export const readMay: SenseRule = ({ previous, next }) => {
  const followsDay =
    previous.shape === 'number' && previous.role !== 'identifier' && previous.raw.length <= 2;
  const precedesVerb =
    next.shape === 'word' && (!hasClass(next, WordClass.Function) || isOneOf(next, 'BE NOT ONLY HAVE'));
  const isVerb =
    isOneOf(next, 'BE NOT ONLY HAVE') || !isOneOf(previous.previous, 'FOR ON OF FM FROM UNTIL TIL');
  const isMonth =
    next.shape !== 'word' || isOneOf(next, 'TO AND UNTIL TIL') || (followsDay && !(precedesVerb && isVerb));
  return isMonth || isOneOf(previous, 'OF IN UNTIL') ? 'May' : undefined;
};

/** After a number, `MIN` is read as a unit before this rule applies. */
export const readMinutes: SenseRule = ({ previous }) => {
  if (isOneOf(previous, 'PER /')) return 'minute';
  return hasClass(previous, WordClass.Numeral) || isOneOf(previous, 'TEN THIRTY FEW') ? undefined : 'minimum';
};

/** In a runway condition report, `NR` means "not reported". */
export const readNumber: SenseRule = ({ previous, next }) => {
  const value = isOneOf(next, '. :') && next.next.lineBreakCount === 0 ? next.next : next;
  if (hasDigits(value)) return undefined;
  const followsRunway = previous.role === 'identifier' && /^\d\d[LRC]?$/.test(previous.raw);
  return followsRunway || previous.raw === '/' || next.raw === '/' ? 'not reported' : undefined;
};

export const readUnmannedAircraft: SenseRule = ({ previous, next }) => {
  if (isOneOf(previous.raw === 'UNMANNED' ? previous.previous : previous, 'BY OF WITH')) return undefined;
  const verb =
    next.raw === '('
      ? (findToken(next, next.next.next.next.next, ({ raw }) => raw === ')')?.next ?? next)
      : next;
  return verb.raw === 'WILL' && verb.next.raw === 'TAKE' ? 'unmanned aircraft activity' : undefined;
};

export const readAircraft: SenseRule = (token) =>
  token.previous.raw === 'UNMANNED' && readUnmannedAircraft(token) ? 'aircraft activity' : undefined;

/** The `30MIN` of the FAA's `CLSD EXC TAX 30MIN PPR`. */
export function isExceptionNotice({ raw, previous }: Token): boolean {
  return (
    /^\d+(?:MIN|HR)$/.test(raw) &&
    (previous.raw === 'EXC' || (previous.previous.raw === 'EXC' && previous.raw !== 'WITH'))
  );
}
