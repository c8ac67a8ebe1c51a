import { createIcaoNotam, decodeIcaoNotam, parseUtc } from '../../../tests/notamFixtures';
import {
  createExcerpt,
  createNotamList,
  createWeekStrip,
  decodeNotams,
  describeHiddenNotams,
  describeNotamStatus,
  formatNotamListForSharing,
  listNotamDetails,
} from '..';

/** A Wednesday. */
const AT = parseUtc('2027-05-12T12:00');

describe('describeNotamStatus', () => {
  test.each([
    [{ c: '2705121800' }, 'In force until 18:00Z'],
    [{ c: '2705201800EST' }, 'In force until 20 May 18:00Z (estimated)'],
    [{ c: '2705101800EST' }, 'In force, estimated end has passed'],
    [{ c: 'PERM' }, 'In force, permanent'],
    [{ d: '1000-1430' }, 'In force until 14:30Z'],
    [{ d: '1600-1800' }, 'Not in force, next in 4 h'],
    [{ b: '2705121500' }, 'Starts in 3 h'],
    [{ b: '2705121500', d: '2000-2200' }, 'Starts in 8 h'],
    [{ c: '2705110900' }, 'Ended 11 May 09:00Z'],
    [{ d: 'AS ADVISED' }, 'Check the schedule'],
    [{ c: '' }, 'Check the dates'],
  ])('%j', (items, expected) => {
    expect(describeNotamStatus(decodeIcaoNotam(items), AT).label).toBe(expected);
  });
});

describe('createNotamList', () => {
  const runwayQ = 'EDGG/QMRLC/IV/NBO/A/000/999/5002N00834E005';
  const notams = decodeNotams(
    [
      createIcaoNotam({
        header: 'B0001/27 NOTAMN',
        q: 'EDGG/QRTCA/IV/BO/W/000/050/5002N00834E005',
        a: 'EDGG',
        e: 'AREA ACT',
      }),
      '!SEA 05/002 SEA TWY Q CLSD 2705030600-2705281830',
      createIcaoNotam({ header: 'B0003/27 NOTAMN', q: runwayQ, c: '2705020000', e: 'RWY 18 CLSD' }),
      createIcaoNotam({ header: 'B0004/27 NOTAMN', d: 'AS ADVISED' }),
      createIcaoNotam({ header: 'B0005/27 NOTAMN', q: runwayQ, e: 'RWY 07C/25C CLSD' }),
    ].join('\n'),
  );

  test('orders airports and their notices by severity, with ended notices and regions last', () => {
    const { groups } = createNotamList(notams, { at: AT, isInForceOnly: false });

    expect(groups.map(({ code, items }) => [code, ...items.map(({ notam }) => notam.id)])).toEqual([
      ['EDDF', 'B0005/27', 'B0004/27', 'B0003/27'],
      ['KSEA', '05/002'],
      ['EDGG', 'B0001/27'],
    ]);
  });

  test('counts only the critical notices that may be in force', () => {
    expect(createNotamList(notams, { at: AT, isInForceOnly: false }).groups[0]?.criticalCount).toBe(1);
  });

  test('the time filter keeps a notice of unknown status', () => {
    const { groups } = createNotamList(notams, { at: AT, isInForceOnly: true });

    expect(groups[0]?.items.map(({ status }) => status)).toEqual(['active', 'unknown']);
  });

  test('says what each filter hides, also in shared text', () => {
    const list = createNotamList(notams, { at: AT, isInForceOnly: true, category: 'runway' });

    expect(describeHiddenNotams(list)).toBe('Hidden: 1 not in force, 3 in other categories');
    expect(formatNotamListForSharing(list, AT)).toContain('Hidden: 1 not in force');
  });

  test('lists a notice under each of its airports and counts it once', () => {
    const list = createNotamList([decodeIcaoNotam({ a: 'EDDF EDDK' })], { at: AT, isInForceOnly: false });

    expect(list).toMatchObject({ visibleCount: 1, groups: [{ code: 'EDDF' }, { code: 'EDDK' }] });
  });
});

describe('createWeekStrip', () => {
  test('splits an overnight period at midnight and marks the chosen time', () => {
    expect(createWeekStrip(decodeIcaoNotam({ d: 'WED 1800-0600' }), AT)?.slice(0, 3)).toMatchObject([
      {
        weekday: 'Wed',
        markerFraction: 0.5,
        periods: [{ startFraction: 0.75, endFraction: 1, label: '18:00–24:00' }],
      },
      { weekday: 'Thu', periods: [{ startFraction: 0, endFraction: 0.25, label: '00:00–06:00' }] },
      { weekday: 'Fri', periods: [] },
    ]);
  });

  test('starts with the validity of a notice that has not begun', () => {
    expect(createWeekStrip(decodeIcaoNotam({ b: '2705240800', d: '0800-1000' }), AT)?.[0]?.date).toEqual(
      parseUtc('2027-05-24T00:00'),
    );
  });
});

describe('listNotamDetails', () => {
  test('puts item Q and the limits into words', () => {
    const notam = decodeIcaoNotam({
      q: 'EDGG/QMRLC/IV/NB/AE/000/045/5002N00834E005',
      e: 'RWY 18 CLSD\nF) SFC G) 04500FT AMSL',
    });

    expect(
      Object.fromEntries(listNotamDetails(notam).map(({ label, value }) => [label, value])),
    ).toMatchObject({
      Location: expect.stringMatching(/^EDDF Frankfurt/) as string,
      Limits: 'From surface to 4500 ft AMSL',
      Subject: 'Runway: closed (QMRLC)',
      Traffic: 'IFR, VFR',
      Purpose: 'Immediate attention, Pre-flight briefing',
      Scope: 'Aerodrome, En route',
      Levels: 'Surface to FL045',
      Area: 'Within 5 NM of 50°02′N 8°34′E',
    });
  });
});

describe('createExcerpt', () => {
  test('cuts a long text between words', () => {
    expect(createExcerpt([{ kind: 'text', text: 'closed '.repeat(100) }])?.[0]?.text).toMatch(
      /^(closed ){39}closed…$/,
    );
  });

  test('leaves a short text whole', () => {
    expect(createExcerpt([{ kind: 'text', text: 'closed' }])).toBeUndefined();
  });
});
