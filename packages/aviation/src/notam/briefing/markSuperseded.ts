import type { DecodedNotam } from '../types';

type Supersession = NonNullable<DecodedNotam['supersededBy']>;

/** Numbers repeat between states, and in the USA between airports, so a key includes the location. */
function listKeys(id: string, locations: string[]): string[] {
  return locations.map((location) => `${id} ${location}`);
}

/**
 * Sets `supersededBy` on each notice that another one replaces or cancels, and on each SNOWTAM that has a
 * later one for the same aerodrome.
 */
export function markSuperseded(notams: DecodedNotam[]): DecodedNotam[] {
  if (notams.length < 2) return notams;
  const supersessions = new Map<string, Supersession>();
  const latestSnowtams = new Map<string | undefined, Supersession & { at: Date }>();
  for (const { id, action, referencedId, locations, validFrom, layout } of notams) {
    if (referencedId !== undefined && referencedId !== id) {
      for (const key of listKeys(referencedId, locations))
        supersessions.set(key, { id, action, at: validFrom });
    }
    if (layout === 'snowtam' && validFrom && locations[0]) {
      const latest = latestSnowtams.get(locations[0]);
      if (!latest || latest.at < validFrom)
        latestSnowtams.set(locations[0], { id, action: 'replace', at: validFrom });
    }
  }
  if (supersessions.size === 0 && latestSnowtams.size === 0) return notams;

  const findSupersession = ({ id, locations, layout, validFrom }: DecodedNotam): Supersession | undefined => {
    if (layout === 'snowtam') {
      const latest = latestSnowtams.get(locations[0]);
      return latest && validFrom && validFrom < latest.at ? latest : undefined;
    }
    if (id === undefined) return undefined;
    return listKeys(id, locations)
      .map((key) => supersessions.get(key))
      .find(Boolean);
  };
  return notams.map((notam) => {
    const supersededBy = findSupersession(notam);
    return supersededBy ? { ...notam, supersededBy } : notam;
  });
}
