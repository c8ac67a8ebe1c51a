import { interpretNotamBody } from '../index';

function expectPlainText(text: string, expected: string): void {
  expect(interpretNotamBody({ text, locations: ['EDDX'] }).plainText).toBe(expected);
}

describe('contractions that their context decides', () => {
  it.each([
    ['RWY 12 SFL U/S', 'Runway 12 sequenced flashing lights unserviceable'],
    ['SFL RWY 12 U/S', 'Sequenced flashing lights runway 12 unserviceable'],
    ['CGL RWY 12 U/S', 'Circling guidance lights runway 12 unserviceable'],
    ['TAR OUT OF SERVICE', 'Terminal area radar out of service'],
    ['MAIN CH U/S', 'Main channel unserviceable'],
    ['NEW CS: TANGO RADIO', 'New call sign: Tango radio'],
    ['PPR EXC SAN FLT', 'Prior permission required except air ambulance flights'],
    ['BALLOON IN ASC OR IN DES', 'Balloon in ascent or in descent'],
    ['PAPI MEHT 50FT', 'PAPI minimum eye height over threshold 50 ft'],
    ['EDGE LGT US', 'Edge lights unserviceable'],
    ['SEV CRANES ERECTED', 'Several cranes erected'],
    ['OBS: NIL', 'Remark: nil'],
    ['APCH LGT BCN U/S', 'Approach light beacon unserviceable'],
    ['APN FRICTION\nPOOR:SPOT 2\nNR:TWY K', 'Apron friction\nPoor: spot 2\nNot reported: taxiway K'],
    ['MAST LGTD F R', 'Mast lighted fixed red'],
    ['PAPI GPA 3.2DEG', 'PAPI glide path angle 3.2°'],
    ['MAST 90M EAST OF HRP', 'Mast 90 m east of heliport reference point'],
    ['NDB C/S QJ U/S', 'NDB call sign QJ unserviceable'],
    ['DME NOT CLBR', 'DME not calibrated'],
    ['CLSD TO ALL TYP', 'Closed to all aircraft types'],
    ['THR ID LGT U/S', 'Threshold identification lights unserviceable'],
    ['FUEL PPR ONLY', 'Fuel with prior permission only'],
    ['NEW MNM LPV', 'New minima LPV'],
    ['DEP VFR TFC TO CALL', 'Departing VFR traffic to call'],
    ['FILE A DEP FLIGHT PLAN', 'File a departure flight plan'],
  ])('expands %s', expectPlainText);

  it.each([
    ['TWY CS: 23M', 'Taxiway CS: 23 m'],
    ['TWY MIL-4 CLSD', 'Taxiway MIL-4 closed'],
    ['AWY N7 (MIL-ABKOL) CLSD', 'Airway N7 (MIL-ABKOL) closed'],
    ['NO FUEL AT PERM (USPP)', 'No fuel at Perm (USPP)'],
    ['SEND CDA AFTER CLD', 'Send CDA after CLD'],
    ['SEV WINDS', 'Severe winds'],
    ['REMOVE: AS', 'Remove: AS'],
    ['SEE FLIP AP 3', 'See FLIP AP 3'],
    ['AFFECTS SAR 77', 'Affects SAR 77'],
    ['SEE FLIP C/S', 'See FLIP C/S'],
  ])('keeps the other sense in %s', expectPlainText);
});
