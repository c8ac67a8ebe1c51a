import { interpretNotamBody } from '../index';

function summarize(text: string, qCode?: string): string {
  return interpretNotamBody({ text, qCode, locations: ['EDDX'] }).summary;
}

const BOUNDARY_POINTS = '401122N0801122W - 401222N0801122W - 401222N0801222W';

describe('omitted coordinates, addresses and citations', () => {
  it.each([
    [
      'the label of one area',
      `GRASS CUTTING WILL TAKE PLACE.\nAREA: ${BOUNDARY_POINTS}`,
      'Grass cutting will take place, in a defined area',
    ],
    [
      'the labels of several areas',
      `GRASS CUTTING WI 2 AREAS BOUNDED BY:\nAREA 1: ${BOUNDARY_POINTS}.\nAREA 2: ${BOUNDARY_POINTS}.`,
      'Grass cutting within 2 areas',
    ],
    ['the label of a position', 'STAND 4 INSTALLED.\nLOCATION: 401122N 0801122W', 'Stand 4 installed'],
    [
      'a web address',
      'REQUESTS VIA WWW.EXAMPLE.COM/SLOT-FORM ARE MANDATORY',
      'Requests via a website are mandatory',
    ],
    [
      'a mail address before a deadline',
      'CREWS SHALL SEND THE FORM TO OPS(AT)EXAMPLE.COM 2 DAYS BEFORE ARR',
      'Crews shall send the form to an email address 2 days before arrival',
    ],
    [
      'the labels of a list of positions',
      'STANDS MOVED:\n- STAND 4 PSN 401122N0801122W\n- STAND 7 PSN 401123N0801124W',
      'Stands moved: stand 4, 7',
    ],
    ['the position of a subject', 'NDB KLO LOCATED AT 401122N0801122W U/S', 'NDB KLO unserviceable'],
    [
      'the end of a boundary',
      `WIP WI ${BOUNDARY_POINTS} TO POINT OF ORIGIN`,
      'Work in progress in a defined area',
    ],
    [
      'the slash before the name of a position',
      'WIP AT 401122N0801122W/OLD HANGAR',
      'Work in progress at a given position, old hangar',
    ],
    ['a position that only locates', 'MOBILE RADAR DEPLOYED AT 401122N0801122W', 'Mobile radar deployed'],
    [
      'a new position',
      'ARP COORD CHANGED TO 401122N0801122W',
      'Aerodrome reference point coordinates changed',
    ],
    [
      'rows that repeat the names of their introduction',
      'COORD OF STANDS 4 AND 7 CHANGED AS FLW:\n- STAND 4 401122N0801122W\n- STAND 7 401123N0801124W',
      'Coordinates of stands 4 and 7 changed (details in the text)',
    ],
    ['a cited title', 'AFIS H24.\nREF AIP AD 2.3 OPERATIONAL HOURS', 'AFIS 24 hours a day'],
    ['a request to amend', 'PAR WITHDRAWN, AMEND AIP ACCORDINGLY', 'PAR withdrawn'],
    ['a remark that nothing else changes', 'PAR WITHDRAWN. OTHER DATA UNCHANGED.', 'PAR withdrawn'],
    ['a replaced NOTAM', 'THIS NOTAM REPLACES B0042/26\nPAR U/S', 'PAR unserviceable'],
    ['a promise to publish', 'PAR WITHDRAWN. AIP WILL BE AMENDED.', 'PAR withdrawn'],
    ['a page number with a full stop', 'PAR U/S.\nREF AIP AD 2. EDDX-4, EDDX AD 2.19.', 'PAR unserviceable'],
  ])('omits %s', (_, text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('long statements', () => {
  it.each([
    [
      'the position of a ban',
      'QFAXX',
      'FLYING AT 401122N0801122W BLW 500FT PROHIBITED',
      'at a given position',
    ],
    [
      'the heading in a citation',
      'QMPXX',
      'REF AIP AD 2.8 USE OF REMOTE STANDS:\nMAX SPAN 20M',
      'Use of remote stands:',
    ],
    [
      'the name after a citation',
      'QNVAS',
      'REF NOTAM B0042/26, BAKOL AND DENUX ARE AVBL',
      'BAKOL and DENUX are',
    ],
    [
      'the supplement that is extended',
      'QFAXX',
      'REF AIP SUP 7/26, FUEL, NEW END OF VALIDITY 30 JUN',
      'AIP supplement 7/26: fuel',
    ],
    [
      'the ban on autoland',
      undefined,
      `AD AP RDO ALTIMETER UNREL. AUTOLAND, ${'HOVER AUTOPILOT MODES, '.repeat(10)}HUD NOT AUTHORIZED EXC FOR APPROVED ACFT`,
      'Radio altimeters unreliable at this airport; autoland and some other operations not authorised (with exceptions)',
    ],
    [
      'an ADS-B outage that is short enough to quote',
      'QCBLS',
      'ADS-B, SURVEILLANCE REBROADCAST (ADS-R)\nSERVICES MAY NOT BE AVBL WI 9NM RADIUS OF 401122N0801122W.',
      'ADS-B, ADS-R may not be available in a defined area',
    ],
    [
      'the dependence of a GPS test on altitude',
      'QGWAU',
      'NAV GPS (INCLUDING WAAS, GBAS, AND ADS-B) MAY NOT BE AVBL WI A 120NM RADIUS CENTERED AT 401122N0801122W FL400-UNL, 90NM RADIUS AT FL250, 70NM RADIUS AT 10000FT, 50NM RADIUS AT 4000FT AGL, 20NM RADIUS AT 50FT AGL',
      'within up to 120 NM of a given position, depending on altitude',
    ],
    [
      'the main clause after a reason',
      'QPMXX',
      'MINIMA CHANGED DUE TO ILS RWY 09 WORKS, TKOF WILL NOT BE POSSIBLE BLW RVR 300M',
      'take-off will not be possible',
    ],
    [
      'the routing and climb gradient of a departure',
      undefined,
      `SID SALEM INTL, SALEM, OR.\nBAKOL TWO DEPARTURE...\nTAKEOFF ALL RWYS: CLIMB ON HEADING 090${', THEN ON TRACK 100'.repeat(9)}.\nRWY 09: 400 FT/NM TO 3000.`,
      'route description and climb gradient changed',
    ],
    [
      'a service that replaces the published one',
      'QCACF',
      'ATS AT BAKOL (401122N 0801122W) PROVIDED ON 118.500 MHZ INSTEAD OF PUBLISHED.\nREF AIP ENR 3.3',
      'provided on 118.500 MHz',
    ],
    [
      'all runways of a hyphenated list',
      'QPDCH',
      `SID RWY04-09-13 MINIMUM CLIMB GRADIENT CHANGED TO 5 PCT${' UP TO 3000FT AND'.repeat(8)} BEYOND`,
      'runways 04, 09 and 13',
    ],
  ])('keeps %s', (_, qCode, text, expected) => {
    expect(summarize(text, qCode)).toContain(expected);
  });
});

describe('facts that a summary keeps', () => {
  it.each([
    ['the plus of a level', 'QPDCH', 'SID BAKOL 2A RWY 09: ALTITUDE AT BAKOL IS FL080+', 'FL080+'],
    [
      'the segment in a route heading',
      'QARXX',
      'ROUTE ZSE SPECIAL OR ROUTE ZK901 BAKOL TO DEMIX MEA 5100FT. REASON: NEW TOWER.',
      'BAKOL to DEMIX',
    ],
    [
      'a route whose requirement is suspended',
      'QARCH',
      'ATS RTE L901 BTN BAKOL AND DEMIX IS AVBL EASTBOUND ONLY.\nPRIOR APPROVAL REQUIREMENT SUSPENDED FOR ATS ROUTE L901 AND ATS ROUTE L902.\nALL DEP TO THE NORTH SHOULD FILE L902 BAKOL.',
      'eastbound only',
    ],
    [
      'the intersection of a taxiway',
      'QLXAS',
      `TWY CL LGT FOR TWY ${'A1 (BTN B AND C), '.repeat(9)}D (INT OF F) U/S`,
      'D (intersection of F)',
    ],
    [
      'a second list with an outage',
      'QNMXX',
      `VOR/DME BKL 113.2 CH79X OPR WITH FLW LIMITATIONS:\n- VOR RANGE UP TO 40 KM,\n- DME RANGE UP TO 20 KM.\nFLW PROC U/S:\n${'- VOR Z RWY 09 AND VOR Y RWY 27\n'.repeat(5)}`,
      'other restrictions',
    ],
  ])('keeps %s', (_, qCode, text, expected) => {
    expect(summarize(text, qCode)).toContain(expected);
  });
});
