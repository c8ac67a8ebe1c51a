import fc from 'fast-check';

import { buildTimeline, findWorstOverlay, getForecastAt, resolvePeriods } from './forecast';
import { decodeTaf } from './taf';

const REFERENCE_TIME = new Date('2027-01-10T11:03:27.500Z');
const decodeChanges = (changes: string) =>
  decodeTaf(`TAF EDDF 101100Z 1012/1118 24010KT 4000 RA BKN008 ${changes}`, REFERENCE_TIME)!;
const getForecast = (changes: string, clock: string) =>
  getForecastAt(decodeChanges(changes), new Date(`2027-01-10T${clock}Z`))!;

describe('decodeTaf', () => {
  it('resolves hour 24 and a validity across the new year', () => {
    const taf = decodeTaf('TAF EDDF 311700Z 3118/0124 24010KT CAVOK', new Date('2026-12-31T17:05Z'));
    expect(taf?.validTo).toEqual(new Date('2027-01-02T00:00Z'));
  });

  it('reads the format without days in its change groups', () => {
    const taf = decodeTaf('TAF EDDF 101100Z 101206 24010KT 9999 SCT030 TEMPO 2202 0800 FG', REFERENCE_TIME);
    expect(taf?.validTo).toEqual(new Date('2027-01-11T06:00Z'));
    expect(taf?.periods[1]).toMatchObject({
      from: new Date('2027-01-10T22:00Z'),
      to: new Date('2027-01-11T02:00Z'),
    });
  });

  it.each(['hello world', 'TAF EDDF 101100Z NIL', 'TAF EDDF 101100Z 1012/1118 NIL'])(
    'returns null for %j',
    (text) => {
      expect(decodeTaf(text, REFERENCE_TIME)).toBeNull();
    },
  );

  it('gives a cancelled forecast no periods', () => {
    expect(decodeTaf('TAF AMD EDDF 101100Z 1012/1118 CNL=', REFERENCE_TIME)).toMatchObject({
      isCancelled: true,
      periods: [],
    });
  });

  it('keeps several ranges after one PROB apart', () => {
    const { periods } = decodeChanges('PROB30 1014/1016 TSRA 1103/1106 0500 FG');
    expect(periods.map(({ probability, from }) => [probability, from.getUTCHours()])).toEqual([
      [undefined, 12],
      [30, 14],
      [30, 3],
    ]);
  });

  it('reads temperatures, also with a stray space', () => {
    expect(decodeChanges('TX 08/1014Z TNM02/1105Z').temperatures.map(({ celsius }) => celsius)).toEqual([
      8, -2,
    ]);
  });

  it('does not read the time in an amendment note as visibility', () => {
    expect(
      getForecast('BECMG 1012/1013 30015KT AMD 1105', '14:00').prevailing.conditions.visibility?.meters,
    ).toBe(4000);
  });

  it('reports a change group with an unreadable time instead of merging it', () => {
    const taf = decodeChanges('TEMPO 1014/10 0200 FG');
    expect(taf.undecodedGroups).toEqual(['TEMPO 1014/10 0200 FG']);
    expect(taf.periods).toHaveLength(1);
  });

  it('covers the whole validity with its timeline for any change groups', () => {
    const group = fc.constantFrom(
      'TEMPO',
      'BECMG',
      'PROB30',
      'FM101500',
      'FM120000',
      'FM',
      '1014/1018',
      '1020/1015',
      '0900/1013',
      '0300',
      'CAVOK',
      'OVC002',
    );
    fc.assert(
      fc.property(fc.array(group, { maxLength: 14 }), (groups) => {
        const taf = decodeChanges(groups.join(' '));
        const durationMs = buildTimeline(taf).reduce(
          (total, { from, to }) => total + Number(to) - Number(from),
          0,
        );
        expect(durationMs).toBe(Number(taf.validTo) - Number(taf.validFrom));
        expect(resolvePeriods(taf)).toHaveLength(taf.periods.length);
      }),
      { seed: 1 },
    );
  });
});

describe('getForecastAt', () => {
  it('selects an FM group from its first second', () => {
    expect(getForecast('FM101400 30015KT 9999 SCT040', '14:00').prevailing.period.change).toBe('FM');
  });

  it('inherits nothing into an FM group', () => {
    expect(
      getForecast('FM101400 30015KT 9999 SCT040', '15:00').prevailing.conditions.weather,
    ).toBeUndefined();
  });

  it('keeps the previous conditions until a BECMG transition ends', () => {
    const forecast = getForecast('BECMG 1014/1016 CAVOK', '15:00');
    expect(forecast.prevailing.flightCategory).toBe('IFR');
    expect(forecast.overlays.map(({ flightCategory }) => flightCategory)).toEqual(['VFR']);
  });

  it('clears cloud and weather after BECMG CAVOK, and keeps the wind', () => {
    expect(getForecast('BECMG 1014/1016 CAVOK', '16:00').prevailing.conditions).toMatchObject({
      clouds: [],
      weather: [],
      wind: { directionDeg: 240 },
    });
  });

  it('replaces the cloud with a vertical visibility', () => {
    expect(getForecast('BECMG 1014/1016 VV001', '17:00').prevailing.conditions.clouds).toEqual([
      { cover: 'VV', baseFt: 100 },
    ]);
  });

  it('applies a TEMPO to the conditions that prevail at that time', () => {
    expect(
      getForecast('TEMPO 1012/1020 30025KT BECMG 1013/1014 CAVOK', '18:00').overlays[0]?.flightCategory,
    ).toBe('VFR');
  });

  it('finds the worst of several overlays', () => {
    const forecast = getForecast('TEMPO 1014/1018 3000 PROB30 TEMPO 1014/1016 0600 FG', '14:30');
    expect(findWorstOverlay(forecast)?.period).toMatchObject({ change: 'TEMPO', probability: 30 });
  });

  it.each(['2027-01-10T11:59Z', '2027-01-11T18:00Z'])(
    'has no forecast for %s, outside the validity',
    (time) => {
      expect(getForecastAt(decodeChanges(''), new Date(time))).toBeUndefined();
    },
  );
});
