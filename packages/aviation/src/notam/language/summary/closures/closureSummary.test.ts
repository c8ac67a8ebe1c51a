import { interpretNotamBody } from '../../index';

const summarize = (text: string): string =>
  interpretNotamBody({ text, qCode: 'QMXLC', locations: ['EDDX'] }).summary;

describe('closure summary', () => {
  it.each([
    ['RWY 07/25 CLSD DUE WIP EXC HEL', 'Runway 07/25 closed except helicopters'],
    ['TWY K BTN L AND M CLSD\nRMK: EXC SAR', 'Taxiway K partly closed (with exceptions)'],
    ['RWY 07/25 CLSD EXC XNG DLY 0100-0500', 'Runway 07/25 closed except crossing'],
    ['RWY 07/25 CLSD, AVBL FOR TOWING', 'Runway 07/25 closed but available for towing'],
    ['AD CLSD TO NIGHT FLIGHTS', 'Aerodrome closed to night flights'],
    ['TWY K CLSD FROM 3 MAY TO 9 MAY', 'Taxiway K closed from 3 May to 9 May'],
    ['TWY K CLSD TO THE FLW ACFT: B747', 'Taxiway K closed to some traffic'],
    ['TWY K, TWY L WEST OF TWY M CLSD TO JETS', 'Taxiway K and part of taxiway L closed to jets'],
    ['RWY 07 CLSD LDG, RWY 25 CLSD TKOF', 'Runway 07 closed for landing; runway 25 closed for take-off'],
    ['ZORVALE AD RWY 07/25 CLSD', 'Zorvale: runway 07/25 closed'],
    ['TWY K CLSD.\nDECLARED DIST RWY 07: LDA 900M', 'Taxiway K closed; declared distances changed'],
    ['JUN 03 09 0100-0300 RWY 07/25 CLSD', 'At certain times, runway 07/25 closed'],
    ['TWY K AND APRON 2 CLSD', 'Taxiway K and apron 2 closed'],
    ['TWY K CLSD.\nSTAND 4 CLSD.', 'Taxiway K closed; other closures'],
    ['TWY K CLSD.\nILS RWY 07 U/S.', 'ILS runway 07 unserviceable. Taxiway K closed; other restrictions'],
    ['FIRST 300M OF RWY 07 CLSD.\nTHR RWY 07 DISPLACED.', 'Runway 07 partly closed; threshold displaced'],
    ['K, L VE M TAKSIYOLLARI KAPALIDIR', 'Taxiways K, L and M closed (text not in English)'],
    ['PISTE NON REVETUE 07/25 FERMEE', 'Unpaved runway 07/25 closed (text not in English)'],
    ['PISTE 07/25 FERMEE AUX PLANEURS', 'Runway 07/25 closed, possibly with limits (text not in English)'],
    ['TXL K2 AND TWY L CLSD', 'Taxilane K2 closed; taxiway L closed'],
    ['TWY K LIMITE AUX AERONEFS DE CODE B', 'Taxiway K restricted (text not in English)'],
    ['RWY 07/25 LAST 300 M RWY 25 CLSD', 'Runway 07/25 partly closed'],
    ['RWY 07/25 (CONC) CLSD', 'Runway 07/25 closed'],
    ['RWY-07/25 CLSD', 'Runway 07/25 closed'],
    ['TWY K CLSD IN BAD WEATHER', 'Taxiway K closed in bad weather'],
    ['TWY K CLSD. CLSD AREA MARKED UP TO TWY L', 'Taxiway K closed'],
    ['FLW TWY CLSD:\n1,TWY K.\n2.TWY L.', 'Taxiways K and L closed'],
    ['TWY K CLSD, STAND 4 CLSD', 'Taxiway K closed, stand 4 closed'],
    ['APRON 2, TWY K CLSD', 'Apron 2, taxiway K closed'],
    ['TWY K BTN L AND M, STAND 4 CLSD', 'Taxiway K between L and M, stand 4 closed'],
    ['TWY K ABM STAND 3, STAND 4 CLSD', 'Taxiway K partly closed'],
    ['TWY K CLSD.\nTOWING VIA TWY L FORBIDDEN.', 'Taxiway K closed (more in the text)'],
    ['STANDS 4, 12M-15M CLSD', 'Stands 4, 12M-15M closed'],
    ['TWY K-EAST CLSD', 'Taxiway K-EAST closed'],
    ['TWY K CLSD.\nTWY L MAX WINGSPAN 30M.', 'Taxiway K closed (more in the text)'],
    [
      'K, L TAKSIYOLLARI VE M TAKSIYOLUNUN M1 ILE M2 ARASINDAKI KISMI KAPALIDIR',
      'Taxiways K and L closed; taxiway M partly closed (text not in English)',
    ],
    ["TWY 'EN' FERMEE", 'Taxiway EN closed (text not in English)'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });

  it('only names an exception that is too long for one line', () => {
    expect(summarize(`AD CLSD EXC ${'STATE FLIGHTS, '.repeat(15)}SAR`)).toBe(
      'Aerodrome closed (with exceptions)',
    );
  });
});

test.each([
  ['BRISTOL ATZ DEACTIVATED. AD CLSD', 'Bristol aerodrome closed'],
  ['RWY 07/25 CLSD DLY 0200-0600', 'Runway 07/25 closed daily 02:00-06:00'],
  ['TWY K CLSD EAST RWY 07', 'Taxiway K partly closed'],
])('says where %s applies', (text, expected) => {
  expect(interpretNotamBody({ text, locations: ['EDDX'] }).summary).toBe(expected);
});
