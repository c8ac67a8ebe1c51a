import {
  capitalizeFirst,
  describeClouds,
  describeConditions,
  describeWeatherPhenomena,
  describeWind,
} from './describe';
import { findCeiling } from './flightCategory';
import { decodeRemarks } from './parserAdapter';
import type { DecodedMetar, MetarTrend, Pressure, SupplementaryItem } from './types';
import {
  convertTemperature,
  formatPressure,
  formatTemperature,
  formatThousands,
  formatVisibility,
  type UnitPreferences,
} from './units';

export interface MetarLine extends SupplementaryItem {
  /** The text is copied from the report, since it could not be decoded. */
  isRaw?: boolean;
}

const NOT_REPORTED = 'not reported';
const TREND_LEADS = { BECMG: 'Becoming', TEMPO: 'Temporarily', INTER: 'Intermittently', FM: 'Changing' };

function describeTrend({ change, timing, conditions }: MetarTrend, units: UnitPreferences): string {
  if (change === 'NOSIG') return 'No significant change expected within 2 hours';
  const lead = `${TREND_LEADS[change]} ${timing}`.trim();
  return `${lead}: ${describeConditions(conditions, units).join('. ')}`;
}

function describeTemperatures({ temperatureC, dewPointC }: DecodedMetar, units: UnitPreferences): string {
  if (temperatureC === undefined) return NOT_REPORTED;
  const dewPoint = dewPointC === undefined ? NOT_REPORTED : formatTemperature(dewPointC, units);
  return `${formatTemperature(temperatureC, units)}, dew point ${dewPoint}`;
}

function describePressure(pressure: Pressure, { pressureUnit }: UnitPreferences): string {
  const reportedText = formatPressure(pressure, pressure.reportedUnit);
  return pressure.reportedUnit === pressureUnit
    ? reportedText
    : `${formatPressure(pressure, pressureUnit)} (reported as ${reportedText})`;
}

/** Returns the plain-language lines of a report. A missing main element gets a line that says so. */
export function describeMetar(metar: DecodedMetar, units: UnitPreferences): MetarLine[] {
  const { wind, visibility, pressure } = metar;
  const remarks = decodeRemarks(metar.remarks);
  const remarkLines = remarks.flatMap(({ description }) => (description ? capitalizeFirst(description) : []));
  const rawRemarks = remarks.flatMap(({ rawText, description }) => (description ? [] : rawText));
  const lines: MetarLine[] = [
    { label: 'Wind', text: wind ? describeWind(wind) : NOT_REPORTED },
    { label: 'Visibility', text: visibility ? formatVisibility(visibility, units) : NOT_REPORTED },
    { label: 'Weather', text: describeWeatherPhenomena(metar) ?? '' },
    { label: 'Cloud', text: describeClouds(metar) ?? NOT_REPORTED },
    { label: 'Temperature', text: describeTemperatures(metar, units) },
    { label: 'QNH', text: pressure ? describePressure(pressure, units) : NOT_REPORTED },
    ...metar.supplementaryItems,
    ...metar.trends.map((trend) => ({ label: 'Trend', text: describeTrend(trend, units) })),
    { label: 'Remarks', text: remarkLines.join('\n') },
    { label: 'Not decoded', text: [...metar.undecodedGroups, ...rawRemarks].join(' '), isRaw: true },
  ];
  return lines.filter(({ text }) => text).map((line) => ({ ...line, text: capitalizeFirst(line.text) }));
}

function formatCeiling({ clouds }: DecodedMetar): string | undefined {
  const ceiling = findCeiling(clouds);
  if (!ceiling) return clouds && 'None';
  return ceiling.baseFt === undefined ? undefined : `${formatThousands(ceiling.baseFt)} ft`;
}

/** Returns the four figures that summarize a report; a missing one is a dash. */
export function summarizeMetar(
  metar: DecodedMetar,
  units: UnitPreferences,
): { label: string; value: string }[] {
  const { visibility, pressure } = metar;
  const temperatures = [metar.temperatureC, metar.dewPointC].map((celsius) =>
    celsius === undefined ? '–' : `${convertTemperature(celsius, units)}°`.replace('-', '−'),
  );
  return [
    { label: 'Vis', value: visibility ? formatVisibility(visibility, units) : '–' },
    { label: 'Ceiling', value: formatCeiling(metar) ?? '–' },
    { label: 'Temp/dew', value: temperatures.join('/') },
    { label: 'QNH', value: pressure ? formatPressure(pressure, units.pressureUnit) : '–' },
  ];
}
