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
  ])('expands %s', expectPlainText);

  it.each([
    ['TWY CS: 23M', 'Taxiway CS: 23 m'],
    ['TWY MIL-4 CLSD', 'Taxiway MIL-4 closed'],
    ['SEV WINDS', 'Severe winds'],
    ['REMOVE: AS', 'Remove: AS'],
  ])('keeps the other sense in %s', expectPlainText);
});
