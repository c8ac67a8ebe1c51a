import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ABBREVIATION_CATEGORIES } from './categories';
import { getDataFiles } from './dataFiles';
import { findAbbreviation, listAbbreviations } from './glossary';
import type { AbbreviationEntry, AbbreviationSense } from './types';

const DATA_DIRECTORY = path.join(__dirname, '../../data/abbreviations');
const ENTRY_FIELDS = ['meaning', 'tier', 'explanation', 'related', 'otherSenses'];
const SENSE_FIELDS = ['meaning', 'category', 'explanation'];

function listInvalidEntries(isValid: (entry: AbbreviationEntry) => boolean): string[] {
  return listAbbreviations()
    .filter((entry) => !isValid(entry))
    .map((entry) => entry.abbreviation);
}

function listInvalidSenses(isValid: (sense: AbbreviationSense) => boolean): string[] {
  return listInvalidEntries((entry) => entry.senses.every(isValid));
}

function isUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

describe('the data files', () => {
  it('are one per category', () => {
    const expectedNames = ABBREVIATION_CATEGORIES.map((category) => `${category}.json`);
    expect(readdirSync(DATA_DIRECTORY).sort()).toEqual(expectedNames.sort());
  });

  it('define each abbreviation once', () => {
    // The raw text is read because JSON.parse drops a repeated key silently.
    const keys = ABBREVIATION_CATEGORIES.flatMap((category) => {
      const text = readFileSync(path.join(DATA_DIRECTORY, `${category}.json`), 'utf8');
      return [...text.matchAll(/^ {2}"([^"]+)":/gm)].map(([, key]) => key);
    }).sort();
    expect(keys.filter((key, index) => key === keys[index - 1])).toEqual([]);
    expect(keys).toHaveLength(listAbbreviations().length);
  });

  it('use only the documented fields', () => {
    const unknownFields = Object.values(getDataFiles())
      .flatMap((dataFile) => Object.values(dataFile))
      .filter((stored) => typeof stored !== 'string')
      .flatMap((stored) => [
        ...Object.keys(stored).filter((field) => !ENTRY_FIELDS.includes(field)),
        ...(stored.otherSenses ?? []).flatMap(Object.keys).filter((field) => !SENSE_FIELDS.includes(field)),
      ]);
    expect(unknownFields).toEqual([]);
  });
});

describe('the entries', () => {
  it('number at least 6,000', () => {
    expect(listAbbreviations().length).toBeGreaterThanOrEqual(6000);
  });

  it('have upper-case abbreviations', () => {
    expect(
      listInvalidEntries(({ abbreviation }) => /^[+-]?[A-Z0-9][A-Z0-9 &()*+./-]*$/.test(abbreviation)),
    ).toEqual([]);
  });

  it('have a tier from 1 to 3', () => {
    expect(listInvalidEntries(({ tier }) => [1, 2, 3].includes(tier))).toEqual([]);
  });

  it('give each sense a known category', () => {
    expect(listInvalidSenses(({ category }) => ABBREVIATION_CATEGORIES.includes(category))).toEqual([]);
  });

  it('write meanings in sentence case, without a full stop', () => {
    expect(
      listInvalidSenses(({ meaning }) => /^[A-Z0-9]/.test(meaning) && !/[. ]$| {2}/.test(meaning)),
    ).toEqual([]);
  });

  it('have no two senses that differ only in case, punctuation or number', () => {
    const normalize = ({ meaning }: AbbreviationSense): string =>
      meaning.toLowerCase().replace(/s\b|\W/g, '');
    expect(listInvalidEntries(({ senses }) => isUnique(senses.map(normalize)))).toEqual([]);
  });

  it('explain every common term and relate it to others', () => {
    expect(
      listInvalidEntries(
        ({ tier, senses, related }) => tier === 3 || (!!senses[0].explanation && related.length > 0),
      ),
    ).toEqual([]);
    expect(listAbbreviations().filter(({ tier }) => tier < 3).length).toBeGreaterThanOrEqual(800);
  });

  it('keep explanations to one or two sentences', () => {
    const isValid = (text: string): boolean =>
      /[.]["']?$/.test(text) && text.split(/\. (?=[A-Z])/).length <= 2;
    expect(listInvalidSenses(({ explanation }) => explanation === undefined || isValid(explanation))).toEqual(
      [],
    );
  });

  it('refer to other existing entries, each once', () => {
    const isValid = ({ abbreviation, related }: AbbreviationEntry): boolean =>
      isUnique([abbreviation, ...related]) && related.every(findAbbreviation);
    expect(listInvalidEntries(isValid)).toEqual([]);
  });

  it.each([
    ['A/C', 'Aircraft'],
    ['STA', 'Scheduled time of arrival'],
    ['LDA', 'Landing distance available'],
    ['CAS', 'Calibrated airspeed'],
  ])('list the airline sense of %s first', (abbreviation, expected) => {
    expect(findAbbreviation(abbreviation)?.senses[0].meaning).toBe(expected);
  });
});
