import { interpretNotamBody } from '../index';

describe('a line break within a set phrase', () => {
  it.each(['SIGN AT DEP\nEND RWY 12 U/S', 'BIRDS ON RWY, USE\nCAUTION', 'BCST (FIS-B)\nSERVICES MAY FAIL'])(
    'is joined in %j',
    (text) => {
      expect(interpretNotamBody({ text, locations: [] }).plainText).not.toContain('\n');
    },
  );
});
