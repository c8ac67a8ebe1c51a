import { interpretNotamBody } from '../index';

const MIN_WIDTH = 25;
const MAX_WIDTH = 69;

const interpretBody = (text: string) => interpretNotamBody({ text, locations: ['EGLL'] });
const wrapText = (text: string, width: number) =>
  text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n').trim();

describe('wrapped locations', () => {
  it.each([
    'TWY K BTN RWY 03L/21R AND APCH END RWY 12 CLSD',
    'TWY K CLSD BTN TWY M AND DEP END RWY 12',
    'TWY K4 BTN APCH END RWY 12 AND RWY 03/21 CLSD',
    'TWY K BTN NORTHSTAR JET CENTER APN WEST ACCESS AND RWY 03/21 CLSD',
    'TWY K7 BTN TWY K AND RUNWAY SAFETY AREA RWY 03R/21L CLSD',
    'TWY K BTN TWY K2 AND FREIGHT RAMP CLSD',
    'RWY 12/30 BTN RWY 03/21 AND THR RWY 30 CLSD',
    'TWY K4 AND TWY K5 CLSD NORTH OF TWY M',
  ])('reads the same closures at every line width in %s', (text) => {
    const expected = interpretBody(text).closures;
    expect(expected.map(({ extent }) => extent)).toContain('partial');
    for (let width = MIN_WIDTH; width <= MAX_WIDTH; width++)
      expect(interpretBody(wrapText(text, width)).closures).toEqual(expected);
  });

  it.each([
    'WIP ON TWY K BTN TWY M AND FREIGHT AREA',
    'TWY K CLSD BTN TWY M AND FREIGHT RAMP',
    'TWY K CLSD BTN M-N',
  ])('keeps a runway closure on the line after %s', (firstLine) => {
    expect(interpretBody(`${firstLine}\nRWY 12/30 CLSD`).closures).toContainEqual({
      facility: 'runway',
      designator: '12/30',
      extent: 'full',
    });
  });
});
