import { BOUNDARY, getWordSet, isOneOf, type Token } from '../tokens';

const HEIGHT_PATTERN = /^[\d.]+(?:FT|M)$/;

/** False for the digits after a decimal comma or a thousands separator. */
function isHeight({ raw, previous, isAttached }: Token): boolean {
  return (
    HEIGHT_PATTERN.test(raw) && !(isAttached && previous.raw === ',' && previous.previous.shape === 'number')
  );
}

/** Returns the height that the datum `AGL` belongs to: `150FT AGL` or `HGT AGL 150FT`. */
function findHeight({ previous, next }: Token): Token | undefined {
  if (isOneOf(previous, 'HGT HEIGHT')) return isHeight(next) ? next : undefined;
  return isHeight(previous) ? previous : undefined;
}

/** Returns the value of `HGT: 150FT`, unless a datum follows it. */
function findLabelledHeight(label: Token): Token | undefined {
  const value = label.next.raw === ':' ? label.next.next : label.next;
  return HEIGHT_PATTERN.test(value.raw) && !isOneOf(value.next, 'AMSL MSL') ? value : undefined;
}

function findAltitude({ previous }: Token): Token | undefined {
  return isHeight(previous) ? previous : undefined;
}

/** Returns the greatest of the values that `findValue` reads at `markers`, in the unit of the first value. */
function describeGreatest(
  first: Token,
  markers: string,
  findValue: (marker: Token) => Token | undefined,
): string | undefined {
  let highest: Token | undefined;
  let hasSeveral = false;
  const markerSet = getWordSet(markers);
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const height =
      token.shape === 'word' && token.role !== 'foreign' && markerSet.has(token.raw)
        ? findValue(token)
        : undefined;
    if (!height || (highest && highest.raw.endsWith('M') !== height.raw.endsWith('M'))) continue;
    hasSeveral ||= highest !== undefined && highest.raw !== height.raw;
    if (!highest || parseFloat(height.raw) > parseFloat(highest.raw)) highest = height;
  }
  return highest && `${hasSeveral ? 'up to ' : ''}${highest.text}`;
}

/** Returns how tall the obstacles of the text are, as `, 150 ft above ground level`. */
export function describeHeight(first: Token): string {
  const aboveGround = describeGreatest(first, 'AGL', findHeight);
  if (aboveGround) return `, ${aboveGround} above ground level`;
  const height = describeGreatest(first, 'HGT HEIGHT', findLabelledHeight);
  if (height) return `, height ${height}`;
  const altitude = describeGreatest(first, 'AMSL', findAltitude);
  return altitude ? `, ${altitude} above mean sea level` : '';
}
