import { indexWords } from '../../classification/wordIndex';
import { BOUNDARY, hasDigits, isOneOf, type Token } from '../../tokens';

/** What a measurement refers to. `height` and `elevation` state no datum, and `base` is the foot of the obstacle. */
type Reference = 'ground' | 'height' | 'seaLevel' | 'elevation' | 'base';

interface Length {
  /** The number as written. */
  value: string;
  unit: 'ft' | 'm';
  last: Token;
  isUpperBound?: boolean;
}

export interface Measurement extends Length {
  reference: Reference;
}

const REFERENCES = indexWords<Reference>({
  ground: 'AGL GND GROUND TERENOM',
  height: 'HGT HT HEIGHT HIGHT HIGH TALL HAUTEUR HAUT ALTURA ALTEZZA VISINA YUKSEKLIGI',
  seaLevel: 'AMSL MSL ASL',
  elevation: 'ELEV ELEVATION ALT ALTITUDE NADMORSKA',
});
/** Words that may stand between a label and its value, as in `ELEV AT TOP: 900FT`. */
const LABEL_FILLERS =
  ': = . , - / MAX MAXIMUM MAXIMALE AT ON OF THE TOP PEAK IS WILL BE EQPT UP TO ABOVE ABV APRX AU SOMMET CABLE CRANE OBST FM VRHA OVIRE NAD';
const BASE_WORDS = 'GND GROUND TERRAIN BASE SITE';
const LENGTH_PATTERN = /^(\d+(?:\.\d+)?)(FT|FEET|M)?$/;
const METRE_PATTERN = /^MET(?:ER|RE)S?$/;
/** `13,5` and `1.127,40`, but not `1,500`. */
const DECIMAL_COMMA_PATTERN = /^(\d+?)\.?(\d*),(?=\d{1,2}$)/;
const MAX_ELEVATIONS_PER_HEIGHT = 3;
const FEET_PER_METRE = 3.28;

function isDatum(reference: Reference | undefined): boolean {
  return reference === 'ground' || reference === 'seaLevel';
}

function readUnit(word: string): Length['unit'] | undefined {
  if (word === 'FT' || word === 'FEET') return 'ft';
  return word === 'M' || METRE_PATTERN.test(word) ? 'm' : undefined;
}

/** Reads `150FT`, `150 FT`, `1,500FT` or `13,5M` at `first`. `labelUnit` is the unit of `HGT (FT): 150`. */
function readLength(first: Token, labelUnit?: Length['unit']): Length | undefined {
  const hasComma = first.shape === 'number' && first.next.raw === ',' && first.next.next.isAttached;
  const digits = hasComma ? first.next.next : first;
  const match = LENGTH_PATTERN.exec(digits.raw);
  const number = match?.[1];
  const attachedUnit = match?.[2];
  const ownUnit = number ? readUnit(attachedUnit ?? digits.next.raw) : undefined;
  const unit = ownUnit ?? labelUnit;
  // The point of `3.425FT` may separate thousands.
  if (!number || !unit || (!hasComma && number.length === 5 && number[1] === '.')) return undefined;
  return {
    value: hasComma ? `${first.raw},${number}` : number.replace(/^0+(?=\d)/, ''),
    unit,
    last: attachedUnit || !ownUnit ? digits : digits.next,
  };
}

/** Reads a length with its conversion, as `40M/131FT` or `40M (131FT)`, and keeps the feet; of a range, the top. */
function readConvertedLength(first: Token, labelUnit?: Length['unit']): Length | undefined {
  const length = readLength(first, labelUnit);
  if (!length || !isOneOf(length.last.next, '/ ( - TO')) return length;
  const conversion = readLength(length.last.next.next);
  if (!conversion) return length;
  if (conversion.unit === length.unit) {
    const isRange = isOneOf(length.last.next, '- TO') && toFeet(conversion) > toFeet(length);
    return isRange ? { ...conversion, isUpperBound: true } : length;
  }
  const feet = length.unit === 'ft' ? length : conversion;
  const metres = feet === length ? conversion : length;
  // `ELEV 120M/90FT AGL` gives two measurements.
  if (Math.abs(toFeet(metres) / toFeet(feet) - 1) > 0.1) return length;
  return {
    value: feet.value,
    unit: 'ft',
    last: conversion.last.next.raw === ')' ? conversion.last.next : conversion.last,
  };
}

function toFeet({ value, unit }: Length): number {
  const number = Number(
    value.includes(',') ? value.replace(/,(?=\d{3})|\.(?=\d{3},)/, '').replace(',', '.') : value,
  );
  return unit === 'm' ? number * FEET_PER_METRE : number;
}

/** Returns the references of the next values after the label `token`. `ELEV/HGT` announces two values. */
function addLabel(pending: Reference[], reference: Reference, token: Token): Reference[] {
  const { previous } = token;
  // `FROM GND TO 900FT` and `GND CONTROL` state no datum, and that of `(99FT) AGL` belongs to the value before it.
  const isQualifier = isOneOf(previous, 'ABV ABOVE') || pending[0] === 'height';
  if (isOneOf(token, 'GND GROUND') && !isQualifier) return [];
  if (isOneOf(token, 'HIGH TALL')) return [];
  if (isDatum(reference)) return previous.raw === ')' && hasDigits(previous.previous) ? [] : [reference];
  if (reference === 'elevation' && isOneOf(previous, BASE_WORDS) && token.lineBreakCount === 0)
    return ['base'];
  // The Turkish `KOT YUKSEKLIGI` is the elevation of the ground.
  if (previous.raw === 'KOT') return ['base'];
  if (pending.length > 0 && token.previous.raw === '/') return [...pending, reference];
  const isQualified = isDatum(pending[0]) || token.previous.raw === 'NADMORSKA';
  return isQualified ? pending : [reference];
}

/** Tells the label of `RADIUS 50M HGT 90FT` from the suffix of `CRANE 50M HGT`. */
function startsValue(token: Token): boolean {
  if (hasDigits(token)) return readLength(token) !== undefined;
  return REFERENCES.has(token.raw) || isOneOf(token, ': = ( MAX APRX OF');
}

/** Returns the word after a value that gives its reference: `AGL`, the `MSL` of `ABOVE MSL`, or `HGT`. */
function findSuffix({ next }: Token, label: Reference | undefined): Token | undefined {
  const isPrefix = isOneOf(next, 'ABV ABOVE') || (next.raw === 'HGT' && next.next.raw === 'AGL' && !label);
  const word = isPrefix ? next.next : next;
  const reference = REFERENCES.get(word.raw);
  if (isOneOf(word, 'GND GROUND') && (REFERENCES.has(word.next.raw) || word.next.raw === 'VIS'))
    return undefined;
  // In `ELEV AGL 20FT AMSL 500FT`, each datum precedes its value.
  if (isDatum(reference)) {
    const precedesValue = (hasDigits(word.next) || word.next.raw === ':') && word.next.lineBreakCount === 0;
    return isDatum(label) && label !== reference && precedesValue ? undefined : word;
  }
  const isHeight = reference === 'height' && !label && word.lineBreakCount === 0;
  return isHeight && !startsValue(word.next) ? word : undefined;
}

/** Returns the unit that `HGT (FT):` gives to the value after the label. */
function readLabelUnit({ next }: Token): Length['unit'] | undefined {
  return next.raw === '(' && next.next.next.next.raw === ':' ? readUnit(next.next.raw) : undefined;
}

/** Reads the heights and elevations from `first` up to but excluding `end`. */
export function readMeasurements(first: Token, end: Token): Measurement[] {
  const measurements: Measurement[] = [];
  const endOffset = end === BOUNDARY ? Infinity : end.offset;
  let pending: Reference[] = [];
  let labelUnit: Length['unit'] | undefined;
  for (let token = first; token !== BOUNDARY && token.offset < endOffset; token = token.next) {
    if (token.shape === 'word' || token.shape === 'symbol') {
      const label = token.shape === 'word' && REFERENCES.get(token.raw);
      if (label) pending = addLabel(pending, label, token);
      else if (pending.length === 0) continue;
      else if (!isOneOf(token, LABEL_FILLERS)) pending = [];
      labelUnit = readLabelUnit(token);
      if (labelUnit) token = token.next.next.next.next;
      continue;
    }
    const label = pending.length > 0 ? pending.shift() : undefined;
    if (token.role === 'coordinate') continue;
    const length = readConvertedLength(token, label && labelUnit);
    if (!length) continue;
    const suffix = findSuffix(length.last, label);
    token = suffix ?? length.last;
    const reference = suffix && label !== 'base' ? REFERENCES.get(suffix.raw) : label;
    // `HGT 20M ABV THR` has a datum of its own.
    if (reference && (suffix || !isOneOf(token.next, 'ABV ABOVE')))
      measurements.push(Object.assign(length, { reference }));
  }
  return measurements;
}

/** Returns the heights above the ground unless most obstacles have only an elevation. */
export function selectHeights(measurements: readonly Measurement[]): Measurement[] {
  const select = (selected: Reference): Measurement[] =>
    measurements.filter(({ reference }) => reference === selected);
  const groundHeights = select('ground');
  const heights = groundHeights.length > 0 ? groundHeights : select('height');
  // Of two equal tops, the first is described, and one with a datum says more.
  const elevations = select('seaLevel').concat(select('elevation'));
  return heights.length * MAX_ELEVATIONS_PER_HEIGHT >= elevations.length ? heights : elevations;
}

/** Describes the greatest of `heights` as `up to 150 ft above ground level`. */
export function describeHeight(heights: readonly Measurement[]): string | undefined {
  if (heights.length === 0) return undefined;
  const highest = heights.reduce((left, right) => (toFeet(right) > toFeet(left) ? right : left));
  const hasLower =
    highest.isUpperBound ||
    heights.some(
      ({ unit, value, reference }) =>
        unit === highest.unit && reference === highest.reference && value !== highest.value,
    );
  const length = `${hasLower ? 'up to ' : ''}${highest.value.replace(DECIMAL_COMMA_PATTERN, '$1$2.')} ${highest.unit}`;
  if (highest.reference === 'ground') return `${length} above ground level`;
  return highest.reference === 'seaLevel'
    ? `${length} above mean sea level`
    : `${highest.reference} ${length}`;
}
