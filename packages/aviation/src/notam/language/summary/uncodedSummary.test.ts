import { interpretNotamBody } from '../index';

function getSummary(text: string): string {
  return interpretNotamBody({ text, qCode: undefined, locations: ['EDDX'] }).summary;
}

describe('summary without a Q code', () => {
  it.each([
    [
      'a cited page as the subject',
      'REF AIP PAGE 4-7 COMPLETELY WITHDRAWN. RWY 09 DEP ON OTHER CHART.',
      'page 4-7 completely withdrawn',
    ],
    ['a height in the unit of its altitude', 'CIRCUIT ALT 1500FT (900FT).', '1500 ft (900 ft)'],
    [
      'the predicate after a list',
      `THE RULES FOR NIGHT FLIGHTS OF VISITING HELICOPTERS IN THE FOLLOWING CHAPTERS:\n${'CHAPTER 4 GENERAL RULES FOR NIGHT FLIGHTS,\n'.repeat(5)}ARE NOT YET IN EFFECT.`,
      'are not yet in effect',
    ],
    [
      'an MEA gap',
      'ROUTE ZDC. V9 BAKOL, VA TO DENUX, VA MEA GAP AT COP.',
      'from BAKOL to DENUX: gap in navigation signal coverage',
    ],
    [
      'a forbidden procedure after a change',
      `RNP RWY 09 LNAV MINIMA RAISED BY 40FT.\n${'CIRCLING MINIMA RAISED BY 60FT FOR ALL ACFT.\n'.repeat(5)}LPV PROC FORBIDDEN.`,
      '; other restrictions',
    ],
    [
      'the routes of a long closure',
      `ATS RTE SEGMENTS CLSD:\n${'L71 BAKOL-DENUX FL065-FL120,\n'.repeat(7)}M82 DENUX-SALEM FL065-FL120.`,
      'Segments of ATS routes L71 and M82 closed at certain levels',
    ],
    [
      'the subject of a trigger before its address',
      'TRIGGER NOTAM - AIP SUP 7/26 WEF 11 MAY 2026\nNEW STANDS ON APN 4\nSUP AVBL AT WWW.EXAMPLE.COM',
      'AIP supplement 7/26: new stands on apron 4',
    ],
    ['the identifier of a named aid', 'SALEM /SLM/ NAV VOR U/S', '(SLM) VOR unserviceable'],
    [
      'a schedule of outages',
      `RADAR HR OF SER:\n${[11, 12, 13, 14, 15, 16, 17, 18, 19].map((day) => `JUN ${day} NOT AVBL`).join('\n')}`,
      'not available on certain days',
    ],
    ['a French obstacle', 'GRUE ERIGEE PRES DE LA GARE\nHAUTEUR : 120FT', 'Obstacle: crane, height 120 ft'],
    ['a Polish area', 'STREFA NIEBEZPIECZNA EPD99 - ACT.', 'Danger area EPD99 activated'],
  ])('keeps %s', (_, text, expected) => {
    expect(getSummary(text)).toContain(expected);
  });
});
