import fc from 'fast-check';

import { METRIC_UNITS, US_UNITS } from '../../tests/units';
import { decodeMetar } from './metar';
import { describeMetar } from './metarDescription';

const REFERENCE_TIME = new Date('2027-03-01T00:10Z');
const decodeBody = (body: string) => decodeMetar(`EGLL 282350Z ${body}`, REFERENCE_TIME)!;
const getLineText = (body: string, label: string, units = METRIC_UNITS) =>
  describeMetar(decodeBody(body), units).find((line) => line.label === label)?.text;

describe('decodeMetar', () => {
  it('resolves the observation time across a month boundary', () => {
    expect(decodeBody('27010KT CAVOK').observedAt).toEqual(new Date('2027-02-28T23:50Z'));
  });

  it('accepts a prefix, lowercase, line breaks and a terminator', () => {
    expect(decodeMetar('metar cor egll 282350z\r\n  27010kt 9999\tbkn008=', REFERENCE_TIME)).toMatchObject({
      station: 'EGLL',
      flightCategory: 'IFR',
      undecodedGroups: [],
    });
  });

  it.each([
    '',
    'hello world',
    'EGLL 282350Z NIL',
    'EGLL 322350Z 27010KT',
    `EGLL 282350Z ${'RA '.repeat(2000)}`,
  ])('returns null for text %#', (text) => {
    expect(decodeMetar(text, REFERENCE_TIME)).toBeNull();
  });

  it.each([
    ['24010G15MPS', { directionDeg: 240, speedKt: 19, gustKt: 29 }],
    ['24037KMH', { directionDeg: 240, speedKt: 20 }],
    ['VRB03KT', { directionDeg: 'VRB', speedKt: 3 }],
    ['///07KT', { directionDeg: 'VRB', speedKt: 7, isDirectionMissing: true }],
    ['120P99KT', { directionDeg: 120, speedKt: 99, isAboveScale: true }],
    ['120105G130KT', { directionDeg: 120, speedKt: 105, gustKt: 130 }],
    ['E18006KT', { directionDeg: 180, speedKt: 6 }],
    ['27012KT 240V310', { directionDeg: 270, speedKt: 12, variableRange: { fromDeg: 240, toDeg: 310 } }],
    ['/////KT', undefined],
    ['99910KT', undefined],
  ])('decodes the wind %s', (group, expectedWind) => {
    expect(decodeBody(`${group} 9999 FEW030`).wind).toEqual(expectedWind);
  });

  it.each([
    ['CAVOK', 'VFR'],
    ['9999 BKN031', 'VFR'],
    ['9999 BKN030', 'MVFR'],
    ['8000 NSC', 'MVFR'],
    ['5SM CLR', 'MVFR'],
    ['2 1/2SM SCT004', 'IFR'],
    ['3000NE SCT020', 'IFR'],
    ['9999 OVC000', 'LIFR'],
    ['M1SM CLR', 'LIFR'],
    ['0300 FG VV///', 'LIFR'],
    ['//// BKN007', 'IFR'],
    ['//// FEW040', undefined],
    ['9999 //////', undefined],
    ['9999 VV///', undefined],
    ['9999 FEW030 TEMPO 0800 FG', 'VFR'],
    ['9999 FEW030 10/05 Q1010 BLU 3000 BKN004', 'VFR'],
  ])('categorizes %s as %s', (groups, expectedCategory) => {
    expect(decodeBody(`27010KT ${groups}`).confirmedCategory).toBe(expectedCategory);
  });

  it('never throws on a mix of valid and damaged groups', () => {
    const group = fc.oneof(
      fc.constantFrom(
        '27010KT',
        '240V310',
        '4000E',
        'TEMPO',
        'RMK',
        'R27/',
        'BKN0',
        '1',
        '1/0SM',
        'SM',
        'FM',
        'WS',
        'TS',
      ),
      fc.stringMatching(/^[A-Z0-9/+-]{1,9}$/),
    );
    fc.assert(
      fc.property(fc.array(group), (groups) => {
        const text = JSON.stringify(describeMetar(decodeBody(groups.join(' ')), US_UNITS));
        expect(text).not.toMatch(/undefined|NaN|Infinity/);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('describeMetar', () => {
  it.each([
    ['30020G32KT', 'Wind', '300° at 20 kt, gusting 32 kt'],
    ['00000KT', 'Wind', 'Calm'],
    ['/////KT', 'Wind', 'Not reported'],
    ['9999', 'Visibility', '10+ km'],
    ['+TSRAGR VCSH', 'Weather', 'Thunderstorm with heavy rain and hail, showers in the vicinity'],
    ['-FZDZ BCFG', 'Weather', 'Light freezing drizzle, patches of fog'],
    ['FEW008 BKN020CB', 'Cloud', 'Few at 800 ft, broken cumulonimbus at 2,000 ft'],
    ['VV///', 'Cloud', 'Sky obscured, vertical visibility not reported'],
    ['//////CB', 'Cloud', 'Cumulonimbus at an unknown height'],
    ['M03/', 'Temperature', '−3 °C, dew point not reported'],
    ['A2992', 'QNH', '1013 hPa (reported as 29.92 inHg)'],
    ['0400 R27L/0550', 'RVR', 'Runway 27L: 550 m'],
    ['R04R/1800VP6000FT/U', 'RVR', 'Runway 04R: 1,800 to more than 6,000 ft, improving'],
    ['R88/490592', 'Runway state', 'All runways: dry snow, 51–100%, 5 mm, braking action medium to poor'],
    ['WS ALL RWY', 'Wind shear', 'All runways'],
    ['RETSRA', 'Recent weather', 'Thunderstorm with rain'],
    ['TEMPO TL0130 3000 SHRA', 'Trend', 'Temporarily until 01:30Z: Visibility 3,000 m. Rain showers'],
    ['RMK PK WND 28045/2315', 'Remarks', 'Peak wind of 45 knots from 280 degrees at 23:15'],
    ['9999 XYZZY RMK BIRDS', 'Not decoded', 'XYZZY BIRDS'],
  ])('describes %s', (body, label, expectedText) => {
    expect(getLineText(body, label)).toBe(expectedText);
  });

  it.each([
    ['1 1/2SM', 'Visibility', '1½ SM'],
    ['M1/4SM', 'Visibility', '<¼ SM'],
    ['4700', 'Visibility', '2⅞ SM'],
    ['20/10', 'Temperature', '68 °F, dew point 50 °F'],
  ])('describes %s in US units', (body, label, expectedText) => {
    expect(getLineText(body, label, US_UNITS)).toBe(expectedText);
  });
});
