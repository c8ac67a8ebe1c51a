import fc from 'fast-check';

import { createIcaoNotam, parseUtc } from '../../tests/notamFixtures';
import {
  createExampleBriefing,
  createNotamList,
  createWeekStrip,
  decodeBriefing,
  decodeNotams,
  describeNotamStatus,
  getNotamStatus,
  listNotamDetails,
  MAX_NOTAM_INPUT_LENGTH,
  NotamInputTooLargeError,
} from '.';

const NOW = parseUtc('2027-05-12T12:00');
const FAA_NOTAM = '!SEA 05/044 SEA TWY Q CLSD 2705030600-2705281830';
const SEED = { seed: 20270512, numRuns: 300 };

function decodeBodies(text: string): string[] {
  return decodeNotams(text).map((notam) => notam.text);
}

describe('splitting a paste', () => {
  test.each([
    ['CRLF', (text: string) => text.replace(/\n/g, '\r\n')],
    ['CR', (text: string) => text.replace(/\n/g, '\r')],
    ['the AFTN line ending', (text: string) => text.replace(/\n/g, '\r\r\n')],
    ['no line breaks', (text: string) => text.replace(/\n/g, ' ')],
    ['doubled line breaks', (text: string) => text.replace(/\n/g, '\n\n')],
    ['indentation', (text: string) => text.replace(/^/gm, '    ')],
    ['a byte order mark and no-break spaces', (text: string) => `\ufeff${text.replace(/ /g, '\u00a0')}`],
  ])('accepts %s', (_, transform) => {
    const paste = [createIcaoNotam(), FAA_NOTAM, createIcaoNotam({ e: 'TWY M CLSD' })].join('\n');

    expect(decodeBodies(transform(paste))).toEqual(['TWY L CLSD', 'TWY Q CLSD', 'TWY M CLSD']);
  });

  test('lists headings separately from notices', () => {
    const paste = `Pre-flight information bulletin\n\n=== EDDF ===\n${createIcaoNotam()}\n\nPage 1 of 2\n\nKSEA/SEA SEATTLE\n----------\n${FAA_NOTAM}\n\nEnd of bulletin`;
    const { notams, skippedLines } = decodeBriefing(paste);

    expect(notams.map((notam) => notam.text)).toEqual(['TWY L CLSD', 'TWY Q CLSD']);
    expect(skippedLines).toEqual(
      expect.arrayContaining(['=== EDDF ===', 'Page 1 of 2', 'KSEA/SEA SEATTLE', 'End of bulletin']),
    );
  });

  test('gives a notice without a location the airport of the heading above it', () => {
    const paste =
      'LEMD/MAD MADRID\n======\nA0101/27\n  TWY A CLSD\n\nLEBL/BCN BARCELONA\n======\nA0102/27\n  TWY S CLSD';

    expect(decodeNotams(paste).map((notam) => notam.locations)).toEqual([['LEMD'], ['LEBL']]);
  });

  test.each([
    ['the validity of an FAA notice', FAA_NOTAM, 'KBOS BOSTON', 'TWY Q CLSD'],
    ['items F and G', createIcaoNotam({ e: 'PJE\nF) SFC G) FL100' }), 'SECTION 2', 'PJE'],
    ['a body, when it is underlined', createIcaoNotam(), 'KSEA/SEA SEATTLE\n=======', 'TWY L CLSD'],
    [
      'a body, when it ends with a page number',
      createIcaoNotam(),
      'DLH490/12 MAY/FRA-SEA   Page 7',
      'TWY L CLSD',
    ],
  ])('skips a heading directly under %s', (_, notice, heading, body) => {
    expect(decodeBodies(`${notice}\n${heading}\n${FAA_NOTAM}`)).toEqual([body, 'TWY Q CLSD']);
  });

  test('keeps a later paragraph of a body in that body', () => {
    const body = 'TWY L CLSD\n\nSEE NOTAM\nB1990/27\nFOR DETAILS';

    expect(decodeBodies(`${createIcaoNotam({ e: body })}\n\n${FAA_NOTAM}`)).toEqual([body, 'TWY Q CLSD']);
  });

  test.each([
    ['cites a NOTAM', 'VOIR NOTAM:B1990/27'],
    ['is a sentence with a title word', 'INFORMATION MOVED INTO AIRAC 02/2027'],
  ])('keeps a final paragraph that %s in the body', (_, paragraph) => {
    const body = `TWY L CLSD\n\n${paragraph}`;

    expect(decodeBodies(`${createIcaoNotam({ e: body })}\n\n${FAA_NOTAM}`)).toEqual([body, 'TWY Q CLSD']);
  });

  test('keeps the limits under a final paragraph that resembles a heading', () => {
    const notice = createIcaoNotam({ e: 'PJE\n\nNOTAM DESK 0100 200\nF) SFC G) FL100' });

    expect(decodeNotams(`${notice}\n\n${FAA_NOTAM}`)[0]?.upperLimit).toBe('FL100');
  });

  test('keeps the datum of item G when it wraps to the next line', () => {
    const notams = decodeNotams(createIcaoNotam({ e: 'PJE. F) SFC G) 4500FT\n AGL' }));

    expect(notams.map((notam) => notam.upperLimit)).toEqual(['4500FT AGL']);
  });

  test('keeps bare text between notices as a notice', () => {
    expect(decodeBodies(`${FAA_NOTAM}\n\nBIRDS IN VCY\n\n${createIcaoNotam()}`)).toEqual([
      'TWY Q CLSD',
      'BIRDS IN VCY',
      'TWY L CLSD',
    ]);
  });

  test('joins parts in order of their numbers', () => {
    const createPart = (number: number, e: string): string =>
      createIcaoNotam({ a: `EDDF PART ${number} OF 2`, e: `${e}\nEND PART ${number} OF 2` });

    expect(decodeNotams(`${createPart(2, 'TWY M CLSD')}\n${createPart(1, 'TWY L CLSD')}`)).toMatchObject([
      { text: 'TWY L CLSD\nTWY M CLSD', warnings: [] },
    ]);
  });

  test('returns nothing for blank text', () => {
    expect(decodeNotams(' \n\t\n')).toEqual([]);
  });

  test('refuses text above the limit', () => {
    expect(() => decodeNotams(' '.repeat(MAX_NOTAM_INPUT_LENGTH + 1))).toThrow(NotamInputTooLargeError);
  });

  test('accepts text at the limit', () => {
    expect(decodeBodies(FAA_NOTAM.padEnd(MAX_NOTAM_INPUT_LENGTH))).toEqual(['TWY Q CLSD']);
  });
});

describe('replaced and cancelled notices', () => {
  test('a replaced notice applies until its replacement starts', () => {
    const replacement = createIcaoNotam({ header: 'B2009/27 NOTAMR B2001/27', b: '2705121200' });
    const [original] = decodeNotams(`${createIcaoNotam()}\n${replacement}`);

    expect(original && getNotamStatus(original, parseUtc('2027-05-12T11:59'))).toBe('active');
    expect(original && describeNotamStatus(original, NOW)).toEqual({
      status: 'expired',
      label: 'Replaced by B2009/27',
    });
  });

  test('the same number at another location is not replaced', () => {
    const replacement = createIcaoNotam({ header: 'B2009/27 NOTAMR B2001/27', a: 'LFPG' });

    expect(decodeNotams(`${createIcaoNotam()}\n${replacement}`)[0]?.supersededBy).toBeUndefined();
  });

  test('a cancellation that repeats the cancelled text reports no closure', () => {
    const cancellation = createIcaoNotam({
      header: 'B2009/27 NOTAMC B2001/27',
      c: '',
      e: 'RWY 18 CLSD\nCANCELED',
    });

    expect(decodeNotams(cancellation)).toMatchObject([
      { summary: 'Cancels B2001/27', severity: 'information', closures: [] },
    ]);
  });
});

describe('properties', () => {
  const fragments = createExampleBriefing(NOW).split(/(?=[\s/])/);
  const arbitraryText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...fragments), { maxLength: 80 }).map((parts) => parts.join('')),
    fc.subarray(fragments, { minLength: fragments.length - 12 }).map((parts) => parts.join('')),
  );

  test('arbitrary text decodes and displays without an exception or a missing value', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const notams = decodeNotams(text, { referenceTime: NOW });
        const output = notams.map((notam) => [
          notam.summary,
          notam.plainText,
          describeNotamStatus(notam, NOW),
          listNotamDetails(notam),
          createWeekStrip(notam, NOW),
        ]);

        expect(createNotamList(notams, { at: NOW, isInForceOnly: false }).visibleCount).toBe(notams.length);
        expect(JSON.stringify(output)).not.toMatch(/undefined|NaN/);
      }),
      SEED,
    );
  });

  test('every character of arbitrary text is in a notice or a skipped line', () => {
    const sortCharacters = (text: string): string => [...text.replace(/\s/g, '')].sort().join('');
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...fragments, '\n\n', '\nPAGE 3\n', '\n====\n'), { maxLength: 80 }),
        (parts) => {
          const { notams, skippedLines } = decodeBriefing(parts.join(''));

          expect(sortCharacters([...notams.map((notam) => notam.rawText), ...skippedLines].join(''))).toBe(
            sortCharacters(parts.join('')),
          );
        },
      ),
      SEED,
    );
  });

  test('every number and designator of a body is in the plain text', () => {
    const number = fc.integer({ min: 1, max: 999 }).map(String);
    const clause = fc.oneof(
      fc.stringMatching(/^[A-Z][1-9]?$/).map((value) => ({ value, text: `TWY ${value} CLSD` })),
      fc.stringMatching(/^[0-2][1-9][LRC]?$/).map((value) => ({ value, text: `RWY ${value} LGT U/S` })),
      number.map((value) => ({ value, text: `OBST HGT ${value}FT AGL` })),
      number.map((value) => ({ value, text: `STAND ${value} NOT AVBL` })),
    );
    const layout = fc.constantFrom(
      (body: string) => createIcaoNotam({ e: body }),
      (body: string) => `!SEA 05/044 SEA ${body} 2705030600-2705281830`,
      (body: string) => `A0101/27\n  ${body}`,
      (body: string) => body,
    );
    fc.assert(
      fc.property(fc.array(clause, { minLength: 1, maxLength: 6 }), layout, (clauses, wrapBody) => {
        const [notam] = decodeNotams(wrapBody(clauses.map(({ text }) => text).join('. ')));

        expect(notam?.plainText.split(/[\s.]+/)).toEqual(
          expect.arrayContaining(clauses.map(({ value }) => value)),
        );
      }),
      SEED,
    );
  });
});
