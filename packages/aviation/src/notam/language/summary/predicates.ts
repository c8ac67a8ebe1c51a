import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage, OUTAGE_CLASSES } from '../outages';
import { getWordSet, hasClass, hasDigits, isOneOf, type Token } from '../tokens';

const VERB_CLASSES = WordClass.Auxiliary | WordClass.Correction | WordClass.Closed;
const DENIAL_CLASSES = OUTAGE_CLASSES | WordClass.Negation | WordClass.Restriction;
const VERBS =
  getWordSet(`AVBL AVAILABLE AVLB SERVICEABLE USABLE APPLICABLE POSSIBLE POSS ACTIVE OPERATIVE OPERATIONAL OPEN OPN PROGRESS
  DOES APPLY APPLIES OCCUR EXIST EXISTS REMOVE TAKE TAKES PUT SET EXP EXPECT CTC CONTACT AVOID IGNORE DISREGARD ADD INSERT
  CONTAINS OPERATES PROVIDES REQUIRE REQUIRES MISSING UNLIT BROKEN SLIPPERY TEST NOT PPR MEA MOCA MRA MCA DOWNGRADE MEANS UNSTABLE O/R AMEND AMD`);
/** Participles that describe a noun, as in `DECLARED DISTANCES`, and other words that only look like one. */
const ATTRIBUTES = `DECLARED UNMANNED MANNED AUTOMATED ADVANCED FIXED PAVED UNPAVED ISOLATED RELATED ASSOCIATED BASED
  SCHEDULED PUBLISHED DESIGNATED PILOTED CONTROLLED SEQUENCED LOCATED CENTRED CENTERED DEFINED BOUNDED DATED MISSED SPEED
  CONCERNED MENTIONED DETAILED`;
/** Nouns that tell what goes on without a verb. */
const ACTIVITIES =
  getWordSet(`WIP WORK WORKS MAINT MAINTENANCE CUTTING MOWING REPAIR CTN CAUTION BIRD BIRDS WILDLIFE HAZARD ACTIVITY
  ACTIVITIES EXER EXERCISE EXERCISES DISPLAY FLYING FIRING JUMPING PJE SURVEY TRIGGER DLA DELAY DELAYS INTERFERENCE
  JAMMING SPOOFING PRESENCE FICON FAILURE OUTAGE CLOSURE NEW ACT CONST CONSTRUCTION
  CHANGES CONCENTRATION WITHDRAWAL ESTABLISHMENT LIMITATIONS RESTRICTION RESTRICTIONS WINGSPAN`);
const MIN_PARTICIPLE_LENGTH = 4;

function isParticiple(token: Token): boolean {
  const { text, previous, next } = token;
  if (text.length < MIN_PARTICIPLE_LENGTH || !text.endsWith('ed') || isOneOf(token, ATTRIBUTES)) return false;
  const startsNounPhrase = previous.raw === ',' || hasClass(previous, WordClass.Determiner);
  return !startsNounPhrase || next.shape !== 'word' || hasClass(next, WordClass.Function);
}

/** Whether `token` says something about a subject, as a verb or a state does. */
export function isVerb(token: Token): boolean {
  const { raw, role, text, classes } = token;
  if (token.shape !== 'word' || role === 'name' || role === 'identifier') return false;
  if (classes & VERB_CLASSES) return text !== 'May';
  if (classes && isOutage(token)) return true;
  return VERBS.has(raw) || text === 'active' || text === 'delete' || isParticiple(token);
}

/** Whether the tokens from `first` up to but excluding `end` hold a verb or a state. */
export function hasVerb(first: Token, end: Token): boolean {
  return findToken(first, end, isVerb) !== undefined;
}

/** Whether `token` tells what happens: a verb, a state or the name of an activity. */
export function isPredicate(token: Token): boolean {
  const { raw, text, previous, next } = token;
  if (token.shape !== 'word') return false;
  if (raw === 'NO') return text !== 'number' && !hasDigits(next);
  if (raw === 'OPERATION' || raw === 'FORCE' || raw === 'USE') return isOneOf(previous, 'IN INTO');
  if (text === 'operating') return hasClass(next, WordClass.Function);
  return ACTIVITIES.has(raw) || isVerb(token);
}

/** Whether `token` says that its subject cannot or must not be used. */
export function isDenial(token: Token): boolean {
  if (!(token.classes & DENIAL_CLASSES)) return false;
  if (isOutage(token)) return true;
  if (token.raw === 'NOT') {
    const state = token.next.raw === 'BE' ? token.next.next : token.next;
    return isOneOf(state, 'ALLOWED PERMITTED PROVIDED AVBL AVAILABLE POSSIBLE POSS ACCEPTED');
  }
  return isOneOf(token, 'PROHIBITED FORBIDDEN');
}
