import { interpretNotamBody } from '../index';

function expectPlainText(text: string, expected: string): void {
  expect(interpretNotamBody({ text, locations: ['EDDX'] }).plainText).toBe(expected);
}

describe('codes that are spelled like English words', () => {
  it.each([
    ['FRICTION 40/40/40 TAP', 'Friction 40/40/40 TAP'],
    ['NEW LED SIGNS', 'New LED signs'],
    ['LOM 588 SN', 'LOM 588 SN'],
    ['MAST INFRINGES PANS-OPS SFC', 'Mast infringes PANS-OPS surface'],
    ['LNAV MAP MOVED', 'LNAV MAP moved'],
    ['SEE THE MAP', 'See the map'],
    ['HOLD AT BAKOL (IF/IAF)', 'Hold at BAKOL (IF/IAF)'],
    ['FOLLOW-ME AVBL', 'Follow-me available'],
    ['NDB SW 300KHZ U/S', 'NDB SW 300 kHz unserviceable'],
  ])('reads %s', expectPlainText);
});

describe('short contractions', () => {
  it.each([
    ['FUEL AVBL HO', 'Fuel available as needed for operations'],
    ['CUSTOMS: HS', 'Customs: during scheduled operations'],
    ['NEW SIG POINTS', 'New significant points'],
    ['CLIMB TO 900FT, LT, DCT BAKOL', 'Climb to 900 ft, left turn, direct BAKOL'],
    ['SLUSH 1/2 INS', 'Slush 1/2 inch'],
    ['G/A/G FREQ U/S', 'Air-ground frequency unserviceable'],
    ['PAPI RWY 07 US', 'PAPI runway 07 unserviceable'],
    ['CRANE 300FT MSL', 'Crane 300 ft above mean sea level'],
    ['FUEL AVBL 20MIN PN', 'Fuel available with 20 minutes prior notice'],
  ])('reads %s', expectPlainText);
});

describe('omitted words', () => {
  it.each([
    ['PJE SUBJ AUTH TWR', 'Parachute jumping subject to authorisation by tower'],
    ['FIREWORKS WILL TAKE PLACE 4811N01133E', 'Fireworks will take place at 48°11′N 011°33′E'],
    ['USABLE TIL 20NM', 'Usable up to 20 NM'],
    ['RWY-EDGE-LGT U/S', 'Runway edge lights unserviceable'],
    ['LIGHTING: DAY NGT', 'Lighting: day and night'],
    ['VOR WITHDRAWN MAINT', 'VOR withdrawn for maintenance'],
    ['EXC MIL FLT ALONG THE COAST', 'Except military flights along the coast'],
    ['CRFI 07 NR/NR/NR', 'CRFI 07 not reported'],
  ])('reads %s', expectPlainText);
});

describe('numbers', () => {
  it.each([
    ['RADIUS 2,5NM', 'Radius 2.5 NM'],
    ['ELEV 2,500FT', 'Elevation 2,500 ft'],
    ['SEE COLUMN HGT (M)', 'See column height (m)'],
    ['OPEN MAY 03 HR 1200-1400', 'Open May 03, hours 12:00-14:00'],
    ['OPEN FM 07H30', 'Open from 07:30'],
    ['OPEN SR/2100', 'Open sunrise/21:00'],
    ['OPEN 0600 (0500) - 2100 (2000)', 'Open 06:00 (05:00) - 21:00 (20:00)'],
    ['SNOW BANK LR15 FM CL', 'Snow bank 15 m left and right from centre line'],
    ['AREA 4811N01133E 4812N01134E', 'Area 48°11′N 011°33′E, 48°12′N 011°34′E'],
  ])('reads %s', expectPlainText);
});
