import { decodeSingleNotam, parseUtc } from '../../../tests/notamFixtures';
import { decodeNotams, describeSurface, getNotamStatus } from '..';

const OPTIONS = { referenceTime: parseUtc('2027-01-01T03:00') };
const SNOWTAM = `SWEF0210 EFHK 12312240
(SNOWTAM 0210
EFHK
12312240 04L 5/3/2 100/75/50 NR/04/06 WET/WET
SNOW/SLUSH 45
12312110 15 6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY

TWY Z POOR.)`;

function describeThirds(text: string): string[][] {
  return decodeSingleNotam(text).runwayConditions.map(({ runway, thirds }) => [
    runway,
    ...thirds.map((third) => `${third.conditionCode ?? '-'} ${describeSurface(third)}`),
  ]);
}

describe('SNOWTAM in the Global Reporting Format', () => {
  test('gives code, coverage, depth and contaminant for each third', () => {
    expect(describeThirds(SNOWTAM)).toEqual([
      ['04L', '5 100% wet', '3 75% wet snow (4 mm)', '2 50% slush (6 mm)'],
      ['15', '6 dry', '6 dry', '6 dry'],
    ]);
  });

  test('expands the position of a snow bank', () => {
    const text = SNOWTAM.replace('TWY Z POOR', 'RWY 15 SNOW BANK R18 FM CL');
    expect(decodeSingleNotam(text).plainText).toContain('snow bank right, 18 m from');
  });

  test('joins the distance of a snow bank that wraps after its decimal point', () => {
    const text = SNOWTAM.replace('TWY Z POOR', 'RWY 15 SNOW BANK R18.\n5 FM CL');
    expect(decodeSingleNotam(text).plainText).toContain('snow bank right, 18.5 m from');
  });

  test('decodes a quoted report in the old format', () => {
    const text = `SWEF0211 EFHK 12312240
(SNOWTAM 0211
EFHK
12312240 15
OLD FORMAT. QUOTE B) 12312240 C) 15 F) DRY SNOW G) 04) UNQUOTE)`;
    expect(decodeSingleNotam(text).plainText).toContain('all thirds dry snow (4 mm)');
  });

  test('is summarized by runway and rated by its worst third', () => {
    expect(decodeSingleNotam(SNOWTAM)).toMatchObject({
      summary: 'Runway 04L: wet, wet snow, slush (5/3/2); runway 15: dry (6/6/6)',
      severity: 'critical',
      locations: ['EFHK'],
    });
  });

  test('keeps the assessed width and the remarks', () => {
    expect(decodeSingleNotam(SNOWTAM).plainText).toMatch(/width of 45 m[\s\S]*Taxiway Z poor/);
  });

  test('is valid for eight hours from its latest observation, across the year boundary', () => {
    expect(decodeSingleNotam(SNOWTAM, OPTIONS)).toMatchObject({
      validFrom: parseUtc('2026-12-31T22:40'),
      validTo: parseUtc('2027-01-01T06:40'),
    });
  });

  test('has status unknown without a reference time', () => {
    expect(getNotamStatus(decodeSingleNotam(SNOWTAM), OPTIONS.referenceTime)).toBe('unknown');
  });

  test('is replaced by a later one for the same aerodrome', () => {
    const later = 'EFHK\n01010150 04L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET';
    const statuses = decodeNotams(`${SNOWTAM}\n${later}`, OPTIONS).map((notam) =>
      getNotamStatus(notam, OPTIONS.referenceTime),
    );

    expect(statuses).toEqual(['expired', 'active']);
  });

  test('keeps the codes of a runway line that is malformed', () => {
    const text =
      'EFHK\n01010150 15 6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY\n01010150 04R 2/2/2 100/100/100 SLOSH';

    expect(decodeSingleNotam(text)).toMatchObject({
      summary: 'Runway 15: dry (6/6/6); runway 04R: see text (2/2/2)',
      severity: 'critical',
    });
  });

  test('leads the summary with a snow closure in the remarks', () => {
    const text = 'EFHK 01010150 15 5/5/5 100/100/100 NR/NR/NR WET/WET/WET\nRMK/ SNOCLO UNTIL 0400.';

    expect(decodeSingleNotam(text)).toMatchObject({
      summary: expect.stringMatching(/^[^.]*(closed|closure)/i) as string,
      severity: 'critical',
    });
  });

  test('does not show an unreported surface as dry', () => {
    expect(decodeSingleNotam('EFHK 01010150 15 NR/NR/NR NR/NR/NR NR/NR/NR NR/NR/NR')).toMatchObject({
      summary: 'Runway 15: surface not reported',
      severity: 'caution',
    });
  });
});

describe('legacy SNOWTAM', () => {
  const text =
    '(SNOWTAM 0031\nA) ESSA B) 01010200 C) 08 F) NIL/47/6 G) XX/12/3 H) 5/2/31\nN) Y Z/7\nT) SANDING)';

  test('gives deposits in layers, and friction instead of a condition code', () => {
    expect(decodeSingleNotam(text).runwayConditions[0]?.thirds).toEqual([
      { estimatedFriction: 'good', contaminants: [{ description: 'clear and dry' }] },
      {
        estimatedFriction: 'medium to poor',
        contaminants: [{ description: 'dry snow over ice', depth: '12 mm' }],
      },
      { estimatedFriction: 'medium (0.31)', contaminants: [{ description: 'slush', depth: '3 mm' }] },
    ]);
  });

  test('decodes the deposit on taxiways', () => {
    expect(decodeSingleNotam(text).plainText).toContain('Taxiways: Y Z – ice (7).');
  });
});

describe('FICON and RSC', () => {
  test('one FICON description applies to all thirds, and the remainder is not the runway', () => {
    const surface = '3 20% ice and 80% dry snow over compacted snow (1/4 in)';

    expect(
      describeThirds(
        'RWY 12 FICON 3/3/3 20 PCT ICE AND 80 PCT 1/4IN DRY SN OVER COMPACTED SN SWEPT 90FT WID REMAINDER 4IN WET SN',
      ),
    ).toEqual([['12', surface, surface, surface]]);
  });

  test('three RSC descriptions are the thirds of each direction', () => {
    expect(
      describeThirds(
        'RSC 09 6/5/3 DRY, 50 PCT WET, 100 PCT 1/2IN WET SNOW.\n\nRSC 27 3/5/6 100 PCT 1/2IN WET SNOW, 50 PCT WET, DRY.',
      ),
    ).toEqual([
      ['09', '6 dry', '5 50% wet', '3 100% wet snow (1/2 in)'],
      ['27', '3 100% wet snow (1/2 in)', '5 50% wet', '6 dry'],
    ]);
  });

  test('an RSC without a heading takes its validity from its text', () => {
    expect(decodeSingleNotam('RSC 09/27 DRY. VALID DEC 31 2000 - JAN 01 0400.', OPTIONS)).toMatchObject({
      validFrom: parseUtc('2026-12-31T20:00'),
      validTo: parseUtc('2027-01-01T04:00'),
    });
  });

  test.each([
    ['RSC 09/27 DRY.', 'Runway 09/27: dry', 'information'],
    [
      'RSC 09/27 DRY. 90FT WIDTH. REMAINING WIDTH WET SNOW.',
      'Runway 09/27: dry. Not cleared to full width',
      'caution',
    ],
    [
      'RSC 09/27 DRY. 90FT WIDTH. REMAINING WIDTH WET SNOW.\nRSC 18/36 WET.',
      'Runway 09/27: dry; runway 18/36: wet. Not cleared to full width on runway 09/27',
      'caution',
    ],
    ['RSC 09/27 DRY. LOOSE ICE ON TWY A.', 'Runway 09/27: dry. Loose ice on taxiway A', 'caution'],
    [
      'RSC 09/27 DRY. ICE ON TWY A. TWY B POOR.',
      'Runway 09/27: dry. Also reported: ice, poor surface conditions',
      'caution',
    ],
    [
      'RSC 09/27 DRY. TWY C, 202701010100, WET SNOW, 3IN.',
      'Runway 09/27: dry. Taxiways or aprons: snow',
      'caution',
    ],
    ['RSC 09/27 WET. ANTI ICE APPLIED.', 'Runway 09/27: wet', 'information'],
    [
      'RSC 09/27 WET. RMK: STANDING WATER AT MIDPOINT.',
      'Runway 09/27: wet. Standing water at midpoint',
      'caution',
    ],
    [
      'RWY 09 FICON 5/5/5 100 PCT WET 2FT BERMS OBS AT 2701010100.',
      'Runway 09: wet (5/5/5). Also reported: 2 ft berms',
      'caution',
    ],
    ['RSC 09/27 DRY. 80FT WIDTH. REMAINING WIDTH DRY.', 'Runway 09/27: dry', 'information'],
    ['RSC 09/27 WET. CRFI 09/27 -2C .24 OBS', 'Runway 09/27: wet. Low friction index (0.24)', 'caution'],
    ['RSC 09 6/6/6 10 PCT FROST.', 'Runway 09: 10% frost (6/6/6)', 'caution'],
    ['RWY 09 FICON 3FT BERMS', 'Runway 09: berms', 'caution'],
    ['RSC 09/27 20 PCT ICE.', 'Runway 09/27: 20% ice', 'caution'],
    ['RSC 09/27 80 PCT ICE.', 'Runway 09/27: 80% ice', 'critical'],
    ['RSC 09/27 DRY. RSC 14/32 SOFT GRAVEL.', 'Runway 09/27: dry; runway 14/32: see text', 'caution'],
  ])('%s', (text, summary, severity) => {
    expect(decodeSingleNotam(text)).toMatchObject({ summary, severity });
  });

  test('a long report is summarised by its worst runway', () => {
    const text = [5, 4, 3, 4, 5]
      .map((code, index) => `RSC 0${index + 1} ${code}/${index + 2}/5 WET SNOW AND SLUSH.`)
      .join(' ');
    expect(decodeSingleNotam(text).summary).toBe(
      'Runway 01: wet snow, slush (5/2/5); other runways in the text',
    );
  });

  test('a taxiway FICON that names a runway has no runway thirds', () => {
    expect(describeThirds('TWY A BTN TWY B AND RWY 09 FICON PATCHY ICE OBS AT 2701010100.')).toEqual([]);
  });
});

describe('remarks of a runway report', () => {
  test.each([
    ['NO FUEL', 'Runway 07/25: dry. No fuel', 'critical'],
    ['PAPI 07 U/S', 'Runway 07/25: dry. PAPI 07 unserviceable', 'caution'],
  ])('%s reaches the summary and the severity', (remark, summary, severity) => {
    expect(decodeSingleNotam(`RSC 07/25 DRY.\nRMK: ${remark}.`)).toMatchObject({ summary, severity });
  });
});
