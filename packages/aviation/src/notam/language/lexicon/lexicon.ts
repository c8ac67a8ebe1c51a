import { type AbbreviationCategory, findAbbreviation } from '../../../abbreviations';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../../time/format';
import type { SentenceStartRule } from '../clauses/sentenceStarts';
import type { WordRules } from '../render';
import { findCorrectSpelling } from './misspellings';
import { listStems } from './stems';
import {
  ACRONYMS,
  AMBIGUOUS_TERMS,
  COUNTABLE_TERMS,
  EXCLUDED_WORDS,
  EXPANDED_TERMS,
  EXTRA_WORDS,
  LITERALS,
  PROPER_NAMES,
  SHORT_WORDS,
  WORDINGS,
} from './terms';
import { isListedWord, isProperName } from './vocabulary';
import { WordClass, WORDS_BY_CLASS } from './wordClasses';

/**
 * `contraction` and `acronym` are trusted in any context. `glossary` is another glossary entry, whose letters
 * may equally be an identifier. `unlisted` is in no list.
 */
export type LexemeForm = 'word' | 'name' | 'contraction' | 'acronym' | 'glossary' | 'literal' | 'unlisted';

/** What a spelling means without its context. */
export interface Lexeme {
  /** Shared by all tokens of this spelling, so that its hash is computed once. */
  raw: string;
  form: LexemeForm;
  text: string;
  /** The glossary key, when the glossary has the term. */
  abbreviation: string | undefined;
  classes: number;
  /** The wording rules of the spelling, which the renderer looks up at first use. */
  rules: WordRules | undefined;
  /** Likewise looked up at first use; false when the spelling has no rule. */
  sentenceStartRule: SentenceStartRule | false | undefined;
}

const CALENDAR_NAMES: ReadonlySet<string> = new Set([...MONTH_NAMES, ...WEEKDAY_NAMES]);
const MAX_CACHE_SIZE = 20_000;
const MIN_UNLISTED_CONTRACTION_LENGTH = 4;
/** Flight-deck, system and roster terms do not occur in NOTAMs, so a match with one is a coincidence. */
const UNRELATED_CATEGORIES: AbbreviationCategory[] = ['systems', 'airbus', 'boeing', 'rosters', 'licensing'];

interface Tables {
  forms: Map<string, LexemeForm>;
  classes: Map<string, number>;
}

let tables: Tables | undefined;
const cache = new Map<string | number, Lexeme>();

/** Splits `list` at its single spaces and indented line breaks. On Hermes, a pattern costs three times as much. */
export function splitWords(list: string): string[] {
  if (!list.includes('\n')) return list.split(' ');
  const lines = list.split('\n').map((line) => line.trim());
  return lines.join(' ').split(' ');
}

function buildTables(): Tables {
  const forms = new Map<string, LexemeForm>();
  const lists: [string, LexemeForm][] = [
    [`${SHORT_WORDS} ${EXTRA_WORDS}`, 'word'],
    [EXCLUDED_WORDS, 'unlisted'],
    [`${PROPER_NAMES} ${WORDS_BY_CLASS.Phonetic}`, 'name'],
    [LITERALS, 'literal'],
    [AMBIGUOUS_TERMS, 'glossary'],
    [`${EXPANDED_TERMS} ${Object.keys(WORDINGS).join(' ')}`, 'contraction'],
    [ACRONYMS, 'acronym'],
  ];
  for (const [list, form] of lists) for (const word of splitWords(list)) forms.set(word, form);
  const classes = new Map<string, number>();
  for (const [name, list] of Object.entries(WORDS_BY_CLASS)) {
    const flag = WordClass[name as keyof typeof WordClass];
    for (const word of splitWords(list)) classes.set(word, (classes.get(word) ?? 0) | flag);
  }
  return { forms, classes };
}

export function toTitleCase(word: string): string {
  if (word.length > 4 && word.startsWith('MC')) return `Mc${toTitleCase(word.slice(2))}`;
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Lower-cases the initial of a glossary meaning, except in a calendar name or a leading acronym. */
function toRunningText(meaning: string): string {
  const secondLetter = meaning.charAt(1);
  if ((secondLetter >= 'A' && secondLetter <= 'Z') || CALENDAR_NAMES.has(meaning)) return meaning;
  return meaning.charAt(0).toLowerCase() + meaning.slice(1);
}

function findMeaning(abbreviation: string): string | undefined {
  return findAbbreviation(abbreviation)?.senses.find(
    ({ category }) => !UNRELATED_CATEGORIES.includes(category),
  )?.meaning;
}

interface Reading {
  form: LexemeForm;
  text: string;
  abbreviation?: string;
}

function readListedTerm(word: string, form: 'contraction' | 'acronym'): Reading {
  const meaning = findAbbreviation(word)?.senses[0]?.meaning;
  const abbreviation = meaning ? word : undefined;
  const text = form === 'acronym' ? word : (WORDINGS[word] ?? (meaning && toRunningText(meaning)));
  return text ? { form, text, abbreviation } : { form: 'unlisted', text: word };
}

/** Reads `RWYS` or `NOTAMS` as the plural of a trusted term. */
function readPlural(word: string, forms: Tables['forms']): Reading | undefined {
  if (word.length < 4 || !word.endsWith('S')) return undefined;
  const singular = word.slice(0, -1);
  if (!forms.has(singular) && !findAbbreviation(singular)) return undefined;
  const { form, text, abbreviation } = readSpelling(singular, forms);
  if (form === 'acronym') return { form, text: `${text}s`, abbreviation };
  const isCountable = word.length > MIN_UNLISTED_CONTRACTION_LENGTH || COUNTABLE_TERMS.includes(singular);
  if (form !== 'contraction' || !isCountable) return undefined;
  if (/(?:s|ed|craft|equipment|information|traffic)$/.test(text)) {
    return { form, text, abbreviation };
  }
  const plural = text.replace(/([^aeo])y$/, '$1ie').replace(/(ch|sh|x)$/, '$1e');
  return { form, text: `${plural}s`, abbreviation };
}

function readSpelling(word: string, forms: Tables['forms']): Reading {
  const form = forms.get(word);
  if (form === 'contraction' || form === 'acronym') return readListedTerm(word, form);
  if (form === 'literal' || word.length === 1) return { form: 'literal', text: word };
  if (word === 'STARS') return { form: 'acronym', text: 'STARs', abbreviation: 'STAR' };
  if (form === 'unlisted') return { form, text: word };
  if (form === 'word') return { form: 'word', text: word.toLowerCase() };
  if (form === undefined && isListedWord(word)) return { form: 'word', text: word.toLowerCase() };
  const meaning = findMeaning(word);
  if (form === 'glossary')
    return meaning ? { form, text: word, abbreviation: word } : { form: 'unlisted', text: word };
  if (form === 'name' || (!meaning && isProperName(word))) return { form: 'name', text: toTitleCase(word) };
  if (listStems(word).some((stem) => forms.get(stem) === 'word' || isListedWord(stem))) {
    return { form: 'word', text: word.toLowerCase() };
  }
  if (meaning && word.length >= MIN_UNLISTED_CONTRACTION_LENGTH && !meaning.includes(' ')) {
    return { form: 'contraction', text: toRunningText(meaning), abbreviation: word };
  }
  if (meaning && word.length > 2) return { form: 'glossary', text: word, abbreviation: word };
  const plural = word.endsWith('SS') ? undefined : readPlural(word, forms);
  return plural ?? { form: 'unlisted', text: word };
}

/** Whether `text`, such as `U/S`, is one term although it contains punctuation. */
export function isCompoundTerm(text: string): boolean {
  tables ??= buildTables();
  return tables.forms.has(text);
}

function createLexeme(word: string, key: string | number): Lexeme {
  tables ??= buildTables();
  const reading = readSpelling(word, tables.forms);
  const correction = reading.form === 'unlisted' ? findCorrectSpelling(word) : undefined;
  const { form, text, abbreviation } = correction ? readSpelling(correction, tables.forms) : reading;
  const lexeme = {
    raw: word,
    form,
    text,
    abbreviation,
    classes: tables.classes.get(correction ?? word) ?? 0,
    rules: undefined,
    sentenceStartRule: undefined,
  };
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(key, lexeme);
  return lexeme;
}

export function getLexeme(word: string): Lexeme {
  return cache.get(word) ?? createLexeme(word, word);
}

/** Returns the lexeme of `text` from `start` to `end`, by `packedLetters` when the word is short enough. */
export function getLexemeAt(
  text: string,
  start: number,
  end: number,
  packedLetters: number | undefined,
): Lexeme {
  if (packedLetters === undefined) return getLexeme(text.slice(start, end));
  return cache.get(packedLetters) ?? createLexeme(text.slice(start, end), packedLetters);
}
