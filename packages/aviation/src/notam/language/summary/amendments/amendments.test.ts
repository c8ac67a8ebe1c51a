import { interpretNotamBody } from '../../index';

const getSummary = (text: string, qCode?: string) =>
  interpretNotamBody({ text, qCode, locations: ['EDDX'] }).summary;

describe('procedure summary', () => {
  it.each([
    [
      'a short notice whole',
      'QPIAU',
      'RNP Z RWY 09 (LPV ONLY) SUSPENDED DUE TO CRANE. REF AIP AD 2.24',
      'RNP Z runway 09 (LPV only) suspended',
    ],
    [
      'the procedure of the cited chart',
      'QPIAU',
      'LPV MINIMA SUSPENDED. REF AD 2 EDDX 4-1 RNP RWY 09',
      'RNP approach runway 09: LPV minima suspended',
    ],
    [
      'a table of minima',
      'QPOCH',
      'OCA INCREASED AS FLW\nVOR RWY 09\nCAT A 500(400)\nCAT B 520(420)',
      'VOR approach runway 09: minima raised',
    ],
    [
      'each approach of a list',
      'QPIAU',
      'FLW PROC NOT AVBL:\n- ILS Z RWY 09\n- NDB RWY 09',
      'ILS Z and NDB approaches runway 09 not available',
    ],
    [
      'no procedure that stays available',
      'QPIAU',
      'FLW PROC NOT AVBL:\n- ILS Z RWY 09\nRMK: RNP RWY 09 AVBL',
      'ILS Z approach runway 09 not available',
    ],
    [
      'a partial outage',
      'QPIAU',
      'FLW PROC NOT AVBL AT NGT:\n- ILS Z RWY 09',
      'ILS Z approach runway 09: use restricted',
    ],
    [
      'an exception',
      'QPIAU',
      'FLW PROC SUSPENDED EXC FOR HEL:\n- ILS Z RWY 09',
      'ILS Z approach runway 09 suspended (with exceptions)',
    ],
    [
      'the kind when names are abridged',
      'QPDAU',
      'FLW SID RWY 09 SUSPENDED: BAKOL 1A, 1B',
      'Some SIDs for runway 09 suspended',
    ],
    [
      'an outage that follows its reason',
      'QPAAU',
      'DUE TO VOR FAILURE THE FLW STAR NOT AVBL: BAKOL 1A',
      'STAR BAKOL 1A not available',
    ],
    [
      'the condition of an outage',
      'QPDAU',
      'FLW SID RWY 09 SUSPENDED WHEN R1 ACT: BAKOL 1A, 1B',
      'Some SIDs for runway 09 suspended at certain times',
    ],
  ])('gives %s', (_, qCode, text, expected) => {
    expect(getSummary(text, qCode)).toBe(expected);
  });
});

describe('FAA procedure summary', () => {
  it.each([
    ['VOR RWY 7, AMDT 2...\nS-7 MDA 900/HAT 400.\nCIRCLING MDA 950/HAA 450.', 'VOR runway 7: minima changed'],
    ['VOR RWY 7, AMDT 2...\nCHANGE NOTE TO READ: CIRCLING NA AT NIGHT.', 'VOR runway 7: notes changed'],
    [
      'VOR RWY 7, AMDT 2...\nS-7 MDA 900/HAT 400.\nPROCEDURE NA AT NIGHT.',
      'VOR runway 7: not authorised at night; minima changed',
    ],
    [
      'BAKOL TWO DEPARTURE...\nRED HILL TRANSITION NA EXCEPT FOR ACFT EQUIPPED WITH SUITABLE RNAV SYSTEM WITH GPS, ABC VOR OUT OF SERVICE.',
      'BAKOL TWO departure: RED HILL transition not authorised except with suitable RNAV and GPS',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(getSummary(`IAP GREEN FLD, SALEM, OR.\n${text}`)).toBe(expected);
  });
});

describe('route summary', () => {
  it.each([
    [
      'OR..ROUTE ZSE.\nV9 GREEN HILL (GHL) VORTAC, OR R-090 TO BAKOL INT, OR MEA 5000.',
      'Airway V9 from GHL to BAKOL: MEA 5000',
    ],
    ['ROUTE ZSE.\nV9 BAKOL, OR TO DENUX, OR NA BELOW 9000.', 'Airway V9: partly not authorised'],
    [
      'FLW ATS RTE SEGMENTS CLSD:\nA1 BAKOL-DENUX FL100-FL200\nB2 DENUX-ELPIR FL100-FL300\nALTN RTE: C3 AND G4',
      'Segments of ATS routes A1 and B2 closed at certain levels',
    ],
    ['FLW CHANGES TO ATS RTE M1: AVBL H24', 'Changes to ATS route M1'],
  ])('summarizes %s', (text, expected) => {
    expect(getSummary(text, 'QARXX')).toBe(expected);
  });
});

describe('trigger summary', () => {
  it.each([
    [
      'TRIGGER NOTAM - AIP SUP 4/26 WEF 11 MAY 2026 UNTIL FURTHER NOTICE.\nNEW HOLDING BAYS.\nTHIS AIP SUP IS AVBL AT WWW.AIS.EXAMPLE',
      'Trigger NOTAM - AIP supplement 4/26: new holding bays',
    ],
    [
      'TRIGGER NOTAM - PERM AIRAC AIP AMDT 4/26 WEF 11 MAY 2026\nAD 2.10 OBST UPDATED\nAD 2.19 NDB WITHDRAWN',
      'Trigger NOTAM - AIP amendment 4/26: changes include navigation aids and obstacles',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(getSummary(text, 'QFATT')).toBe(expected);
  });
});

describe('correction summary', () => {
  it.each([
    [
      'REF AIP SUP 7/26 ITEM 3 (CHANGE TO READ)\nNO LONGER IN FORCE',
      'Part of AIP supplement 7/26 no longer in force',
    ],
    ['AMEND PUBLICATIONS: RWY 09 TODA TO READ: 3000', 'Runway 09 TODA to read: 3000'],
    [
      'REF AIP AD 2.13\nCOLUMN 2, TORA:\nREAD 2000 INSTEAD OF 2100',
      'Correction to the published data: declared distances',
    ],
    [
      'REF AIP SUP 7/26\nITEM 3, END OF VALIDITY TO READ 11 MAY',
      'Correction to AIP supplement 7/26: validity period',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(getSummary(text, 'QFAXX')).toBe(expected);
  });
});
