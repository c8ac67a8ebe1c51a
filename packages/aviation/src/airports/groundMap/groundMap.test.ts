import fc from 'fast-check';

import { findAirport, listRunways } from '..';
import {
  createGroundMapDrawing,
  createRunwayLayout,
  createScaleBar,
  fitMapCamera,
  getMapCameraLimits,
  type GroundLayout,
  listMapLayers,
  panMapCamera,
  type PlacedMapLabel,
  placeMapLabels,
  selectVisibleMapLabels,
  stepMapZoom,
  zoomMapCamera,
} from '.';

const ORIGIN = { lat: 0, lon: 0 };
const VIEW = { width: 400, height: 600 };
const BOUNDS = { left: -2000, top: -1000, right: 2000, bottom: 1000 };

function createLayout(features: Partial<GroundLayout>): GroundLayout {
  return { ...createRunwayLayout(ORIGIN, []), ...features };
}

function placeLabels(layout: GroundLayout, scale: number): PlacedMapLabel[] {
  return placeMapLabels(createGroundMapDrawing(layout).labelCandidates, scale);
}

function findLabel(layout: GroundLayout, text: string): PlacedMapLabel {
  return placeLabels(layout, 1).find((label) => label.text === text)!;
}

describe('runway labels', () => {
  it.each([
    ['west to east', [-1500, 0, 1500, 0]],
    ['east to west', [1500, 0, -1500, 0]],
  ])('puts 09 at the west end of a line drawn %s', (_, points) => {
    const layout = createLayout({ runways: [{ ref: '09/27', widthM: 45, points }] });
    expect(findLabel(layout, '09').x).toBeLessThan(-1500);
    expect(findLabel(layout, '27').x).toBeGreaterThan(1500);
  });

  it('labels only the north end of a one-way runway 18', () => {
    const layout = createLayout({ runways: [{ ref: '18', widthM: 45, points: [0, 900, 0, -900] }] });
    expect(placeLabels(layout, 1).map(({ text, y }) => [text, y < -900])).toEqual([['18', true]]);
  });

  it('goes beyond a displaced threshold that has no designator', () => {
    const runways = [
      { ref: '09/27', widthM: 45, points: [-1000, 0, 1000, 0] },
      { ref: null, widthM: 45, points: [1000, 0, 1300, 0] },
    ];
    expect(findLabel(createLayout({ runways }), '27').x).toBeGreaterThan(1300);
  });
});

describe('placeMapLabels', () => {
  it('adds short taxiways and then stands as the scale grows', () => {
    const layout = createLayout({
      taxiways: [
        { ref: 'A', points: [0, 0, 3000, 0] },
        { ref: 'A1', points: [0, 0, 0, 200] },
      ],
      stands: [{ ref: '12', points: [500, 400] }],
    });
    const listTexts = (scale: number): string[] => [
      ...new Set(placeLabels(layout, scale).map(({ text }) => text)),
    ];
    expect([0.08, 0.3, 1].map(listTexts)).toEqual([['A'], ['A', 'A1'], ['A', 'A1', '12']]);
  });

  it('keeps the label of a crossing taxiway off the runway', () => {
    const layout = createLayout({
      runways: [{ ref: null, widthM: 45, points: [-1000, 0, 1000, 0] }],
      taxiways: [{ ref: 'K', points: [0, -100, 0, 100] }],
    });
    expect(Math.abs(findLabel(layout, 'K').y)).toBeGreaterThan(30);
  });

  it('never overlaps two labels', () => {
    const coordinate = fc.integer({ min: -400, max: 400 });
    const line = fc.record({
      ref: fc.stringMatching(/^[A-Z0-9]{1,8}$/),
      points: fc.tuple(coordinate, coordinate, coordinate, coordinate),
    });
    const lines = fc.array(line, { minLength: 10, maxLength: 40 });
    const property = fc.property(
      lines,
      lines,
      fc.double({ min: 0.05, max: 2.5, noNaN: true }),
      (taxiways, stands, scale) => {
        const labels = placeLabels(createLayout({ taxiways, stands }), scale);
        return labels.every((first, index) =>
          labels
            .slice(index + 1)
            .every(
              (second) =>
                Math.abs(first.x - second.x) >= (first.width + second.width) / 2 ||
                Math.abs(first.y - second.y) >= (first.height + second.height) / 2,
            ),
        );
      },
    );
    expect(fc.check(property, { seed: 7, numRuns: 60 }).failed).toBe(false);
  });
});

describe('paths', () => {
  it('merges any number of taxiways into one path', () => {
    const taxiways = Array.from({ length: 500 }, (_, index) => ({
      ref: null,
      points: [index, 0, index, 50],
    }));
    expect(listMapLayers(createGroundMapDrawing(createLayout({ taxiways })), 0.1)).toHaveLength(1);
  });

  it('winds a hole against its outer ring', () => {
    const rings = [
      [0, 0, 0, 90, 90, 0],
      [10, 10, 10, 20, 20, 10],
    ];
    const { paths } = createGroundMapDrawing(createLayout({ aprons: [{ name: null, rings }] }));
    expect(paths.aprons).toBe('M90 0 0 90 0 0ZM10 10 10 20 20 10Z');
  });
});

describe('camera', () => {
  const limits = getMapCameraLimits(BOUNDS, VIEW);
  const fitted = fitMapCamera(BOUNDS, VIEW);

  it('keeps the position under the fingers while zooming', () => {
    const zoomed = zoomMapCamera(fitted, 3, { x: 60, y: -20 }, limits);
    expect(zoomed.x + 60 / zoomed.scale).toBeCloseTo(fitted.x + 60 / fitted.scale);
    expect(zoomed.y - 20 / zoomed.scale).toBeCloseTo(fitted.y - 20 / fitted.scale);
  });

  it('goes to the target on the first step in only', () => {
    const first = stepMapZoom(fitted, 'in', { x: 900, y: 400 }, limits);
    expect(stepMapZoom(first, 'in', { x: 0, y: 0 }, limits)).toEqual({
      x: 900,
      y: 400,
      scale: fitted.scale * 4,
    });
  });

  it('does not zoom out beyond the whole airport', () => {
    expect(zoomMapCamera(fitted, 0.1, { x: 0, y: 0 }, limits)).toEqual(fitted);
  });

  it('does not pan away from the airport', () => {
    expect(panMapCamera(fitted, { x: 9999, y: -9999 }, limits)).toMatchObject({ x: -2000, y: 1000 });
  });

  it('leaves out labels beyond the view', () => {
    const stands = [
      { ref: '1', points: [1000, 50] },
      { ref: '2', points: [0, 0] },
    ];
    const labels = placeLabels(createLayout({ stands }), 1);
    expect(selectVisibleMapLabels(labels, { x: 1000, y: 0, scale: 1 }, VIEW)).toMatchObject([
      { text: '1', x: 0, y: 50 },
    ]);
  });
});

describe('createScaleBar', () => {
  it.each([
    [0.08, 'meters', '1,000 m', 80],
    [0.3, 'meters', '200 m', 60],
    [0.5, 'feet', '500 ft', 76.2],
  ] as const)('at %s points per metre in %s', (scale, unit, label, width) => {
    expect(createScaleBar(scale, unit)).toEqual({ label, width: expect.closeTo(width) as number });
  });
});

describe('createRunwayLayout', () => {
  it("puts Heathrow's 09L north of 09R and west of 27R", () => {
    const layout = createRunwayLayout(findAirport('EGLL')!, listRunways('EGLL'));
    expect(findLabel(layout, '09L').y).toBeLessThan(findLabel(layout, '09R').y - 1000);
    expect(findLabel(layout, '09L').x).toBeLessThan(findLabel(layout, '27R').x - 3500);
  });

  it.each(['KDFW', 'KORD', 'EHAM', 'KDEN', 'KSFO'])(
    'labels every runway end of %s on a small phone',
    (icao) => {
      const runways = listRunways(icao);
      const layout = createRunwayLayout(findAirport(icao)!, runways);
      const { scale } = fitMapCamera(createGroundMapDrawing(layout).bounds, { width: 326, height: 460 });
      expect(placeLabels(layout, scale)).toHaveLength(runways.flatMap(({ ends }) => ends).length);
    },
  );

  it('separates parallel runways that have no coordinates', () => {
    const runways = ['36L', '36R'].map((ident) => ({
      ends: [{ ident, headingTrue: 0 }],
      isHeadingEstimated: true,
    }));
    const layout = createRunwayLayout(ORIGIN, runways);
    expect(findLabel(layout, '36L').x).toBeLessThan(findLabel(layout, '36R').x);
  });
});
