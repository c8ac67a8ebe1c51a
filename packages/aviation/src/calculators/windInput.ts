import { normalizeDirection } from '../airports/geometry';
import type { Wind } from '../weather/types';
import { calculateRunwayWind, type RunwayWind } from './wind';

export type NorthReference = 'magnetic' | 'true';

/** The crosswind calculator's fields as typed. Both directions use `reference`. */
export interface CrosswindInput {
  reference: NorthReference;
  runway: string;
  direction: string;
  isVariable: boolean;
  speed: string;
  gust: string;
}

export interface CrosswindSolution {
  headingDeg?: number;
  wind?: Wind;
  components?: RunwayWind;
  errors: Partial<Record<'runway' | 'direction' | 'speed' | 'gust', string>>;
}

export const EMPTY_CROSSWIND_INPUT: CrosswindInput = {
  reference: 'magnetic',
  runway: '',
  direction: '',
  isVariable: false,
  speed: '',
  gust: '',
};

const MAX_WIND_KT = 199;

function parseInteger(text: string, maximum: number): number | undefined {
  return /^\d{1,3}$/.test(text) && Number(text) <= maximum ? Number(text) : undefined;
}

/** One or two digits are a runway number, which is magnetic and so cannot stand for a true heading. */
function parseHeading({ runway, reference }: CrosswindInput): number | undefined {
  if (runway.length === 3) return parseInteger(runway, 360);
  const runwayNumber = reference === 'magnetic' ? parseInteger(runway, 36) : undefined;
  return runwayNumber ? runwayNumber * 10 : undefined;
}

/** An empty field gives neither an error nor a result. */
export function solveCrosswind(input: CrosswindInput): CrosswindSolution {
  const headingDeg = parseHeading(input);
  const directionDeg = input.isVariable ? 'VRB' : parseInteger(input.direction, 360);
  const speedKt = parseInteger(input.speed, MAX_WIND_KT);
  const gustKt = parseInteger(input.gust, MAX_WIND_KT);

  const errors: CrosswindSolution['errors'] = {};
  if (headingDeg === undefined && !/^0{0,2}$/.test(input.runway)) {
    errors.runway =
      input.reference === 'magnetic'
        ? 'Enter a runway number up to 36, or a heading up to 360.'
        : 'Enter the true heading as three digits. Runway numbers are magnetic.';
  }
  if (input.direction && directionDeg === undefined) errors.direction = 'Enter 0 to 360.';
  if (input.speed && speedKt === undefined) errors.speed = `Enter 0 to ${MAX_WIND_KT}.`;
  if (input.gust && gustKt === undefined) errors.gust = `Enter 0 to ${MAX_WIND_KT}.`;
  else if (gustKt !== undefined && gustKt <= (speedKt ?? 0)) errors.gust = 'Must exceed the speed.';

  const wind: Wind | undefined =
    directionDeg === undefined || speedKt === undefined
      ? undefined
      : { directionDeg, speedKt, gustKt: errors.gust ? undefined : gustKt };
  return {
    headingDeg,
    wind,
    components: wind && headingDeg !== undefined ? calculateRunwayWind(wind, headingDeg) : undefined,
    errors,
  };
}

/** Formats a true direction as the three digits of a field in `reference`. */
export function formatDirectionInput(
  trueDeg: number,
  reference: NorthReference,
  variationDeg: number,
): string {
  const directionDeg = normalizeDirection(reference === 'true' ? trueDeg : trueDeg - variationDeg);
  return String(directionDeg || 360).padStart(3, '0');
}

/** Switches the reference. With a known `variationDeg`, both directions are converted; otherwise they stay. */
export function changeNorthReference(
  input: CrosswindInput,
  reference: NorthReference,
  variationDeg?: number,
): CrosswindInput {
  if (variationDeg === undefined) return { ...input, reference };
  const offsetDeg = input.reference === 'magnetic' ? variationDeg : 0;
  const convertField = (directionDeg: number | undefined): string =>
    directionDeg === undefined ? '' : formatDirectionInput(directionDeg + offsetDeg, reference, variationDeg);
  return {
    ...input,
    reference,
    runway: convertField(parseHeading(input)),
    direction: convertField(parseInteger(input.direction, 360)),
  };
}

/** Fills the wind fields from a METAR wind, which is true, in the input's reference. */
export function applyReportedWind(
  input: CrosswindInput,
  { directionDeg, speedKt, gustKt }: Wind,
  variationDeg: number,
): CrosswindInput {
  return {
    ...input,
    isVariable: directionDeg === 'VRB',
    direction:
      directionDeg === 'VRB' ? '' : formatDirectionInput(directionDeg, input.reference, variationDeg),
    speed: String(speedKt),
    gust: gustKt ? String(gustKt) : '',
  };
}

export const NORTH_REFERENCE_OPTIONS: { value: NorthReference; label: string }[] = [
  { value: 'magnetic', label: 'Magnetic: tower, ATIS' },
  { value: 'true', label: 'True: METAR, TAF' },
];

export interface CrosswindField {
  name: keyof CrosswindSolution['errors'];
  label: string;
  placeholder: string;
  value: string;
  isDisabled: boolean;
}

/** Returns the number fields in two rows: the directions, whose labels name the reference, and the speeds. */
export function listCrosswindFields(input: CrosswindInput): CrosswindField[][] {
  const isMagnetic = input.reference === 'magnetic';
  const unit = isMagnetic ? '°M' : '°T';
  const createField = (
    name: CrosswindField['name'],
    label: string,
    placeholder: string,
    isDisabled = false,
  ): CrosswindField => ({ name, label, placeholder, isDisabled, value: isDisabled ? '' : input[name] });
  return [
    [
      createField('runway', `Runway ${unit}`, isMagnetic ? '27 or 272' : '272'),
      createField('direction', `Wind from ${unit}`, input.isVariable ? 'VRB' : '300', input.isVariable),
    ],
    [createField('speed', 'Speed, kt', '20'), createField('gust', 'Gust, kt', 'Optional')],
  ];
}
