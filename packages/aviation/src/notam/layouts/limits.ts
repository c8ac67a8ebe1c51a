import type { LayoutFields } from './types';

const LEVEL = String.raw`(?:SFC|GND|MSL|UNL|FL ?\d{1,3}|\d[\d.,]{0,6} ?(?:FT|M)?\.?(?:\s{0,2}(?:AGL|AMSL|MSL|ASFC|SFC|GND))?)`;
// An item must hold a level, since a body can have a lettered list that reaches F) and G).
const LIMIT_ITEMS = new RegExp(
  String.raw`\s(?:F\)|LOWER:)\s{0,3}(${LEVEL})(?:\s{0,9}(?:G\)|UPPER:)\s{0,3}(${LEVEL}))?\.?$`,
);
const MAX_LIMITS_LENGTH = 80;

function unwrapLevel(level: string | undefined): string | undefined {
  return level?.includes('\n') ? level.replace(/\s+/g, ' ') : level;
}

/** Separates items F and G (in the NATS layout, LOWER and UPPER) from the end of `body`. */
export function extractLimits(body: string): LayoutFields {
  const tail = body.slice(-MAX_LIMITS_LENGTH);
  const match = (tail.includes('F)') || tail.includes('LOWER:')) && LIMIT_ITEMS.exec(tail);
  if (!match) return { text: body };
  return {
    text: body.slice(0, -match[0].length).trim(),
    lowerLimit: unwrapLevel(match[1]),
    upperLimit: unwrapLevel(match[2]),
  };
}
