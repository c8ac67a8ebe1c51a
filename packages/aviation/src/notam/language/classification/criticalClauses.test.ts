import { interpretNotamBody } from '../index';

const interpret = (text: string, qCode?: string) => interpretNotamBody({ text, qCode, locations: [] });

const CRITICAL_SENTENCES = [
  'ILS RWY 14 U/S',
  'LOCALIZER IABC 109.15MHZ U/S',
  'ILS RWY 14 ON TEST, DO NOT USE',
  'RFFS DOWNGRADED TO CAT 4',
  'FIRE AND RESCUE SERVICES UNAVAILABLE',
  'JET A-1 NOT AVBL',
  'NO AVIATION FUEL AVBL DUE STRIKE',
  'THR RWY 14 DISPLACED 300M',
  'RWY 14 TORA REDUCED TO 2000M',
  'RWY 14/32 NO AVBL',
];
const OTHER_SENTENCES = ['TWY K CLSD', 'OBST LGT U/S', 'DANGER AREA D12 DEACTIVATED', 'NO AUTOLAND'];

describe.each(CRITICAL_SENTENCES)('%s', (sentence) => {
  it('is critical without a Q code', () => {
    expect(interpret(sentence).severity).toBe('critical');
  });

  it.each(OTHER_SENTENCES)('is critical after "%s"', (other) => {
    expect(interpret(`${other}. ${sentence}.`, 'QXXXX').severity).toBe('critical');
  });

  it.each(OTHER_SENTENCES)('is critical before "%s"', (other) => {
    expect(interpret(`${sentence}. ${other}.`, 'QXXXX').severity).toBe('critical');
  });
});

it('opens the summary with a critical sentence that it would omit', () => {
  expect(interpret('CRANE ERECTED 120FT AGL. ILS RWY 14 U/S.', 'QOBCE').summary).toBe(
    'ILS runway 14 unserviceable. Obstacle: crane, 120 ft above ground level',
  );
});

it.each(['LOC RWY 14 U/S BEYOND 20 DEG', 'JET A1 NOT AVBL ON STAND 4', 'ILS RWY 14 CAT III NOT AVBL'])(
  'leaves the limited outage "%s" a caution',
  (sentence) => {
    expect(interpret(`TWY K CLSD. ${sentence}.`).severity).toBe('caution');
  },
);

it('rates the loss of all ILS categories critical', () => {
  expect(interpret('NAV ILS RWY 14 CAT I/II/III NA').severity).toBe('critical');
});

it.each([
  'DUE CRANE RNP RWY 14 APCH: LNAV MINIMA TO READ 900',
  'MISSED APCH HDG TO READ 140DEG INSTEAD OF 150DEG',
  'CEILOMETER NO AVBL',
])('does not rate "%s" as information without a Q code', (text) => {
  expect(interpret(text).severity).toBe('caution');
});

it('does not take the cause of a change for its subject', () => {
  expect(interpret('DUE TO NEW OBST, SID RWY 14 CHANGED').category).toBe('procedure');
});
