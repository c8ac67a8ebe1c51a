const HASH_SEEDS = [0x811c9dc5, 0x9e3779b9, 0x85ebca6b, 0xc2b2ae35];

function hashText(text: string, seed: number): string {
  let hash = seed;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Returns a version 8 UUID (RFC 9562) that depends only on `text`. */
function deriveUuid(text: string): string {
  const hex = HASH_SEEDS.map((seed) => hashText(text, seed)).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20)}`;
}

export type IdDeriver = (content: string) => string;

/**
 * Returns a function that derives an unused id from a duty's or sector's content. Two devices that import
 * one file offline therefore agree on the ids that log entries refer to.
 */
export function createIdDeriver(pilotId: string, existingIds: readonly string[]): IdDeriver {
  const usedIds = new Set(existingIds);
  return (content) => {
    let id = deriveUuid(`${pilotId}/${content}`);
    while (usedIds.has(id)) id = deriveUuid(id);
    usedIds.add(id);
    return id;
  };
}
