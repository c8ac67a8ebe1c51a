import type { FrequencyUse } from '../../packages/aviation/src/airports/types';
import { type FrequencyRow, sanitizeField } from './source';

const MIN_VHF_MHZ = 108;
const MAX_VHF_MHZ = 137;

/** The first matching pattern decides. */
const USE_PATTERNS: [RegExp, FrequencyUse][] = [
  [/ATIS|\b(AWOS|ASOS|AWIS|AWIB|AWSS|VOLMET)/, 'atis'],
  [/\b(CLD|CLR|CLNC|DEL|DLV|CD|DELIVERY|CLEARANCE)\b/, 'delivery'],
  [/\b(RMP|RAMP|APRON|APN|APR?N)\b/, 'apron'],
  [/\b(GND|GRD|GRN|GROUND|SMC|GMC)\b/, 'ground'],
  [/\b(TWR|TOWER|TORRE)\b/, 'tower'],
  [/\b(APP|APCH|APPR|APR|APPROACH|ARR|ARRIVALS?|A\/D|DIR|DIRECTOR|RDR|RAD|RADAR|TMA|GCA)\b/, 'approach'],
  [/\b(DEP|DEPARTURES?)\b/, 'departure'],
  [/\b(CNTR|CTR|ACC|ARTC|ARTCC|CENTER|CENTRE|CONTROL)\b/, 'centre'],
  [/\b(CTAF|UNIC|UNICOM|MULTICOM|AFIS|FIS|FSS|INFO|RDO|RADIO|RCO|ATF|MF|A\/G|TFC)\b/, 'advisory'],
];

function findUse(text: string): FrequencyUse | undefined {
  return USE_PATTERNS.find(([pattern]) => pattern.test(text.toUpperCase()))?.[1];
}

/** Returns one record per distinct VHF frequency and use. */
export function formatFrequencies(rows: FrequencyRow[]): string[] {
  const records = new Map<string, string>();
  for (const row of rows) {
    const mhz = Number(row.frequency_mhz);
    if (!(mhz >= MIN_VHF_MHZ && mhz <= MAX_VHF_MHZ)) continue;
    const key = `${findUse(row.type) ?? findUse(row.description) ?? 'other'}|${mhz}`;
    if (!records.has(key)) records.set(key, `${key}|${sanitizeField(row.description || row.type)}`);
  }
  return [...records.values()];
}
