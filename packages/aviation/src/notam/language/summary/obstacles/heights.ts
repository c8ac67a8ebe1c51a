import { BOUNDARY, hasDigits, isOneOf, type Token } from '../../tokens';

/** What a vertical measurement refers to. `height` and `elevation` are labels that state no datum. */
type Reference = 'ground' | 'height' | 'seaLevel' | 'elevation';

interface Length {
  /** The number as written. */
  value: string;
  unit: 'ft' | 'm';
  last: Token;
}

export interface Measurement extends Length {
  reference: Reference;
}

/** In the order of preference for a summary. */
const REFERENCE_WORDS: readonly [Reference, string][] = [
  ['ground', 'AGL GND GROUND'],
  ['height', 'HGT HEIGHT HIGHT HAUTEUR HAUT ALTURA ALTEZZA VISINA YUKSEKLIGI'],
  ['seaLevel', 'AMSL MSL ASL'],
  ['elevation', 'ELEV ELEVATION ALT ALTITUDE NADMORSKA'],
];
const REFERENCES: ReadonlyMap<string, Reference> = new Map(
  REFERENCE_WORDS.flatMap(([reference, words]) => words.split(' ').map((word) => [word, reference] as const)),
);
/** Words that may stand between a label and its value, as in `ELEV AT TOP: 900FT`. */
const LABEL_FILLERS =
  ': = . , - / MAX MAXIMUM MAXIMALE AT ON OF THE TOP PEAK IS UP TO ABOVE ABV APRX AU SOMMET CRANE OBST VRHA OVIRE';
const LENGTH_PATTERN = /^(\d+(?:\.\d+)?)(FT|FEET|M)?$/;
const FEET_PER_METRE = 3.28;

function isDatum(reference: Reference | undefined): boolean {
  return reference === 'ground' || reference === 'seaLevel';
}

function readUnit(word: string): Length['unit'] | undefined {
  if (word === 'FT' || word === 'FEET') return 'ft';
  return /^(?:M|MET(?:ER|RE)S?)$/.test(word) ? 'm' : undefined;
}

/** Reads `150FT`, `150 FT`, `1,500FT` or `13,5M` at `first`. */
function readLength(first: Token): Length | undefined {
  const hasComma = first.shape === 'number' && first.next.raw === ',' && first.next.next.isAttached;
  const digits = hasComma ? first.next.next : first;
  const [, number, attachedUnit] = LENGTH_PATTERN.exec(digits.raw) ?? [];
  const unit = number && readUnit(attachedUnit ?? digits.next.raw);
  if (!number || !unit) return undefined;
  return {
    value: hasComma ? `${first.raw},${number}` : number,
    unit,
    last: attachedUnit ? digits : digits.next,
  };
}

/** Reads a length with its conversion, as `40M/131FT` or `40M (131FT)`, and keeps the feet. */
function readConvertedLength(first: Token): Length | undefined {
  const length = readLength(first);
  if (!length || !isOneOf(length.last.next, '/ ( -')) return length;
  const conversion = readLength(length.last.next.next);
  if (!conversion || conversion.unit === length.unit) return length;
  const [feet, metres] = length.unit === 'ft' ? [length, conversion] : [conversion, length];
  // `ELEV 120M/90FT AGL` gives two measurements.
  if (Math.abs(toFeet(metres) / toFeet(feet) - 1) > 0.1) return length;
  return { ...feet, last: conversion.last.next.raw === ')' ? conversion.last.next : conversion.last };
}

function toFeet({ value, unit }: Length): number {
  const number = Number(value.replace(/,(?=\d{3})/, '').replace(',', '.'));
  return unit === 'm' ? number * FEET_PER_METRE : number;
}

/** Returns the references of the next values after the label `token`. `ELEV/HGT` announces two values. */
function addLabel(pending: Reference[], reference: Reference, token: Token): Reference[] {
  if (isDatum(reference)) return [reference];
  if (pending.length > 0 && token.previous.raw === '/') return [...pending, reference];
  const isQualified = isDatum(pending[0]) || token.previous.raw === 'NADMORSKA';
  return isQualified ? pending : [reference];
}

/** Tells the label of `RADIUS 50M HGT 90FT` from the suffix of `CRANE 50M HGT`. */
function startsValue(token: Token): boolean {
  if (hasDigits(token)) return readLength(token) !== undefined;
  return REFERENCES.has(token.raw) || isOneOf(token, ': = MAX APRX OF');
}

/** Reads the heights and elevations from `first` up to but excluding `end`. */
export function readMeasurements(first: Token, end: Token): Measurement[] {
  const measurements: Measurement[] = [];
  const endOffset = end === BOUNDARY ? Infinity : end.offset;
  let pending: Reference[] = [];
  for (let token = first; token !== BOUNDARY && token.offset < endOffset; token = token.next) {
    if (token.shape === 'word' || token.shape === 'symbol') {
      const label = REFERENCES.get(token.raw);
      if (label) pending = addLabel(pending, label, token);
      else if (pending.length > 0 && !isOneOf(token, LABEL_FILLERS)) pending = [];
      continue;
    }
    const length = readConvertedLength(token);
    const label = pending.shift();
    if (!length) continue;
    token = length.last;
    // In `ELEV AGL 20FT AMSL 500FT`, each datum precedes its value.
    const suffix = isDatum(label) ? undefined : REFERENCES.get(token.next.raw);
    const hasSuffix =
      isDatum(suffix) ||
      (isOneOf(token.next, 'HGT HEIGHT') &&
        token.next.lineBreakCount === 0 &&
        !label &&
        !startsValue(token.next.next));
    if (hasSuffix) token = token.next;
    const reference = hasSuffix ? suffix : label;
    if (reference) measurements.push({ ...length, reference });
  }
  return measurements;
}

/** Returns the measurements of the most useful reference that the text gives. */
export function selectHeights(measurements: readonly Measurement[]): Measurement[] {
  for (const [reference] of REFERENCE_WORDS) {
    const heights = measurements.filter((measurement) => measurement.reference === reference);
    if (heights.length > 0) return heights;
  }
  return [];
}

/** Describes the greatest of `heights`, which share a reference, as `up to 150 ft above ground level`. */
export function describeHeight(heights: readonly Measurement[]): string | undefined {
  if (heights.length === 0) return undefined;
  const highest = heights.reduce((left, right) => (toFeet(right) > toFeet(left) ? right : left));
  const hasLower = heights.some((height) => height.unit === highest.unit && height.value !== highest.value);
  const length = `${hasLower ? 'up to ' : ''}${highest.value} ${highest.unit}`;
  if (highest.reference === 'ground') return `${length} above ground level`;
  return highest.reference === 'seaLevel'
    ? `${length} above mean sea level`
    : `${highest.reference} ${length}`;
}
