import { interpretNotamBody } from '../index';

const getPlainText = (text: string) => interpretNotamBody({ text, locations: ['KDTW'] }).plainText;

describe('sentences without a full stop', () => {
  it.each([
    ['DME U/S RMK: EXP DLA', 'DME unserviceable\nRemark: expect delay'],
    ['STAND 4 CLSD EXER CTN', 'Stand 4 closed\nExercise caution'],
    ['MAST HGT: 20M ELEV: 90M', 'Mast height: 20 m\nElevation: 90 m'],
    [
      'TORA TODA ASDA LDA OF THE SHORTENED RUNWAY ARE: LDA\n09 2400 2500',
      'TORA TODA ASDA LDA of the shortened runway are: LDA\n09 2400 2500',
    ],
    ['MON 0800-1600\nIF WET, EXP DLA', 'Monday 08:00-16:00\nIf wet, expect delay'],
    ['RDH 15M\nBELOW ANGLE 2DEG U/S', 'RDH 15 m\nBelow angle 2° unserviceable'],
    ['NOTE 1 DELETED AMD ENR SUP', 'Note 1 deleted\nAmend en-route supplement'],
  ])('breaks the line in %s', (text, expected) => {
    expect(getPlainText(text)).toBe(expected);
  });

  it.each([
    ['the point of a unit inside a range', 'TREES 40 FT. TO 60 FT', 'Trees 40 ft to 60 ft'],
    ['a double asterisk, which is no bullet', '**RNP 0.30', '**RNP 0.30'],
  ])('starts no clause at %s', (_, text, expected) => {
    expect(getPlainText(text)).toBe(expected);
  });

  it('keeps an instruction together with its subject', () => {
    expect(getPlainText('PILOTS TO EXER CTN')).toBe('Pilots to exercise caution');
  });
});

describe('lines that lost their breaks', () => {
  it.each([
    ['GP ON TEST DO NOT USE', 'Do not use'],
    ['WHERE IT SAYS: 100 SHOULD SAY: 110', 'Should say: 110'],
    ['SID SUSPENDED EXPECT VECTORS', 'Expect vectors'],
    ['MAST: -HEIGHT: 20M -COLOUR: RED', '- Colour: red'],
    ['LENGTH: 20M COLOUR: RED', 'Colour: red'],
  ])('starts a line in %s', (text, expectedLine) => {
    expect(getPlainText(text).split('\n')).toContain(expectedLine);
  });
});

describe('marks', () => {
  it.each([
    ['USE CAUTION? BIRDS', 'Use caution; birds'],
    ['READ ?QUOT?NO ENTRY?QUOT?', 'Read "no entry"'],
    ['SIGN ?NO ENTRY? MISSING', 'Sign "no entry" missing'],
    ['SIGN ,,NO ENTRY,, MISSING', 'Sign "no entry" missing'],
    ['APRON WET. )=', 'Apron wet.'],
    ['ICING BELOW 5?C', 'Icing below 5°C'],
    ['CHANGES:-\nNEW FENCE', 'Changes:\nNew fence'],
    ['ZONE ...D... OPEN', 'Zone D open'],
    ['PERMIT 2020-11-\n12', 'Permit 2020-11-12'],
    ['VEHICLE(S) ON GRASS', 'Vehicle(s) on grass'],
  ])('tidies %s', (text, expected) => {
    expect(getPlainText(text)).toBe(expected);
  });
});

describe('parentheses', () => {
  it.each([
    ['APRON CLSD (SNOW REMOVAL', 'Apron closed (snow removal)'],
    ['APRON CLSD)', 'Apron closed'],
    ['PRIOR PERMISSION REQUEST(PPR) BY PHONE', 'Prior permission request (PPR) by phone'],
    ['OCA(H) 720(367)', 'OCA(H) 720(367)'],
  ])('reads %s', (text, expected) => {
    expect(getPlainText(text)).toBe(expected);
  });
});

describe('telegraphic phrases', () => {
  it.each([
    ['RWY 09 REDL U/S', 'Runway 09 edge lights unserviceable'],
    ['TWY J TWY CL LGT U/S', 'Taxiway J centre line lights unserviceable'],
    ['STAND NR.312,313R,313 CLSD', 'Stand number 312, 313R, 313 closed'],
    ['MAST 3NM NW AD', 'Mast 3 NM north-west of the aerodrome'],
    ['DTW NAV VOR U/S', 'DTW – Navigation: VOR unserviceable'],
    ['NY..NJ..ROUTE ZNY.', 'NY, NJ: route notice for ZNY.'],
    [
      'RWY 09 FICON 5/5/5 100 PCT WET DEICED SOLID 2FT BERMS',
      'Runway 09 field condition: 5/5/5, 100% wet, deiced solid, 2 ft berms',
    ],
  ])('reads %s', (text, expected) => {
    expect(getPlainText(text)).toBe(expected);
  });
});
