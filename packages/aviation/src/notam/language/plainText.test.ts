import fc from 'fast-check';

import { findAbbreviation } from '../../abbreviations';
import { interpretNotamBody } from './index';
import { getLexeme, splitWords } from './lexicon/lexicon';
import { EXPANDED_TERMS } from './lexicon/terms';

const interpret = (text: string, locations = ['EDDX']) => interpretNotamBody({ text, locations });
const toPlainText = (text: string) => interpret(text).plainText;

it('keeps the letter M of a procedure designator', () => {
  expect(interpretNotamBody({ text: 'SID 2L, 2M NOT AVBL', locations: [] }).plainText).toBe(
    'SID 2L, 2M not available',
  );
});

describe('senses', () => {
  it.each([
    ['APN LGT U/S', 'Apron lights unserviceable'],
    ['RWY 19R RVRR U/S', 'Runway 19R RVR at rollout unserviceable'],
    ['RWY 09 C/L LGT U/S', 'Runway 09 centre line lights unserviceable'],
    ['VOR GND REC CHECKPOINT U/S', 'VOR ground receiver checkpoint unserviceable'],
    ['AERODROME AD HRS OF OPS CHANGED', 'Aerodrome hours of operation changed'],
    ['TWY B CL LGT U/S', 'Taxiway B centre line lights unserviceable'],
    ['BRAKING POOR OBS AT 2701100615', 'Braking poor observed at 10 Jan 2027 06:15Z'],
    ['NEXT OBS AT JAN 10 0900', 'Next observation at January 10 09:00'],
    ['PPR 45 MIN', 'Prior permission required 45 minutes'],
    ['MIN ALT 3000FT', 'Minimum altitude 3000 ft'],
    ['DANGER AREA ED D41 ACT', 'Danger area ED D41 active'],
    ['BIRD ACT WILL INCREASE', 'Bird activity will increase'],
    ['TEMPO RESTRICTED AREA', 'Temporary restricted area'],
    ['STAND 4 TEMPO CLSD', 'Stand 4 temporarily closed'],
    ['CHANGED AS FLW: PILOTS SHALL FLW THE LINE', 'Changed as follows: pilots shall follow the line'],
    ['CRANE WILL OPR. AD OPR HR', 'Crane will operate. Aerodrome operating hours'],
    ['DELAYS MAY OCCUR FROM 3 MAY', 'Delays may occur from 3 May'],
    ['GLARE FROM THE SUN', 'Glare from the sun'],
    ['AVBL SAT-SUN 0800-1200', 'Available Saturday-Sunday 08:00-12:00'],
    ['CRFI 08/26 NR.', 'CRFI 08/26 not reported.'],
    ['STAND NR.12 CLSD DUE WIP', 'Stand number 12 closed due to work in progress'],
    ['A CRANE 2NM E OF TWY A', 'A crane 2 NM east of taxiway A'],
    [
      'TWY B7, B8 CLSD TO ACFT WINGSPAN MORE THAN 79FT',
      'Taxiways B7, B8 closed to aircraft with a wingspan of more than 79 ft',
    ],
    ['CARGO RAMP WIP CONST EAST SHOULDER', 'Cargo ramp: construction work in progress, east shoulder'],
    ['OPR OF UAS SHALL SEND FPL', 'Operator of unmanned aircraft shall send flight plan'],
    ['WI 2NM RADIUS PSN 4811N01133E', 'Within 2 NM radius of position 48°11′N 011°33′E'],
    ['PAGE 14AD2.FXYZ-VAC', 'Page 14AD2.FXYZ-VAC'],
    ['SIDS AND TWYS', 'SIDs and taxiways'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it.each([
    ['CL', 'centre line'],
    ['GP', 'glide path'],
    ['IM', 'inner marker'],
    ['SN', 'snow'],
    ['SR', 'sunrise'],
    ['SS', 'sunset'],
    ['SE', 'south-east'],
    ['SFC', 'surface'],
    ['STD', 'standard'],
    ['ALT', 'altitude'],
    ['INT', 'intersection'],
    ['FM', 'from'],
    ['NA', 'not authorised'],
    ['SAT', 'Saturday'],
  ])('takes the NOTAM sense of %s from the glossary', (term, expected) => {
    expect(getLexeme(term).text).toBe(expected);
  });

  it('finds every expanded term in the glossary', () => {
    expect(splitWords(EXPANDED_TERMS).filter((term) => !findAbbreviation(term))).toEqual([]);
  });
});

describe('identifiers and names', () => {
  it.each([
    ['TWY SE, TWY W AND TWY AD CLSD', 'Taxiway SE, taxiway W and taxiway AD closed'],
    ['STANDS 5M AND 7L, CAT A/C', 'Stands 5M and 7L, category A/C'],
    ['SEE AIP AD 2.14 AND ENR 5.1', 'See AIP AD 2.14 and ENR 5.1'],
    ["VOR 'ACT' U/S", "VOR 'ACT' unserviceable"],
    ['CONCOURSE A LIGHTS U/S', 'Concourse A lights unserviceable'],
    ['HOLD AT TIGER INT', 'Hold at TIGER intersection'],
    ['ROUTE BAKOL-TOWER CLSD', 'Route BAKOL-TOWER closed'],
    ['MAST (3.1NM SW APN) LGTD', 'Mast (3.1 NM south-west of APN) lighted'],
    ['STUDY 2026-AGL-17-OE', 'Study 2026-AGL-17-OE'],
    ['FIRING NEAR HAMBURG AND WI KVALOYA CTR', 'Firing near Hamburg and within Kvaloya CTR'],
    ['SEE WWW.EXAMPLE.COM/AD/INFO.', 'See WWW.EXAMPLE.COM/AD/INFO.'],
    ['IAP GREEN FLD, SALEM, OR.', 'Instrument approach procedure: Green Field, Salem, OR.'],
  ])('reads %s', (text, expected) => {
    expect(interpret(text)).toMatchObject({ plainText: expected, unknownTerms: [] });
  });

  it('keeps a clause in another language as written', () => {
    expect(interpret('GRUE DANS LA ZONE EST DE LA PISTE. CRANE LGTD.')).toMatchObject({
      plainText: 'GRUE DANS LA ZONE EST DE LA PISTE. Crane lighted.',
      foreignWordCount: 8,
    });
  });
});

describe('layout', () => {
  it('joins lines that were wrapped', () => {
    expect(toPlainText('MEN AND EQUIPMENT ARE WORKING BESIDE THE NORTHERN PERIMETER\nROAD')).not.toContain(
      '\n',
    );
  });

  it('keeps list items on their own lines', () => {
    expect(toPlainText('FLW TWY CLSD:\n1.TWY A.\n2.TWY B.')).toBe(
      'Following taxiways closed:\n1. Taxiway A.\n2. Taxiway B.',
    );
  });
});

describe('segments', () => {
  it('links terms to the glossary and marks what it does not understand', () => {
    const { segments, unknownTerms, unknownWordCount } = interpret('TWY A QZXV, QZXV');
    expect(segments).toEqual([
      { kind: 'term', text: 'Taxiway', abbreviation: 'TWY' },
      { kind: 'text', text: ' A ' },
      { kind: 'unknown', text: 'QZXV' },
      { kind: 'text', text: ', ' },
      { kind: 'unknown', text: 'QZXV' },
    ]);
    expect({ unknownTerms, unknownWordCount }).toEqual({ unknownTerms: ['QZXV'], unknownWordCount: 2 });
  });

  it('returns nothing for blank text', () => {
    expect(interpret(' \n')).toMatchObject({ segments: [], plainText: '', summary: '', closures: [] });
  });
});

describe('properties', () => {
  const parameters = { seed: 5, numRuns: 500 };
  const vocabulary =
    splitWords(`RWY TWY AD CLSD NOT AVBL U/S EXC BTN AND OF TO FLW DUE STAND FT M MIN N A ALL THE NR
    REF WWW COM IAP FR DE LES OR . , : ( ) - / ' ... @`);
  const number = fc.integer({ min: 0, max: 9_999_999 }).map(String);
  const piece = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...vocabulary) },
    number,
    fc.constantFrom('09L', '27R', 'B3', '1', '0600', '300FT', '481122N', '118.7MHZ', '12MAR26'),
  );
  const body = fc
    .array(fc.tuple(piece, fc.constantFrom(' ', ' ', ' ', '', '\n')), { maxLength: 30, size: 'max' })
    .map((pairs) => pairs.flat().join(''));

  it('accepts arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(body, fc.string({ unit: 'binary' })), (text) => {
        const { segments, plainText, summary } = interpret(text);
        expect(segments.map((segment) => segment.text).join('')).toBe(plainText);
        expect(summary).not.toContain('\n');
      }),
      parameters,
    );
  });

  it('keeps every digit in order', () => {
    // A date-time group is reordered, and a number that starts with its decimal point gains a zero.
    const isRewritten = (text: string) => /\d{10}|(?:^|\s)\.\d/.test(text);
    fc.assert(
      fc.property(body, (text) => {
        fc.pre(!isRewritten(text));
        expect(toPlainText(text).replace(/\D/g, '')).toBe(text.replace(/\D/g, ''));
      }),
      parameters,
    );
  });

  it('keeps every taxiway designator', () => {
    const designator = fc.stringMatching(/^[A-Z]{1,2}[0-9]{0,2}$/).filter((text) => text !== 'IS');
    fc.assert(
      fc.property(designator, (text) => {
        expect(interpret(`TWY ${text} CLSD`)).toMatchObject({
          plainText: `Taxiway ${text} closed`,
          taxiways: [text],
        });
      }),
      parameters,
    );
  });
});
