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
      'OCA INCREASED AS FLW\nVOR RWY 09\nCAT A 500(400) RVR 1500M\nCAT B 510(410) RVR 1500M\nCAT C 520(420) RVR 1500M\nCAT D 530(430) RVR 1500M',
      'VOR approach runway 09: minima raised',
    ],
    [
      'a short list with its condition',
      'QPIAU',
      'FLW PROC NOT AVBL AT NGT:\n- ILS Z RWY 09\n- NDB RWY 09',
      'Procedures not available at night: ILS Z runway 09; NDB runway 09',
    ],
    [
      'the heading of a long list',
      'QPDAU',
      'THE FLW SIDS ARE SUSPENDED AT NGT:\n- BAKOL 1A, BAKOL 2B, BAKOL 3C AND BAKOL 4D RWY 09\n- DENUX 1A, DENUX 2B, DENUX 3C AND DENUX 4D RWY 09\n- ELPIR 1A, ELPIR 2B, ELPIR 3C AND ELPIR 4D RWY 09\n- GOMAX 1A, GOMAX 2B, GOMAX 3C AND GOMAX 4D RWY 09\n- IBRUS 1A, IBRUS 2B, IBRUS 3C AND IBRUS 4D RWY 09',
      'Certain SIDs are suspended at night (runway 09)',
    ],
    [
      'the part of a procedure that is lost',
      'QPIAU',
      'VOR RWY 09 (AD-2-EDDX-4) APCH FROM IAF BAKOL NOT AVBL',
      'VOR runway 09 approach from IAF BAKOL not available',
    ],
    [
      'the opening of a long notice',
      'QPDCH',
      'SID BAKOL 1A: RNAV EQPT REQUIRED. HLDG UNCHANGED.\n- BAKOL 1A, BAKOL 2B, BAKOL 3C AND BAKOL 4D RWY 09\n- DENUX 1A, DENUX 2B, DENUX 3C AND DENUX 4D RWY 09\n- ELPIR 1A, ELPIR 2B, ELPIR 3C AND ELPIR 4D RWY 09\n- GOMAX 1A, GOMAX 2B, GOMAX 3C AND GOMAX 4D RWY 09\n- IBRUS 1A, IBRUS 2B, IBRUS 3C AND IBRUS 4D RWY 09',
      'SID BAKOL 1A: RNAV equipment required (more in the text)',
    ],
    [
      'no part that is only mentioned',
      'QPICH',
      'RNP RWY 09 CHG: BAKOL 501234N 0081234E. MINIMA UNCHANGED AT 500FT',
      'RNP approach runway 09: coordinates changed',
    ],
    [
      'every procedure of a bare outage',
      'QPDAU',
      'SID BAKOL1A\nSID DENUX2A NOT AVBL',
      'SIDs BAKOL1A and DENUX2A not available',
    ],
    [
      'the procedures within citations',
      'QPICH',
      'REF AIP EDDX\nEDDX AD 2-4 VOR/DME Y RWY 09\nEDDX AD 2-5 VOR RWY 09\nEDDX AD 2-6 RNP RWY 09\nVIS TO READ 3 KM',
      'VOR/DME Y, VOR and RNP approaches runway 09: visibility to read 3 km',
    ],
    [
      'no gradient that labels a row of minima',
      'QPOCH',
      'LOC RWY 09\nOCA(H) CHANGED:\nCLIMB GRADIENT 2.5 PCT 1400(900)\nCLIMB GRADIENT 3.0 PCT 1300(800)\nCLIMB GRADIENT 4.0 PCT 1200(700)\nCLIMB GRADIENT 5.0 PCT 1100(600)',
      'LOC approach runway 09: minima changed',
    ],
    [
      'circling minima as such',
      'QPOCH',
      'VOR RWY 09 CIRCLING OCA RAISED:\nCAT A 500(400) VIS 1500M, CAT B 510(410) VIS 1600M, CAT C 620(520) VIS 2400M, CAT D 730(630) VIS 3600M',
      'VOR approach runway 09: circling minima raised',
    ],
    [
      'old and new text',
      'QPICH',
      'VOR RWY 09 WHERE IT SAYS: R-110 IT MUST SAY: R-112',
      'VOR runway 09: "R-110" changed to R-112',
    ],
    [
      'only the kind of procedure when a line names another',
      'QPOCH',
      'OCA RAISED AS FLW:\nLOC RWY 09: CAT A 500(400), CAT B 510(410), CAT C 520(420), CAT D 530(430)\nLNAV RWY 09: CAT A 600(500), CAT B 610(510), CAT C 620(520), CAT D 630(530)',
      'Certain approach procedures for runway 09: minima raised',
    ],
    [
      'a suffix when the parts do not cover the notice',
      'QPOCH',
      'VOR RWY 09 OCA RAISED:\nCAT A 500(400), CAT B 510(410), CAT C 520(420), CAT D 530(430).\nDME REQUIRED FOR THE WHOLE PROCEDURE, AND RADAR FOR THE ENTRY.',
      'VOR approach runway 09: minima raised (more in the text)',
    ],
    [
      'no height of the crane that causes a change',
      'QPOCH',
      'RNP RWY 09 OCA RAISED TO 500FT.\nDUE TO CRANE, ELEV 300FT',
      'RNP runway 09 OCA raised to 500 ft',
    ],
    [
      'the line of minima and the cited approach',
      'QPOCH',
      'OCA RAISED RWY 09 LPV\nCAT A 500(400) RVR 1500M\nCAT B 510(410) RVR 1500M\nCAT C 520(420) RVR 1500M\nCAT D 530(430) RVR 1500M\nREF AIP AD 2 EDDX IAC RNP RWY 09',
      'RNP approach runway 09: LPV minima raised',
    ],
    [
      'a procedure that is cited between two changes',
      'QPOCH',
      'MINIMA CHANGED:\n1. REF AD 2 EDDX IAC RWY09 VOR\n- CAT A: READ MDA 600(500) INSTEAD OF 500(400)\n2. REF AD 2 EDDX IAC RWY27 VOR\n- CAT A: READ MDA 700(600) INSTEAD OF 650(550)\n- CAT B: READ MDA 710(610) INSTEAD OF 660(560)',
      'VOR approach runways 09 and 27: minima changed',
    ],
    [
      'no superseded text of a long replacement',
      'QPICH',
      'VOR RWY 09 NOTE 4 PUBLISHED AS PILOTS SHALL REPORT ESTABLISHED ON THE FINAL TRACK TO TWR ON 118.100MHZ.\nSHOULD READ PILOTS SHALL REPORT ESTABLISHED ON THE FINAL TRACK TO TWR ON 118.105MHZ.',
      'VOR runway 09 note 4 amended',
    ],
    [
      'no date of a chart',
      'QPIAU',
      'CHART VOR RWY 09 DATE 11 MAY 21 IS SUSPENDED',
      'Chart VOR runway 09 is suspended',
    ],
  ])('gives %s', (_, qCode, text, expected) => {
    expect(getSummary(text, qCode)).toBe(expected);
  });
});

describe('route summary', () => {
  it.each([
    [
      'OR..ROUTE ZSE.\nV9 GREEN HILL (GHL) VORTAC, OR R-090 TO BAKOL INT, OR MEA 5000.',
      'Airway V9 from GHL to BAKOL: MEA 5000',
    ],
    [
      'ROUTE ZSE.\nV9 BAKOL, OR TO DENUX, OR NA BELOW 9000.',
      'Airway V9 BAKOL to DENUX not authorised below 9000',
    ],
    [
      'FLW ATS RTE SEGMENTS CLSD:\nA1 BAKOL-DENUX FL100-FL200\nB2 DENUX-ELPIR FL100-FL300\nALTN RTE: C3 AND G4 FOR TFC FM THE NORTH, C5 AND G6 FOR TFC FM THE SOUTH',
      'Segments of ATS routes A1 and B2 closed at certain levels',
    ],
    [
      'AWY A1 BTN BAKOL AND DENUX CLSD.\nALTN RTE FOR WESTBOUND TFC: BAKOL DCT ELPIR DCT GOMAX DCT DENUX, MNM FL 200.\nALTN RTE FOR EASTBOUND TFC: DENUX DCT IBRUS DCT BAKOL.',
      'Segments of ATS route A1 closed',
    ],
    ['ROUTE ZSE.\nV9 BAKOL, OR TO DENUX, OR MOCA NA.', 'Airway V9 from BAKOL to DENUX: MOCA not authorised'],
    ['ATS RTE A1 SEGMENT CRP BAKOL - CRP DENUX CLSD', 'ATS route A1 segment BAKOL - DENUX closed'],
    ['FLW CHANGES TO ATS RTE M1: AVBL H24', 'Changes to ATS route M1: available 24 hours a day'],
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
      'Trigger NOTAM - AIP amendment 4/26: obstacle updated; NDB withdrawn',
    ],
    [
      'TRIGGER NOTAM - PERM AIRAC AIP AMDT 4/26 WEF 11 MAY 2026\nAD 2.6, AD 2.13 AND AD 2.19 UPDATED',
      'Trigger NOTAM - AIP amendment 4/26: changes to fire service, declared distances, navigation aids and other data',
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
    [
      'REF AIP SUP 7/26 ITEM TWY:2 (CHANGE TO READ)\nSTOP BAR K1 U/S\nEND OF VALIDITY\nCHANGE TO READ\nJUN 2026',
      'Dates changed in AIP supplement 7/26 for "stop bar K1 unserviceable"',
    ],
    ['AMEND PUBLICATIONS: RWY 09 TODA TO READ: 3000', 'Runway 09 TODA to read: 3000'],
    [
      'REF AIP AD 2.13\nCOLUMN 2, TORA:\nREAD 2000 INSTEAD OF 2100',
      'AIP section amended: declared distances',
    ],
    [
      'FDC CHART CORRECT U.S. GOVERNMENT IFR ENROUTE LOW ALTITUDE CHART L-2, PANEL A...\nDELETE FIX BAKOL ON V9.',
      'Correction to US IFR chart L-2: delete fix BAKOL on V9',
    ],
    [
      'CIRCUIT TRAINING\nSHOULD BE: CIRCUITS ARE PERMITTED ON WORKING DAYS ONLY.\nINSTEAD OF: CIRCUITS ARE PERMITTED EVERY DAY FOR ACFT THAT ARE BASED AT THE AD AND HAVE A NOISE CERTIFICATE.',
      'Correction: circuit training should be: circuits are permitted on working days only',
    ],
    ['STAND 4 COORD TO READ 501234N 0081234E', 'Stand 4 coordinates amended'],
    ['AMD AIP AD 2.12 AS FLW:\nRWY 09 WID TO READ 45M', 'Runway 09 width to read 45 m'],
    [
      'REF AIP SUP 7/26\nITEM 3, END OF VALIDITY TO READ 11 MAY',
      'AIP supplement 7/26 corrected: end of validity to read 11 May',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(getSummary(text, 'QFAXX')).toBe(expected);
  });
});
