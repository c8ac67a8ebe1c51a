import { describeWind } from './describe';
import { parseGroup } from './parserAdapter';
import { parseTemperature } from './reportText';
import type { SupplementaryItem } from './types';
import { formatThousands } from './units';
import { parseWindGroup } from './windGroup';

type Rule = [pattern: RegExp, label: string, describe: (fields: string[]) => string | undefined];

const RVR_BOUNDS: Record<string, string> = { P: 'more than ', M: 'less than ' };
const RVR_TENDENCIES: Record<string, string> = { U: ', improving', D: ', worsening', N: ', steady' };
const COVERAGES: Record<string, string> = { 1: 'up to 10%', 2: '11–25%', 5: '26–50%', 9: '51–100%' };
const BRAKING_ACTIONS = ['poor', 'medium to poor', 'medium', 'medium to good', 'good'];
const DEPOSITS = [
  'clear and dry',
  'damp',
  'wet',
  'rime or frost',
  'dry snow',
  'wet snow',
  'slush',
  'ice',
  'compacted snow',
  'frozen ruts',
];
const ICING_INTENSITIES = ['Trace', 'Light', 'Light', 'Light', 'Moderate', 'Moderate', 'Moderate'];
const TURBULENCE_INTENSITIES = ['None', 'Light', 'Moderate', 'Moderate', 'Moderate', 'Moderate'];

function describeRvrValue(value: string): string {
  return (RVR_BOUNDS[value.charAt(0)] ?? '') + formatThousands(Number(value.replace(/\D/, '')));
}

function describeRvr([runway, value = '', upperValue, unit, tendency = '']: string[]): string {
  const range = describeRvrValue(value) + (upperValue ? ` to ${describeRvrValue(upperValue)}` : '');
  return `Runway ${runway}: ${range} ${unit ? 'ft' : 'm'}${RVR_TENDENCIES[tendency] ?? ''}`;
}

function describeBraking(code: number): string | undefined {
  if (code <= 90) return `friction ${(code / 100).toFixed(2)}`;
  if (code === 99) return 'braking action unreliable';
  const action = BRAKING_ACTIONS[code - 91];
  return action && `braking action ${action}`;
}

function describeDepth(code: number): string | undefined {
  if (code === 0) return 'under 1 mm';
  if (code <= 90) return `${code} mm`;
  if (code === 99) return 'runway not operational';
  return code >= 92 ? `${(code - 90) * 5} cm` : undefined;
}

function describeRunwayState([runway, state = '', braking]: string[]): string {
  const details =
    state === 'CLRD'
      ? ['contamination cleared']
      : [
          DEPOSITS[Number(state.charAt(0))],
          COVERAGES[state.charAt(1)],
          describeDepth(Number(state.slice(2))),
        ];
  const subject = runway === '88' ? 'All runways' : runway === '99' ? 'As last reported' : `Runway ${runway}`;
  return `${subject}: ${[...details, describeBraking(Number(braking))].filter(Boolean).join(', ') || 'not reported'}`;
}

function describeLayer(intensity: string, [, base, thickness]: string[]): string {
  const baseFt = Number(base) * 100;
  const top =
    thickness === '0' ? 'the cloud tops' : `${formatThousands(baseFt + Number(thickness) * 1000)} ft`;
  return `${intensity} from ${baseFt === 0 ? 'the surface' : `${formatThousands(baseFt)} ft`} to ${top}`;
}

function describeWindShear([height, windGroup = '']: string[]): string | undefined {
  const wind = parseWindGroup(windGroup);
  return wind && `At ${formatThousands(Number(height) * 100)} ft: ${describeWind(wind)}`;
}

function describeSea([temperature = '', state = '']: string[]): string {
  const value = Number(state.slice(1));
  return [
    temperature !== '//' && `${parseTemperature(temperature)} °C`,
    state.startsWith('S') && `sea state ${value}`,
    state.startsWith('H') && `waves ${value / 10} m`,
  ]
    .filter(Boolean)
    .join(', ');
}

const RULES: Rule[] = [
  [/^R(\d\d[LCR]?)\/([PM]?\d{4})(?:V([PM]?\d{4}))?(FT)?\/?([UDN])?$/, 'RVR', describeRvr],
  [/^R(\d\d[LCR]?)\/(CLRD|[\d/]{4})([\d/]{2})$/, 'Runway state', describeRunwayState],
  [/^(?:R(?:\d\d)?\/)?SNOCLO$/, 'Runway state', () => 'Airport closed by snow'],
  [
    /^(\d{4})([NS][EW]?|[EW])$/,
    'Lowest visibility',
    ([meters, direction]) => `${formatThousands(Number(meters))} m to the ${direction}`,
  ],
  [/^RE([A-Z]{2,6})$/, 'Recent weather', ([code = '']) => parseGroup(code)?.weather?.[0]?.description],
  [/^WS(\d{3})\/(.+)$/, 'Wind shear', describeWindShear],
  [/^WS ALL RWY$/, 'Wind shear', () => 'All runways'],
  [/^WS R(?:WY)? ?(\d\d[LCR]?)$/, 'Wind shear', ([runway]) => `Runway ${runway}`],
  [/^QNH(\d\d)(\d\d)INS$/, 'Lowest altimeter', ([whole, fraction]) => `${whole}.${fraction} inHg`],
  [
    /^6(\d)(\d{3})(\d)$/,
    'Icing',
    (fields) => describeLayer(ICING_INTENSITIES[Number(fields[0])] ?? 'Severe', fields),
  ],
  [
    /^5(\d)(\d{3})(\d)$/,
    'Turbulence',
    (fields) => describeLayer(TURBULENCE_INTENSITIES[Number(fields[0])] ?? 'Severe', fields),
  ],
  [/^W(M?\d\d|\/\/)\/(S\d|H\d{1,3}|\/+)$/, 'Sea', describeSea],
  [/^((?:BLACK)?(?:BLU|WHT|GRN|YLO[12]?|AMB|RED)\+?)$/, 'Colour state', ([code]) => code],
];

/** Decodes a group outside the main elements. metar-taf-parser drops most of these, and RVR without a tendency. */
export function parseSupplementaryGroup(group: string): SupplementaryItem | undefined {
  for (const [pattern, label, describe] of RULES) {
    const match = pattern.exec(group);
    const text = match && describe(match.slice(1));
    if (text) return { label, text };
  }
  return undefined;
}
