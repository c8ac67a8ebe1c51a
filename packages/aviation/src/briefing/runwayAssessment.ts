import type { Runway, RunwayEnd } from '../airports';
import { calculateRunwayWind, type RunwayWind } from '../calculators/wind';
import type { DecodedNotam } from '../notam';
import { isCalm, type Wind } from '../weather';
import { findRunwayClosures, type RunwayClosure } from './runwayClosures';

export interface EndAssessment {
  runway: Runway;
  end: RunwayEnd;
  /** Undefined without a wind. */
  wind?: RunwayWind;
  closure?: RunwayClosure;
  isMostIntoWind: boolean;
}

export interface RunwayAssessment {
  /** In the order of the runways and their ends. */
  ends: EndAssessment[];
  unmatchedNotams: DecodedNotam[];
}

/** The open ends that are most into wind, with the heading and the components of the first. */
export interface IntoWindRunway {
  idents: string[];
  headingTrue: number;
  wind: RunwayWind;
}

/** Accompanies each display of an into-wind runway: the airport table does not know how a runway is used. */
export const INTO_WIND_CAVEAT =
  'By wind alone: this runway may not be in use, or may be for departures only.';

/** A strip shorter than this fraction of the longest runway serves light aircraft only. */
const MIN_RELATIVE_LENGTH = 0.5;

function getIntoWindScore({ steady }: RunwayWind): number {
  return (steady.headwindKt ?? 0) * 1000 - steady.crosswindKt;
}

/**
 * Resolves `wind` for every runway end, and marks the closures in force at `at`. Several ends can be most
 * into wind; none is in calm or variable wind, and a closed or restricted end never is.
 */
export function assessRunways(
  runways: Runway[],
  wind: Wind | undefined,
  notams: readonly DecodedNotam[],
  at: Date,
): RunwayAssessment {
  const { byIdent, unmatchedNotams } = findRunwayClosures(runways, notams, at);
  const ends = runways.flatMap((runway) =>
    runway.ends.map((end) => ({
      runway,
      end,
      wind: wind && calculateRunwayWind(wind, end.headingTrue),
      closure: byIdent.get(end.ident),
    })),
  );

  const hasDirection = wind !== undefined && wind.directionDeg !== 'VRB' && !isCalm(wind);
  const minLengthM = MIN_RELATIVE_LENGTH * Math.max(0, ...runways.map(({ lengthM = 0 }) => lengthM));
  const scores = ends.map(({ runway, wind: endWind, closure }) => {
    const isUsable =
      (!closure || closure.state === 'partlyClosed') && (runway.lengthM ?? Infinity) >= minLengthM;
    return hasDirection && isUsable && endWind ? getIntoWindScore(endWind) : undefined;
  });
  const bestScore = Math.max(...scores.map((score) => score ?? -Infinity));
  return {
    ends: ends.map((end, index) => ({ ...end, isMostIntoWind: scores[index] === bestScore })),
    unmatchedNotams,
  };
}

export function findIntoWindRunway(ends: EndAssessment[]): IntoWindRunway | undefined {
  const intoWindEnds = ends.filter(({ isMostIntoWind }) => isMostIntoWind);
  const [first] = intoWindEnds;
  return (
    first?.wind && {
      idents: intoWindEnds.map(({ end }) => end.ident).sort(),
      headingTrue: first.end.headingTrue,
      wind: first.wind,
    }
  );
}
