import { interpretNotamBody } from '../index';

const FILLER = 'THE GRASS IS CUT EVERY WEEK. '.repeat(400);
const interpret = (text: string) => interpretNotamBody({ text, locations: ['EDDX'] });

describe('a notice of more than 10,000 characters', () => {
  it('is summarised from its opening', () => {
    expect(interpret(`DME KLO U/S. ${FILLER}`).summary).toMatch(
      /^DME KLO unserviceable.* \(more in the text\)$/,
    );
  });

  it('keeps its whole plain text', () => {
    expect(interpret(`${FILLER}DME KLO U/S.`).plainText).toMatch(/DME KLO unserviceable\.$/);
  });

  it('reports a closure at its end', () => {
    expect(interpret(`${FILLER}RWY 07/25 CLSD.`).summary).toMatch(/^Runway 07\/25 closed/);
  });
});
