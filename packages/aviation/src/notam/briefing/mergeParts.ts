import type { ParsedNotam } from '../types';

function getPartNumber(notam: ParsedNotam): number {
  return notam.parts?.numbers[0] ?? 1;
}

function joinParts(parts: [ParsedNotam, ...ParsedNotam[]]): ParsedNotam {
  const [firstPart] = parts.sort((left, right) => getPartNumber(left) - getPartNumber(right));
  if (!firstPart.parts) return firstPart;
  const { count } = firstPart.parts;
  const numbers = parts.flatMap((part) => part.parts?.numbers ?? []);
  const missingNumbers = Array.from({ length: count }, (_, index) => index + 1).filter(
    (number) => !numbers.includes(number),
  );
  const warnings = new Set(parts.flatMap((part) => part.warnings));
  if (missingNumbers.length === 1) warnings.add(`Part ${missingNumbers[0]} of ${count} is missing.`);
  if (missingNumbers.length > 1) warnings.add(`Parts ${missingNumbers.join(', ')} of ${count} are missing.`);
  return {
    ...firstPart,
    parts: { numbers, count },
    lowerLimit: parts.find((part) => part.lowerLimit)?.lowerLimit,
    upperLimit: parts.find((part) => part.upperLimit)?.upperLimit,
    rawText: parts.map((part) => part.rawText).join('\n\n'),
    text: parts.map((part) => part.text).join('\n'),
    warnings: [...warnings],
  };
}

/** Joins the parts of each multi-part notice at the position of the first one, and warns of missing parts. */
export function mergeParts(notams: ParsedNotam[]): ParsedNotam[] {
  if (!notams.some((notam) => notam.parts)) return notams;
  const groups: [ParsedNotam, ...ParsedNotam[]][] = [];
  const groupsByKey = new Map<string, ParsedNotam[]>();
  for (const notam of notams) {
    const key =
      notam.parts && notam.id ? `${notam.id} ${notam.locations[0]} ${notam.parts.count}` : undefined;
    const group = key === undefined ? undefined : groupsByKey.get(key);
    if (group?.every((part) => getPartNumber(part) !== getPartNumber(notam))) {
      group.push(notam);
    } else {
      const newGroup: [ParsedNotam] = [notam];
      groups.push(newGroup);
      if (key !== undefined) groupsByKey.set(key, newGroup);
    }
  }
  return groups.map(joinParts);
}
