import { interpretNotamBody } from '../../index';

describe('FAA procedure summary', () => {
  it.each([
    ['VOR RWY 7, AMDT 2...\nS-7 MDA 900/HAT 400.\nCIRCLING MDA 950/HAA 450.', 'VOR runway 7: minima changed'],
    [
      'VOR RWY 7, AMDT 2...\nCHANGE NOTE TO READ: CIRCLING NA AT NIGHT.',
      'VOR runway 7: change note to read: circling not authorised at night',
    ],
    [
      'VOR RWY 7, AMDT 2...\nS-7 MDA 900/HAT 400.\nPROCEDURE NA AT NIGHT.',
      'VOR runway 7: not authorised at night; minima changed',
    ],
    [
      'BAKOL TWO DEPARTURE...\nRED HILL TRANSITION NA EXCEPT FOR ACFT EQUIPPED WITH SUITABLE RNAV SYSTEM WITH GPS, ABC VOR OUT OF SERVICE.',
      'BAKOL TWO departure: RED HILL transition not authorised except with suitable RNAV and GPS',
    ],
    [
      'BAKOL TWO DEPARTURE...\nRWY 7, STANDARD WITH A CLIMB OF 300FT PER NM, CRANE 900FT FROM DER.',
      'BAKOL TWO departure: obstacle notes and takeoff minimums changed',
    ],
    [
      'BAKOL TWO DEPARTURE...\nJET AIRCRAFT FILED OVER DENUX...\nPROCEDURE NA.',
      'BAKOL TWO departure, jet aircraft filed over DENUX: not authorised',
    ],
    ['VOR RWY 7, AMDT 2...\nVOR RWY 25, ORIG...\nPROCEDURE NA.', 'VOR runways 7 and 25: not authorised'],
    [
      'RNAV (GPS) RWY 7, ORIG...\nLPV DA NA; LNAV MDA 900/HAT 400.',
      'RNAV (GPS) runway 7: LPV not authorised; minima changed',
    ],
    [
      'LOC RWY 7, AMDT 2...\nS-7 MDA 900/HAT 400. ALTERNATE MINIMUMS: STANDARD EXCEPT CAT C 900-3. NA WHEN TOWER CLOSED.',
      'LOC runway 7: minima and alternate minimums changed',
    ],
    [
      'RNAV (GPS) RWY 7, ORIG...\nLP MINIMUMS NOT AVAILABLE. LNAV MDA 900/HAT 400.',
      'RNAV (GPS) runway 7: LP minimums not available; minima changed',
    ],
    [
      'VOR RWY 7, AMDT 2...\nPROCEDURE NA. DAILY 0900-1500L.',
      'VOR runway 7: not authorised (at certain times)',
    ],
    [
      'VOR RWY 7, AMDT 2...\nDELETE NOTE CIRCLING NA AT NIGHT.',
      'VOR runway 7: delete note "circling not authorised at night"',
    ],
    [
      'BAKOL TWO ARRIVAL...\nREMOVE NOTE: EXPECT RWY 7. REDUCE SPEED AT DENUX.',
      'BAKOL TWO arrival: notes changed',
    ],
    [
      'VOR RWY 7, AMDT 2...\nMISSED APPROACH: CLIMB TO 4000 AND HOLD. (DME REQUIRED), ABC NDB OUT OF SERVICE.',
      'VOR runway 7: missed approach: climb to 4000 and hold (DME required)',
    ],
    [
      'VOR RWY 7, AMDT 2...\nS-7 MDA 900/HAT 400. CHART NOTE: RADAR REQUIRED.',
      'VOR runway 7: radar required; minima changed',
    ],
    ['BAKOL TWO DEPARTURE...\nRWY 7, 400-2 OR NA.', 'BAKOL TWO departure: takeoff minimums changed'],
    [
      'ILS RWY 7 (SA CAT I), AMDT 2...\nILS RWY 25 (SA CAT I - II), AMDT 2...\nILS RWY 16 (CAT II), AMDT 1...\nILS RWY 34 (CAT II - III), AMDT 1...\nPROCEDURE NA.',
      '4 special authorisation and CAT II/III ILS approaches to runways 7, 25, 16 and 34: not authorised',
    ],
  ])('summarizes %s', (text, expected) => {
    const body = { text: `IAP GREEN FLD, SALEM, OR.\n${text}`, qCode: undefined, locations: ['EDDX'] };
    expect(interpretNotamBody(body).summary).toBe(expected);
  });
});
