import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type DecodedNotam, decodeNotams } from '@downroute/aviation';

import { UNDECODED_SURFACE } from '../../packages/aviation/src/notam/runwayConditions/describe';
import type { Measurement } from '../measurement';

interface CorpusRecord {
  format: string;
  text: string;
  expected?: { location?: string; qCode?: string; validFrom?: string; validTo?: string };
}

const RUNWAY_REPORT = /\bRSC \d\d|(?<!AND|END|FOR|OF)\sRWY \S+ FICON\b|^RWY \S+ FICON\b/;

function readCorpus(dataDirectory: string): CorpusRecord[] {
  const lines = readFileSync(path.join(dataDirectory, 'notams', 'notams.jsonl'), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => JSON.parse(line) as CorpusRecord);
}

function isSameTime(actual: Date | undefined, expected: string): boolean {
  return actual?.getTime() === Date.parse(expected);
}

/** Returns, for each field that `expected` has, whether `notam` equals it. */
function compareFields(notam: DecodedNotam | undefined, expected: CorpusRecord['expected'] = {}): boolean[] {
  const { location, qCode, validFrom, validTo } = expected;
  return [
    location && notam?.locations.includes(location) === true,
    qCode && notam?.qCode === qCode,
    validFrom && isSameTime(notam?.validFrom, validFrom),
    validTo && (validTo === 'PERM' ? notam?.isPermanent === true : isSameTime(notam?.validTo, validTo)),
  ].filter((result) => typeof result === 'boolean');
}

function isReadByThirds(notam: DecodedNotam | undefined): boolean {
  const thirds = notam?.runwayConditions.flatMap((condition) => condition.thirds) ?? [];
  return thirds.length > 0 && !thirds.some((third) => third.contaminants.includes(UNDECODED_SURFACE));
}

function measureShare(name: string, results: boolean[], minimum?: number): Measurement {
  const value = (100 * results.filter(Boolean).length) / results.length;
  return { name: `${name} (n = ${results.length})`, value, unit: '%', minimum };
}

export function evaluateNotam(dataDirectory: string): Measurement[] {
  const corpus = readCorpus(dataDirectory);
  let exceptionCount = 0;
  const decodings = corpus.map((record) => {
    try {
      return { record, notams: decodeNotams(record.text) };
    } catch {
      exceptionCount += 1;
      return { record, notams: [] };
    }
  });
  const notams = decodings.flatMap((decoding) => decoding.notams);
  const wordCount = notams.reduce((sum, notam) => sum + notam.wordCount, 0);
  const unknownWordCount = notams.reduce((sum, notam) => sum + notam.unknownWordCount, 0);
  const foreignWordCount = notams.reduce((sum, notam) => sum + notam.foreignWordCount, 0);
  const runwayReports = decodings.filter(
    ({ record }) => record.format.startsWith('snowtam') || RUNWAY_REPORT.test(record.text),
  );

  // Each record must decode the same inside a paste as alone. Parts are excluded, since a paste joins them.
  const singleParts = decodings.filter((decoding) => !decoding.notams[0]?.parts);
  const batchSize = 500;
  const sameInPaste = Array.from({ length: Math.ceil(singleParts.length / batchSize) }).flatMap(
    (_, batchIndex, batches) => {
      const batch = singleParts.filter((_, index) => index % batches.length === batchIndex);
      const pastedTexts = new Set(
        decodeNotams(batch.map(({ record }) => record.text).join('\n\n')).map(({ text }) => text),
      );
      return batch.map((decoding) => decoding.notams.every(({ text }) => pastedTexts.has(text)));
    },
  );

  return [
    { name: `Exceptions (n = ${corpus.length})`, value: exceptionCount, unit: '', maximum: 0 },
    measureShare(
      'Records read as one notice',
      decodings.map((decoding) => decoding.notams.length === 1),
      99.5,
    ),
    measureShare('Records read the same in a mixed paste', sameInPaste, 99.5),
    measureShare(
      'Expected fields equal',
      decodings.flatMap((decoding) => compareFields(decoding.notams[0], decoding.record.expected)),
      99.5,
    ),
    measureShare(
      'Schedules parsed',
      notams.flatMap(({ schedule }) => schedule?.isParsed ?? []),
      98,
    ),
    measureShare(
      'Runway reports read by thirds',
      runwayReports.map((decoding) => isReadByThirds(decoding.notams[0])),
      98,
    ),
    {
      name: `Unknown words (n = ${wordCount})`,
      value: (100 * unknownWordCount) / wordCount,
      unit: '%',
      maximum: 1,
    },
    {
      name: 'Words in other languages, kept as written and not counted above',
      value: (100 * foreignWordCount) / (wordCount + foreignWordCount),
      unit: '%',
    },
  ];
}
