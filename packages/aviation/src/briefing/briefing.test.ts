import { METRIC_UNITS } from '../../tests/units';
import { findAirport, listRunways } from '../airports';
import { decodeNotams } from '../notam';
import { decodeWeatherRecord, isMetarOutdated } from './airportWeather';
import { type ArrivalBriefingInput, createArrivalBriefing } from './arrivalBriefing';
import { type DiagramPalette, drawCrosswindDiagram } from './diagramShapes';
import { listBriefingFacts } from './facts';
import { assessRunways } from './runwayAssessment';
import { createRunwayDiagram, RUNWAY_LABEL_SIZE } from './runwayDiagram';
import { createTafRows } from './tafView';
import { listWindSources } from './windSources';

const createTime = (clock: string) => new Date(`2027-01-10T${clock}Z`);
const NOW = createTime('12:00');
const STA = createTime('14:30');
const WEATHER = decodeWeatherRecord({
  icao: 'EGLL',
  metarRaw: 'EGLL 101150Z 09008KT 9999 FEW030 08/04 Q1012',
  observedAt: '2027-01-10T11:50:00Z',
  tafRaw:
    'TAF EGLL 101100Z 1012/1118 09008KT 9999 FEW030 FM101300 30020G30KT 9999 BKN020 TEMPO 1014/1018 4000 RA PROB30 TEMPO 1014/1016 33030G45KT 1200 +TSRA FM102000 27010KT CAVOK',
  tafIssuedAt: '2027-01-10T11:00:00Z',
  source: null,
  fetchedAt: NOW.toISOString(),
});

const createNotams = (text: string, schedule = '') =>
  decodeNotams(
    `A0001/27 NOTAMN\nQ) EGTT/QMRLC/IV/NBO/A/000/999/5129N00028W005\nA) EGLL B) 2701100600 C) 2701121800\n${schedule}E) ${text}`,
  );
const createBriefing = (overrides: Partial<ArrivalBriefingInput> = {}) =>
  createArrivalBriefing({
    icao: 'EGLL',
    sta: STA,
    weather: WEATHER,
    notams: [],
    units: METRIC_UNITS,
    now: NOW,
    ...overrides,
  });

describe('createArrivalBriefing', () => {
  it('gives the prevailing category and the worst overlay at the STA', () => {
    expect(createBriefing()).toMatchObject({
      flightCategory: 'MVFR',
      worstOverlay: { label: 'PROB30 TEMPO', flightCategory: 'LIFR' },
    });
  });

  it('names the runways most into the forecast wind, with crosswind and gust', () => {
    expect(createBriefing().runway).toMatchObject({
      idents: ['27L', '27R'],
      wind: { steady: { crosswindKt: 10 }, gust: { crosswindKt: 15 } },
    });
  });

  it('reports an overlay that brings more crosswind', () => {
    expect(createBriefing().overlayCrosswind).toEqual({ label: 'PROB30 TEMPO', crosswindKt: 39 });
  });

  it('leaves out a runway that is closed at the STA, and counts its notice', () => {
    const briefing = createBriefing({ notams: createNotams('RWY 09L/27R CLSD', 'D) DAILY 1400-1500\n') });
    expect(briefing).toMatchObject({
      runway: { idents: ['27L'] },
      unavailableIdents: ['09L', '27R'],
      severeNotamCount: 1,
    });
  });

  it('names a runway that is partly closed at the STA', () => {
    expect(createBriefing({ notams: createNotams('RWY 09R/27L FIRST 500M CLSD') })).toMatchObject({
      unavailableIdents: [],
      partlyClosedIdents: ['09R', '27L'],
    });
  });

  it('ignores a closure that ends before the STA', () => {
    const briefing = createBriefing({ notams: createNotams('RWY 09L/27R CLSD', 'D) DAILY 1100-1300\n') });
    expect(briefing).toMatchObject({ unavailableIdents: [], severeNotamCount: 0 });
  });

  it('has no NOTAM count without NOTAM data', () => {
    expect(createBriefing({ notams: undefined }).severeNotamCount).toBeUndefined();
  });

  it.each([
    ['outdated', { now: createTime('15:01') }],
    ['notCovered', { sta: new Date('2027-01-12T09:00Z') }],
    ['missing', { weather: undefined }],
  ])('shows no category or runway when the forecast is %s', (gap, overrides) => {
    expect(createBriefing(overrides)).toMatchObject({ gap, flightCategory: undefined, runway: undefined });
  });
});

describe('listBriefingFacts', () => {
  it('names no runway while the NOTAMs load', () => {
    expect(listBriefingFacts(createBriefing({ notams: undefined }), 'loading')).toEqual([
      { label: 'NOTAMs', value: '–', note: 'Loading…' },
    ]);
  });

  it('warns when a count of zero comes from outdated NOTAMs', () => {
    expect(listBriefingFacts(createBriefing(), 'outdated').pop()).toMatchObject({
      value: '0',
      note: 'Critical at STA\nOutdated',
      tone: 'warning',
    });
  });
});

describe('isMetarOutdated', () => {
  it('turns true three hours after the observation', () => {
    expect(isMetarOutdated(WEATHER, createTime('14:50'))).toBe(false);
    expect(isMetarOutdated(WEATHER, createTime('14:51'))).toBe(true);
  });
});

describe('createTafRows', () => {
  const listHighlighted = (arrivalTime?: Date) =>
    createTafRows(WEATHER.taf!, METRIC_UNITS, NOW, arrivalTime).flatMap((row) =>
      row.isArrivalPeriod ? row.label : [],
    );

  it('highlights the prevailing group and each overlay at the STA', () => {
    expect(listHighlighted(STA)).toEqual(['FM', 'TEMPO', 'PROB30 TEMPO']);
  });

  it('highlights nothing without an arrival', () => {
    expect(listHighlighted()).toEqual([]);
  });
});

describe('listWindSources', () => {
  const sector = {
    flightNo: 'DR1',
    dep: 'EDDF',
    arr: 'EGLL',
    std: createTime('21:00'),
    sta: STA,
    isPositioning: false,
  };

  it.each([
    [{ arrival: sector, departure: sector }, 'Forecast for your arrival, Sun 14:30Z'],
    [{ departure: sector }, 'Forecast for your departure, Sun 21:00Z'],
    [{}, 'Forecast for the next TAF group, Sun 13:00Z'],
  ])('names the forecast time for visit %#', (visit, expectedDescription) => {
    expect(listWindSources(WEATHER, visit, NOW).forecasts[0].description).toBe(expectedDescription);
  });

  it('does not call the wind unreported when the weather did not load', () => {
    expect(listWindSources(undefined, {}, NOW).current.description).toBe('Wind unknown');
  });

  it('adds an overlay only when it states a wind', () => {
    expect(listWindSources(WEATHER, { arrival: sector }, NOW).forecasts.map(({ label }) => label)).toEqual([
      '14:30Z',
      'PROB30 TEMPO',
    ]);
  });
});

describe('assessRunways', () => {
  const assessHeathrow = (text: string) =>
    assessRunways(listRunways('EGLL'), { directionDeg: 270, speedKt: 10 }, createNotams(text), NOW);

  it('marks no runway as most into wind when the airport is closed', () => {
    expect(assessHeathrow('AD CLSD').ends.some(({ isMostIntoWind }) => isMostIntoWind)).toBe(false);
  });

  it('restricts the opposite end when a notice names one direction', () => {
    expect(assessHeathrow('RWY 09L CLSD').ends.map(({ closure }) => closure?.state)).toEqual([
      'closed',
      'restricted',
      undefined,
      undefined,
    ]);
  });

  it.each([
    ['ALL RWY CLSD', 'closed'],
    ['RWY CLSD', 'restricted'],
  ])('marks every end when the notice is %s', (text, expectedState) => {
    expect(assessHeathrow(text).ends.map(({ closure }) => closure?.state)).toEqual(
      Array(4).fill(expectedState),
    );
  });

  it('reports a closure of a runway that the table lacks', () => {
    expect(assessHeathrow('RWY 05/23 CLSD').unmatchedNotams).toHaveLength(1);
  });

  it('marks no runway as most into a variable wind', () => {
    const { ends } = assessRunways(listRunways('EGLL'), { directionDeg: 'VRB', speedKt: 4 }, [], NOW);
    expect(ends.some(({ isMostIntoWind }) => isMostIntoWind)).toBe(false);
  });
});

describe('drawCrosswindDiagram', () => {
  it.each([
    ['magnetic', '03'],
    ['true', ''],
  ] as const)('numbers the runway for a %s heading as %j', (reference, expectedText) => {
    const shapes = drawCrosswindDiagram({ headingDeg: 31, errors: {} }, reference, {} as DiagramPalette);
    expect(shapes.find((shape) => 'text' in shape)).toMatchObject({ text: expectedText });
  });
});

describe('createRunwayDiagram', () => {
  const listEnds = (icao: string) =>
    createRunwayDiagram(listRunways(icao), findAirport(icao)!).runways.flatMap(({ ends }) => ends);

  it('draws north up', () => {
    const [northWestEnd, northEastEnd, southWestEnd] = listEnds('EGLL').map(({ threshold }) => threshold);
    expect(northWestEnd!.x).toBeLessThan(northEastEnd!.x);
    expect(northWestEnd!.y).toBeLessThan(southWestEnd!.y);
  });

  it('places each label of LSZH nearest to its own threshold, although 32 points at 28', () => {
    const ends = listEnds('LSZH');
    const nearestIdents = ends.map(({ label }) => {
      const distances = ends.map(({ threshold }) => Math.hypot(threshold.x - label.x, threshold.y - label.y));
      return ends[distances.indexOf(Math.min(...distances))]!.ident;
    });
    expect(nearestIdents).toEqual(ends.map(({ ident }) => ident));
  });

  it.each(['KORD', 'KATL', 'KDFW', 'KSFO', 'EHAM', 'LTFM'])('keeps the labels of %s apart', (icao) => {
    const labels = listEnds(icao).map(({ label }) => label);
    const overlappingLabels = labels.filter((label) =>
      labels.some(
        (other) =>
          other !== label &&
          Math.abs(other.x - label.x) < RUNWAY_LABEL_SIZE.width &&
          Math.abs(other.y - label.y) < RUNWAY_LABEL_SIZE.height,
      ),
    );
    expect(overlappingLabels).toEqual([]);
  });
});
