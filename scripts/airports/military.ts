import overrides from './overrides.json';
import { isScheduled, type SourceAirport } from './source';

const MILITARY_WORDS =
  /(?<!\p{L})(air ?base|air force|space force|air station|naval|navy|army|marine corps|joint (reserve )?base|air reserve|national guard|coast guard|military|militaire|militar|base a[eé](rea|rienne|ronavale)|fliegerhorst|heeresflugplatz|auxiliary (air)?field|outlying|test range)(?!\p{L})/iu;
const MILITARY_ACRONYMS =
  /\b(AFB|SFS|MoD|MOD|NAWS|Naws|AFS|AAF|AB|ANGB|ARB|NAS|NAF|NALF|NOLF|MCAS|MCAF|MCALF|MCOLF|RAF|RNAS|RAAF|RNZAF|CFB|JASDF|JMSDF|JGSDF|PAF)\b/;
const CIVIL_WORDS = /\b(International|Regional|Municipal|Metropolitan)\b/i;

/** Joint-use airports count as civil. Keywords are not matched, since they name former bases. */
export function isMilitary({ icao, row }: SourceAirport): boolean {
  if (icao in overrides.military) return true;
  if (icao in overrides.civil || isScheduled(row) || CIVIL_WORDS.test(row.name)) return false;
  return MILITARY_WORDS.test(row.name) || MILITARY_ACRONYMS.test(row.name);
}
