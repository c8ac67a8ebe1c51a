import {
  applyReportedWind,
  changeNorthReference,
  type CrosswindInput,
  EMPTY_CROSSWIND_INPUT,
  solveCrosswind,
} from './windInput';

const INPUT: CrosswindInput = { ...EMPTY_CROSSWIND_INPUT, runway: '27', direction: '300', speed: '20' };

describe('solveCrosswind', () => {
  it.each(['27', '270'])('reads the magnetic runway %s', (runway) => {
    expect(solveCrosswind({ ...INPUT, runway }).components?.steady).toMatchObject({
      headwindKt: 17,
      crosswindKt: 10,
    });
  });

  it('refuses a runway number with a true wind', () => {
    const { components, errors } = solveCrosswind({ ...INPUT, reference: 'true' });
    expect(components).toBeUndefined();
    expect(errors.runway).toMatch(/magnetic/);
  });

  it.each([
    ['runway', '45'],
    ['direction', '361'],
    ['speed', '1.5'],
    ['gust', '15'],
  ])('reports an invalid %s', (field, text) => {
    expect(Object.keys(solveCrosswind({ ...INPUT, [field]: text }).errors)).toEqual([field]);
  });
});

describe('north reference', () => {
  it('converts both directions by the variation', () => {
    expect(changeNorthReference(INPUT, 'true', -13)).toMatchObject({ runway: '257', direction: '287' });
  });

  it('converts a METAR wind for magnetic fields', () => {
    expect(applyReportedWind(INPUT, { directionDeg: 350, speedKt: 12 }, -13).direction).toBe('003');
  });
});
