import { interpretNotamBody } from '../index';

function expectPlainText(text: string, expected: string): void {
  expect(interpretNotamBody({ text, locations: ['EDDX'] }).plainText).toBe(expected);
}

describe('terms', () => {
  it.each([
    ['RWY 07 RAI LGT U/S', 'Runway 07 runway alignment indicator lights unserviceable'],
    ['REPORT OVER CRP BAKOL', 'Report over compulsory reporting point BAKOL'],
    ['CRP VORTAC U/S', 'CRP VORTAC unserviceable'],
    ['REMOTE TRANS/REC 121.1 U/S', 'Remote transmitter/receiver 121.1 unserviceable'],
    ['BIRDS IVO HLP', 'Birds in the vicinity of heliport'],
    ['THRESHOLD LIGHTS (RTIL) U/S', 'Threshold lights (RTIL) unserviceable'],
    ['APT ELEV 30', 'Airport elevation 30'],
    ['SEE ICAO DOC 9999', 'See ICAO Doc 9999'],
    ['SARS TEST REQUIRED', 'SARS test required'],
  ])('reads %s', expectPlainText);
});

describe('misspellings', () => {
  it.each([
    ['LOW VISIBLITY', 'Low visibility'],
    ['NEW PROCEDRUE', 'New procedure'],
    ['THRESHHOLD MOVED', 'Threshold moved'],
  ])('corrects %s', expectPlainText);

  it.each(['NORTHEST', 'AERODROMO', 'EXSITING'])('does not guess at %s', (text) =>
    expectPlainText(text, text),
  );
});

describe('coordinates', () => {
  it.each([
    ['AT 48 11 22.5 S 171 33 44.1 E', 'At 48°11′22.5″S 171°33′44.1″E'],
    ['AT S18 11 22 E171 33 44 30 MEN', 'At 18°11′22″S 171°33′44″E 30 men'],
    ['AT 48112\n2N0113344E', 'At 48°11′22″N 011°33′44″E'],
    ['AT 481122.5N 113344.5E', 'At 48°11′22.5″N 11°33′44.5″E'],
    ['AT N4811.2 E01133.4', 'At 48°11.2′N 011°33.4′E'],
    ['ROW 12 4811N 01133E', 'Row 12 48°11′N 011°33′E'],
    ['AT 48 71 22N 011 33 44E', 'At 48 71 22N 011 33 44E'],
    ['2NM RADIUS OF XYZ230024.5', '2 NM radius of XYZ radial 230/24.5 NM'],
  ])('reads %s', expectPlainText);
});

describe('times', () => {
  it.each([
    ['TOWER: 2200-0600', 'Tower: 22:00-06:00'],
    ['EDD12A 1000-1800 FL100', 'EDD12A 10:00-18:00 FL100'],
    ['MON 0800-1200 (0700-1100)', 'Monday 08:00-12:00 (07:00-11:00)'],
    ['OPEN FM 0500Z TO 1200Z', 'Open from 05:00Z to 12:00Z'],
    ['OPEN 1000-1500L', 'Open 10:00-15:00 local time'],
    ['NOT BEFORE 0715', 'Not before 07:15'],
    ['PPR 48H', 'Prior permission required 48 hours'],
    ['FUEL 1500L', 'Fuel 1500L'],
    ['BIRDS AT 1000-1500 FT', 'Birds at 1000-1500 ft'],
    ['WINTER 2025-2030', 'Winter 2025-2030'],
    ['UNTIL 31/05/2026 MON', 'Until 31/05/2026 Monday'],
  ])('reads %s', expectPlainText);
});

describe('small words', () => {
  it.each([
    ['SIGN AT APCH END RWY 13', 'Sign at approach end of runway 13'],
    ['WI CIRCLE RADIUS 3KM CENTRE 4811N01133E', 'Within a circle of radius 3 km centred on 48°11′N 011°33′E'],
    ['CRANE 120M SSW HLP', 'Crane 120 m south-south-west of heliport'],
    ['R12 ACT SFC-9000FT', 'R12 active from surface to 9000 ft'],
    ['BIRDS BTN SFC-900FT', 'Birds between surface and 900 ft'],
    ['QTE/030DEG 2NM FM TOWER', 'True bearing 030°, 2 NM from tower'],
    ['BRG 096 MAG 2NM FM TOWER', 'Bearing 096° magnetic, 2 NM from tower'],
    ['TWY A CLSD LGTD AND BARRICADED', 'Taxiway A closed, lighted and barricaded'],
    ['AD AP ALL SFC WIP GRASS CUTTING', 'Aerodrome, all surfaces: work in progress, grass cutting'],
    ['OPEN MON WED FRI', 'Open Monday, Wednesday, Friday'],
    ['TWY A CLSD MAINT', 'Taxiway A closed for maintenance'],
    ['MAST 90FT AGL 400FT AMSL', 'Mast 90 ft above ground level, 400 ft above mean sea level'],
    ['/XYZ/ NAV VOR U/S', 'XYZ – Navigation: VOR unserviceable'],
    ['CRANE 240DEG 900M FM TOWER', 'Crane 240°, 900 m from tower'],
    ['AD AP RVR ALL U/S', 'Aerodrome: all RVR unserviceable'],
    ['WINDCONE FOR RWY 07 LGT U/S', 'Windcone for runway 07: light unserviceable'],
    [
      'OBST CRANE 4811N01133E (.5NM N XYZ) 420FT (150FT AGL) LGTD NOT FLAGGED',
      'Obstacle: crane 48°11′N 011°33′E (0.5 NM north of XYZ), elevation 420 ft (150 ft above ground level), lighted, not flagged',
    ],
  ])('reads %s', expectPlainText);
});
