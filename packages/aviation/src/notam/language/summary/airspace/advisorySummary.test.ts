import { interpretNotamBody } from '../../index';

describe('advisory summary', () => {
  it.each([
    [
      'DANISH AIR OPERATORS ARE ADVISED NOT TO ENTER FIR SALEM.',
      'Danish operators are advised not to enter FIR Salem',
    ],
    ['DANISH CARRIERS SHOULD USE CAUTION IN SALEM FIR.', 'Danish operators should use caution in Salem FIR'],
    [
      'DANISH CARRIERS AND CAPTAINS ARE REQUESTED TO AVOID SALEM FIR (XXXX) BELOW FL250 DUE TO FIGHTING.',
      'Danish operators are requested to avoid Salem FIR below FL250',
    ],
    [
      'DANISH CARRIERS SHALL AVOID SALEM FIR. FOREIGN AIR CARRIERS ARE ADVISED TO AVOID IT.',
      'Danish operators shall avoid Salem FIR; advice for foreign carriers too',
    ],
    [
      'TURKISH NOTAM A9999/26 ON ATHINAI FIR IS NULL AND VOID.',
      "Statement in the Greek-Turkish airspace dispute: the other state's NOTAM is declared null and void",
    ],
    [
      'TURKIYE ASKED THE GREEK AIS FOR A NOTAM. FIRING AREA: 381100N0251100E 382200N0252200E 383300N0251100E.',
      'Firing activity in a defined area',
    ],
    [
      'TURKIYE ASKED THE GREEK AIS FOR A NOTAM. LATERAL LIMITS: 381100N0251100E 382200N0252200E 383300N0251100E.',
      'Navigation warning in a defined area',
    ],
    [
      'TURKISH NOTAM A9999/26 ON FIRING IN ATHINAI FIR REMAINS VALID.',
      'Notice about firing activity; statement in the Greek-Turkish airspace dispute',
    ],
    [
      'GREEK UAS FLIGHTS OF TURKISH NOTAM A9999/26 WILL TAKE PLACE AT 381100N0251100E.',
      'Unmanned aircraft activity in a defined area',
    ],
    [
      'DANISH OPERATORS ARE PROHIBITED TO ENTER SALEM FIR EXC IN EMERG. THEY ARE ADVISED TO ASSESS THE RISK.',
      'Danish operators are prohibited to enter Salem FIR (with exceptions)',
    ],
    [
      'ACFT OWNED BY RUSSIAN FIRMS ARE BANNED FROM THE AIRSPACE. ACFT OPERATED BY BELARUSIAN FIRMS ARE BANNED TOO.',
      'Airspace ban on Russian and Belarusian aircraft and operators',
    ],
    [
      'ACFT OWNED BY RUSSIAN FIRMS ARE PROHIBITED TO OVERFLY THE STATE EXC IN EMERG.',
      'Airspace ban on Russian aircraft and operators (with exceptions)',
    ],
    [
      'PUBLICATION BY THE RUSSIAN STATE ON UKRAINE FAILS TO COMPLY WITH ICAO RULES.\nQUOTE\nFOR SAFETY ONLY: UXXX\nSTAND 4 CLSD.\nUNQUOTE',
      'Russian notice for UXXX, quoted for safety only: stand 4 closed',
    ],
    [
      'RUSSIAN TEXT ON UKRAINE.\nQUOTE\nFOR SAFETY ONLY: UXXX\nDANGER AREA ACT: 381100N0251100E-382200N0252200E\nUNQUOTE',
      'Russian notice for UXXX, quoted for safety only: danger area activated',
    ],
    [
      'AS RESPONSE TO THE MINISTRY OF TRANSPORT OF DENMARK, RUSSIA HEREBY BANS ACFT OF GREENLAND.',
      'Russian airspace closed to operators from a state or territory that bans Russian aircraft',
    ],
    [
      'AS RESPONSE TO THE AUTHORITIES OF MALTA, RUSSIA BANS THEIR ACFT.',
      'Russian airspace closed to operators from Malta',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(interpretNotamBody({ text, qCode: 'QAFXX', locations: ['EDDX'] }).summary).toBe(expected);
  });
});
