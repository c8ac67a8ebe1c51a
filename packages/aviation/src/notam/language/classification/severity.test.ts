import { interpretNotamBody } from '../index';

describe('severity', () => {
  it.each([
    ['NAV VOR NOT MNT', undefined, 'caution'],
    ['LOW PASSES NOT ALLOWED', 'QFAXX', 'caution'],
    ['AD CAN NOT BE USED AS ALTN', 'QFAXX', 'caution'],
    ['TWY K DIRECTION SIGN MISSING', undefined, 'caution'],
    ['TWY K FICON 2FT SNOWBANKS', undefined, 'caution'],
    ['AIRSPACE PJE WI 2NM OF ABC', undefined, 'caution'],
    ['AIRSPACE UAS WI 1NM OF ABC SFC-300FT AGL', undefined, 'caution'],
    ['NO ARRIVALS BEFORE 0600', 'QFAXX', 'caution'],
    ['PAPI RWY 07 AVBL', 'QLPXX', 'information'],
    ['NEW STAND 9 INSTALLED', 'QMPCS', 'information'],
    ['NEW STAND 9 INSTALLED FOR CODE B ONLY', 'QMPCS', 'caution'],
    ['ARP ELEV READ 90FT INSTEAD OF 80FT', 'QFAXX', 'information'],
    ['TRIGGER NOTAM - AIP AMDT 1/26', 'QFATT', 'information'],
    ['RWY 07/25 DOWNGRADED TO TWY', 'QMRXX', 'critical'],
    ['CRANE 90FT AGL. CIRCLING NOT AUTHORIZED', 'QOBCE', 'caution'],
    ['DME ASSOCIATED WITH ILS RWY 07 U/S', 'QIDAS', 'caution'],
    ['LOC RWY 07 UNUSABLE BEYOND 25 DEG', 'QILAS', 'caution'],
    ['RFFS UPGRADED TO CAT 9', 'QFFCG', 'caution'],
    ['RFFS DOWNGRADED TO CAT 4', 'QFAXX', 'critical'],
    ['JET FUEL NOT AVBL', 'QXXXX', 'critical'],
    ['LES FEUX DE LA PISTE SONT HORS SERVICE', 'QLEXX', 'caution'],
    ['REF SUP 4/26. RESTRICTIONS NO LONGER IN FORCE.', 'QFALT', 'information'],
    ['RWY 07 TODA 2500M', 'QMDCH', 'caution'],
    ['RWY 07 LDA 2000M', 'QMDCH', 'critical'],
    ['RWY 07/25 SWEPT ON REQUEST', 'QMRLC', 'caution'],
    ['TWY K CLSD. THR RWY 07 DISPLACED 200M', 'QMTCM', 'critical'],
  ])('rates %s', (text, qCode, expected) => {
    expect(interpretNotamBody({ text, qCode, locations: ['EDDX'] }).severity).toBe(expected);
  });
});
