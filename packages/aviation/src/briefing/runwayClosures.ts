import type { Runway } from '../airports';
import { type Closure, type DecodedNotam, getNotamStatus, mayBeInForce } from '../notam';

export interface RunwayClosure {
  notam: DecodedNotam;
  /** `restricted` is a conditional closure, or one whose times, runway or direction leave doubt. */
  state: 'closed' | 'restricted' | 'partlyClosed';
}

export interface RunwayClosures {
  byIdent: Map<string, RunwayClosure>;
  /** Notices that close a runway which the airport table lacks, for example after renumbering. */
  unmatchedNotams: DecodedNotam[];
}

const ALL_RUNWAYS_PATTERN = /\b(?:ALL|BOTH) (?:RWY|RUNWAY)/;
const STATE_RANKS: Record<RunwayClosure['state'], number> = { partlyClosed: 0, restricted: 1, closed: 2 };

function normalizeIdent(ident: string): string {
  return ident
    .trim()
    .replace(/^\d(?!\d)/, '0$&')
    .replace(/T$/, '');
}

/** Returns the idents that `closure` names, or undefined when it applies to every runway. */
function listNamedIdents({ facility, designator }: Closure, notam: DecodedNotam): string[] | undefined {
  const designators = designator ? [designator] : notam.runways;
  if (facility === 'aerodrome' || designators.length === 0) return undefined;
  return designators.flatMap((pair) => pair.split('/')).map(normalizeIdent);
}

function getClosureState({ extent }: Closure, isCertain: boolean): RunwayClosure['state'] {
  if (extent === 'partial') return 'partlyClosed';
  return extent === 'full' && isCertain ? 'closed' : 'restricted';
}

/** Finds the most severe closure of each runway end among the notices that are, or may be, in force at `at`. */
export function findRunwayClosures(
  runways: Runway[],
  notams: readonly DecodedNotam[],
  at: Date,
): RunwayClosures {
  const byIdent = new Map<string, RunwayClosure>();
  const unmatchedNotams = new Set<DecodedNotam>();

  for (const notam of notams) {
    // An airport that is closed to some traffic only, such as training flights, keeps its runways.
    const closures = notam.closures.filter(
      ({ facility, extent }) => facility === 'runway' || (facility === 'aerodrome' && extent === 'full'),
    );
    const status = closures.length > 0 ? getNotamStatus(notam, at) : undefined;
    if (!status || !mayBeInForce(status)) continue;

    for (const closure of closures) {
      const namedIdents = listNamedIdents(closure, notam);
      const isNamed = (ident: string): boolean => namedIdents?.includes(normalizeIdent(ident)) ?? true;
      const isAmbiguous =
        !namedIdents &&
        closure.facility === 'runway' &&
        runways.length > 1 &&
        !ALL_RUNWAYS_PATTERN.test(notam.text);
      const affectedRunways = runways.filter(({ ends }) => ends.some(({ ident }) => isNamed(ident)));
      if (affectedRunways.length === 0) unmatchedNotams.add(notam);

      for (const { ident } of affectedRunways.flatMap(({ ends }) => ends)) {
        const state = getClosureState(closure, status === 'active' && isNamed(ident) && !isAmbiguous);
        const previous = byIdent.get(ident);
        if (!previous || STATE_RANKS[state] > STATE_RANKS[previous.state])
          byIdent.set(ident, { notam, state });
      }
    }
  }
  return { byIdent, unmatchedNotams: [...unmatchedNotams] };
}
