import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listAbbreviations, searchAbbreviations } from '@downroute/aviation';

import type { Measurement } from '../measurement';

const WORD_STEM_LENGTH = 4;

function readRows(filePath: string): string[][] {
  const [, ...lines] = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  return lines.map((line) => line.split('\t'));
}

function measureShare(name: string, results: boolean[], minimum?: number): Measurement {
  const value = (100 * results.filter(Boolean).length) / results.length;
  return { name: `${name} (${results.length})`, value, unit: '%', minimum };
}

/** Each row holds a query, the expected abbreviation and its maximum rank. */
function evaluateQueries(name: string, rows: string[][]): Measurement {
  const results = rows.map(([query = '', expected = '', maxRank]) => {
    const found = searchAbbreviations(query, Number(maxRank)).map((entry) => entry.abbreviation);
    const isFound = found.includes(expected.toUpperCase());
    if (!isFound) console.error(`"${query}": expected ${expected}, found ${found.join(', ')}`);
    return isFound;
  });
  return measureShare(name, results, 97);
}

function listWordStems(meanings: string[]): string[] {
  const words =
    meanings
      .join(' ')
      .toLowerCase()
      .match(/[a-z0-9]{3,}/g) ?? [];
  return words.map((word) => word.slice(0, WORD_STEM_LENGTH));
}

function compareWithReference(rows: string[][]): Measurement[] {
  const referenceMeanings = new Map<string, string[]>();
  for (const [abbreviation = '', meaning = ''] of rows) {
    referenceMeanings.set(abbreviation, [...(referenceMeanings.get(abbreviation) ?? []), meaning]);
  }
  const entries = listAbbreviations();
  const isListed = entries.map((entry) => referenceMeanings.has(entry.abbreviation));
  const sharesWord = entries
    .filter((_, index) => isListed[index])
    .map(({ abbreviation, senses }) => {
      const referenceStems = listWordStems(referenceMeanings.get(abbreviation) ?? []);
      return listWordStems(senses.map((sense) => sense.meaning)).some((stem) =>
        referenceStems.includes(stem),
      );
    });
  const measureCoverage = (name: string, sourceId: string): Measurement => {
    const abbreviations = new Set(entries.map((entry) => entry.abbreviation));
    const terms = new Set(
      rows.filter((row) => row[2] === sourceId).map(([abbreviation = '']) => abbreviation),
    );
    return measureShare(
      name,
      [...terms].map((term) => abbreviations.has(term)),
      100,
    );
  };
  return [
    measureShare('Our abbreviations in the reference list', isListed, 85),
    measureShare('Of those, sharing a word with the reference', sharesWord),
    measureCoverage('FAA JO 7340.2 terms covered', 'faa-jo-7340-2'),
    measureCoverage('ICAO Doc 8400 terms covered', 'icao-8400'),
  ];
}

/** Counts abbreviations that differ by more than punctuation and have a meaning that no other one has. */
function countDistinctTerms(): number {
  const seenMeanings = new Set<string>();
  const keys = new Set<string>();
  for (const { abbreviation, senses } of listAbbreviations()) {
    const meanings = senses.map((sense) => sense.meaning.toLowerCase().replace(/s$|[^a-z0-9]/g, ''));
    if (meanings.some((meaning) => !seenMeanings.has(meaning)))
      keys.add(abbreviation.replace(/[^A-Z0-9]/g, ''));
    meanings.forEach((meaning) => seenMeanings.add(meaning));
  }
  return keys.size;
}

export function evaluateAbbreviations(dataDirectory: string): Measurement[] {
  const readDataRows = (fileName: string): string[][] =>
    readRows(path.join(dataDirectory, 'abbreviations', fileName));
  const entries = listAbbreviations();
  const explainedCount = entries.filter((entry) => entry.senses[0].explanation).length;
  return [
    { name: 'Entries', value: entries.length, unit: '' },
    {
      name: 'Entries without variants, plurals and synonyms',
      value: countDistinctTerms(),
      unit: '',
      minimum: 6000,
    },
    { name: 'Senses', value: entries.flatMap((entry) => entry.senses).length, unit: '' },
    { name: 'Entries with an explanation', value: explainedCount, unit: '', minimum: 800 },
    ...compareWithReference(readDataRows('reference-abbreviations.tsv')),
    evaluateQueries('Reference queries within their rank', readDataRows('search-queries.tsv')),
    evaluateQueries(
      'Project queries within their rank',
      readRows(path.join(__dirname, 'abbreviationQueries.tsv')),
    ),
  ];
}
