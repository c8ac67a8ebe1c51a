import { interpretNotamBody } from '../index';

const toPlainText = (text: string) => interpretNotamBody({ text, locations: ['EDDX'] }).plainText;

describe('bearings and sites', () => {
  it.each([
    ['MAST SITE /SAN MARINO-NE PERUGIA/', 'Mast site (San Marino, north-east of Perugia)'],
    [
      'CRANE 4311N01233E /GUBBIO - SW ANCONA/ELEV 40M AGL',
      'Crane 43°11′N 012°33′E (Gubbio, south-west of Ancona), elevation 40 m above ground level',
    ],
    ['CRANE 90M NW FATO', 'Crane 90 m north-west of FATO'],
    ['CRANE 900M NORTH EAST OF THR 12', 'Crane 900 m north-east of threshold 12'],
    ['CRANE OPR NORTH TWY K', 'Crane operating north of taxiway K'],
    ['CRANE 2KM 120DEG GEO ARP', 'Crane 2 km 120° true from aerodrome reference point'],
    ['MAST 80M FM THR 12 30M LEFT', 'Mast 80 m from threshold 12, 30 m left'],
    [
      'UAS OPS 2NM RADIUS OF PSN 4311N01233E',
      'Unmanned aircraft operations within 2 NM radius of position 43°11′N 012°33′E',
    ],
    ['MAST 2NM FM ARP-WI CTR', 'Mast 2 NM from aerodrome reference point, within CTR'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});

describe('heights', () => {
  it.each([
    [
      'ELEV AGL 9M/30FT AMSL 90M/295FT',
      'Elevation above ground level 9 m/30 ft, above mean sea level 90 m/295 ft',
    ],
    ['MAST 2KM FM ARP HGT 90FT', 'Mast 2 km from aerodrome reference point, height 90 ft'],
    ['DEBRIS FM 9000FT SFC-UNL', 'Debris from 9000 ft; surface to unlimited'],
    ['LIMITS GND/2500FT AMSL', 'Limits ground to 2500 ft above mean sea level'],
    ['VOR UNUSABLE BEYOND 20 NM SFC-5000', 'VOR unusable beyond 20 NM from surface to 5000'],
    ['AVBL BTN GND/FL200', 'Available between ground and FL200'],
    [
      'HGT AGL 90FT ELEV AMSL 700FT',
      'Height above ground level 90 ft, elevation above mean sea level 700 ft',
    ],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});

describe('FAA keywords', () => {
  it.each([
    ['AD AP WILDLIFE HAZARD DEER', 'Aerodrome: wildlife hazard deer'],
    ['AERODROME HOURS CHANGED', 'Aerodrome hours changed'],
    ['AERODROME CLSD', 'Aerodrome closed'],
    ['AIRSPACE BLASTING WI AN AREA', 'Airspace: blasting within an area'],
    [
      'OBST SILO 401122N0751122W (900FT ESE QRS) 420FT (90FT AGL) LGTD DLY SR-SS',
      'Obstacle: silo 40°11′22″N 075°11′22″W (900 ft east-south-east of QRS), elevation 420 ft (90 ft above ground level), lighted; daily sunrise-sunset',
    ],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});

describe('fixed phrases', () => {
  it.each([
    [
      'TWY K SIGN BTN TWY L AND TWY P LGT U/S',
      'Taxiway K sign between taxiway L and taxiway P: light unserviceable',
    ],
    ['SIGN AND TWY P LGT U/S', 'Sign and taxiway P lights unserviceable'],
    ['OBST LGT U/S MAST', 'Obstacle light unserviceable on mast'],
    ['RMK: TWY ALL TWY, WET', 'Remark: all taxiways, wet'],
    ['BOTH RWY CLSD', 'Both runways closed'],
    [
      'TWY K WIP CONST ADJ EAST SIDE BARRICADED',
      'Taxiway K: construction work in progress adjacent to east side, barricaded',
    ],
    ['LGT FOR K4-PARTLY U/S', 'Light for K4 partly unserviceable'],
    ['AVBL 20MIN PPR', 'Available with 20 minutes prior permission'],
    ['AVBL PPR 20MIN', 'Available with prior permission, lead time 20 minutes'],
    ['TWY K IRREGULAR SFC EAST SIDE', 'Taxiway K: irregular surface, east side'],
    ['SFC-700FT AVOIDANCE ADZ DLY', 'Surface to 700 ft; avoidance advised; daily'],
    ['ATIS U/S ALTN FREQ 121.1', 'ATIS unserviceable; alternate frequency 121.1'],
    ['SIGN FOR RWY 12-INSTL', 'Sign for runway 12 installed'],
    ['REMARK/ WET', 'Remark: wet'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});
