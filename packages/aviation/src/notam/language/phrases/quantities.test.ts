import { interpretNotamBody } from '../index';

const toPlainText = (text: string) => interpretNotamBody({ text, locations: ['EDDX'] }).plainText;

describe('quantities', () => {
  it.each([
    ['PSN 481122N 0113344E', 'Position 48°11′22″N 011°33′44″E'],
    ['PSN 481122,5S0113344,1W', 'Position 48°11′22.5″S 011°33′44.1″W'],
    ['PSN N481122 E0113344', 'Position 48°11′22″N 011°33′44″E'],
    ['PSN 4811N01133E', 'Position 48°11′N 011°33′E'],
    ['FREQ 118.705MHZ', 'Frequency 118.705 MHz'],
    ['SFC-1500FT AMSL, FL095', 'Surface to 1500 ft above mean sea level, FL095'],
    ['RADIUS .5NM, BRG 090 DEG', 'Radius 0.5 NM, bearing 090°'],
    ['WIP:\n1.120M - 340M FM THR', 'Work in progress:\n1. 120 m - 340 m from threshold'],
    ['WEF 04SEP2027', 'With effect from 04 Sep 2027'],
    ['FROM JUNE 5, 2027 LOCAL', 'From June 5, 2027 local'],
    ['OBS AT MAY 12 2030', 'Observed at May 12 20:30'],
    ['TEL 2701100615', 'Telephone 2701100615'],
    ['YEAR=2026 0101 0102', 'Year=2026 0101 0102'],
    ['AT 2702310615', 'At 2702310615'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});

describe('coordinates', () => {
  it.each([
    ['PSN 47112210N011334420E', 'Position 47°11′22.10″N 011°33′44.20″E'],
    ['PSN 4711227N 1130211E', 'Position 4711227N 1130211E'],
    ['PSN 471122N 01133144E', 'Position 471122N 01133144E'],
    ['PSN471122,10N0113344,20E', 'Position 47°11′22.10″N 011°33′44.20″E'],
    ['AREA:\n12.471122N0113344E', 'Area:\n12. 47°11′22″N 011°33′44″E'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});

describe('units and identifiers', () => {
  it.each([
    ['MAST 4,5 KM FM THE TOWN', 'Mast 4.5 km from the town'],
    ['RWY 12,30L CLSD', 'Runways 12, 30L closed'],
    ['MAST (2.1NM NE 7CM) LGTD', 'Mast (2.1 NM north-east of 7CM) lighted'],
    ['DURATION 1HR20MIN', 'Duration 1 hour 20 minutes'],
    ['FREQ 119 .250 MHZ', 'Frequency 119 .250 MHz'],
    ['MAINTAIN 220K', 'Maintain 220 kt'],
    ['DME ILS12 U/S', 'DME ILS 12 unserviceable'],
    ['STANDS 11L-14R, 21M-24M CLSD', 'Stands 11L-14R, 21M-24M closed'],
    ['HOLE AT STAND 4, 20M EAST OF TWY A', 'Hole at stand 4, 20 m east of taxiway A'],
    ['AMEND:\n- OSVAK 4M', 'Amend:\n- OSVAK 4M'],
    ['FLY TRACK 245M (249.0T)', 'Fly track 245M (249.0T)'],
    [
      'MAST 900M BEFORE THR 27,450M EAST OF RCL',
      'Mast 900 m before threshold 27, 450 m east of runway centre line',
    ],
    ['MAST 0,415NM FM THE TOWN', 'Mast 0.415 NM from the town'],
    ['USE CHANNEL 128,605', 'Use channel 128.605'],
    ['MINIMA 300FT-2400M', 'Minima 300 ft-2400 m'],
    ['MAST 471122N0113344E-31M', 'Mast 47°11′22″N 011°33′44″E - 31 m'],
    ['SEE AREAS AB1-2,AB1-3', 'See areas AB1-2, AB1-3'],
    ['NO 737MAX', 'No 737 MAX'],
    ['CRANE 90 AGL/410 MSL', 'Crane 90 AGL/410 MSL'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});

describe('times', () => {
  it.each([
    ['OPEN JUL 03 2200-04 0430', 'Open July 03 22:00 - July 04 04:30'],
    ['OPEN JUL 31 2200-01 0430', 'Open July 31 22:00 - 01 04:30'],
    ['OPEN JUL 03:0900-1700', 'Open July 03: 09:00-17:00'],
    ['OPEN 0900/1700UTC', 'Open 09:00-17:00 UTC'],
    ['OPEN MON 0900/1700', 'Open Monday 09:00-17:00'],
    ['OPEN AFTER 1900L (0100Z)', 'Open after 19:00 local time (01:00Z)'],
    ['OPEN 0900L-1700L', 'Open 09:00-17:00 local time'],
    ['OPEN UNTIL 09 AUG 1145', 'Open until 09 August 11:45'],
    ['OPEN UNTIL 09 JULY 1900L', 'Open until 09 July 19:00 local time'],
    ['OPEN 0700-1100 AND FM 1400 TO 1900', 'Open 07:00-11:00 and from 14:00 to 19:00'],
    [
      'OPEN FM 0600 ON 03 AUG 2027 TO 2100 ON 05 AUG 2027',
      'Open from 06:00 on 03 August 2027 to 21:00 on 05 August 2027',
    ],
    ['START TIME: 2703011000', 'Start time: 1 Mar 2027 10:00Z'],
    ['SIGNED 09 AUG 1955', 'Signed 09 August 1955'],
    ['HANGAR 1015 (0800L-0900L)', 'Hangar 1015 (08:00-09:00 local time)'],
    ['2703011000-2704021100EST', '1 Mar 2027 10:00Z - 2 Apr 2027 11:00Z (estimated)'],
  ])('reads %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });
});
