import { createIcaoNotam, decodeIcaoNotam, decodeSingleNotam, parseUtc } from '../../tests/notamFixtures';
import { type DecodedNotam, decodeNotams, getNotamStatus } from '.';

function getStatuses(notam: DecodedNotam, ...times: string[]): string[] {
  return times.map((time) => getNotamStatus(notam, parseUtc(time)));
}

describe('known NOTAM decoding faults', () => {
  test('item markers inside item E stay in the body', () => {
    const body = 'TWY P (W OF TWY D) AND TWY R (ABEAM TWY F) CLSD. B) NO PUSHBACK G) NO ENGINE RUN';

    expect(decodeIcaoNotam({ e: body })).toMatchObject({
      text: body,
      schedule: undefined,
      lowerLimit: undefined,
      upperLimit: undefined,
    });
  });

  test.each(['2705201800 EST', '2705201800EST'])(
    'the end %s is an estimate in UTC and does not expire',
    (c) => {
      const notam = decodeIcaoNotam({ c });

      expect(notam).toMatchObject({ validTo: parseUtc('2027-05-20T18:00'), isEndEstimated: true });
      expect(getStatuses(notam, '2027-06-15T12:00')).toEqual(['active']);
    },
  );

  test('2400 is midnight at the end of the day', () => {
    expect(decodeIcaoNotam({ c: '2705312400' }).validTo).toEqual(parseUtc('2027-06-01T00:00'));
  });

  test('an impossible time is unknown, with a warning and the text retained', () => {
    const notam = decodeIcaoNotam({ b: '2705017000', c: '2706019000 EST' });

    expect(notam).toMatchObject({ validFrom: undefined, validTo: undefined, text: 'TWY L CLSD' });
    expect(notam.warnings).toEqual([
      expect.stringContaining('2705017000'),
      expect.stringContaining('2706019000'),
    ]);
    expect(getStatuses(notam, '2027-05-10T12:00')).toEqual(['unknown']);
  });

  test('dates in item D cross the year boundary', () => {
    const notam = decodeIcaoNotam({ b: '2712230000', c: '2801022359', d: 'DEC 23 30 JAN 02 H24' });

    expect(getStatuses(notam, '2027-12-23T12:00', '2027-12-27T12:00', '2028-01-02T12:00')).toEqual([
      'active',
      'inactive',
      'active',
    ]);
  });

  test('the weekday of an overnight period names its start', () => {
    const notam = decodeIcaoNotam({ d: 'TUE-THU 2100-0400' });

    expect(getStatuses(notam, '2027-05-04T02:00', '2027-05-05T12:00', '2027-05-07T02:00')).toEqual([
      'inactive',
      'inactive',
      'active',
    ]);
  });

  test('rules in item D need no commas', () => {
    const notam = decodeIcaoNotam({ d: '17 18 0600-1300 19 1000-1300' });

    expect(getStatuses(notam, '2027-05-18T07:00', '2027-05-19T07:00', '2027-05-19T11:00')).toEqual([
      'active',
      'inactive',
      'active',
    ]);
  });

  test('a day without a month is in the month named last', () => {
    const notam = decodeIcaoNotam({ c: '2706101400', d: 'MAY 29 0700-0900, JUN 02 0700-0900, 10 1100-1400' });

    expect(getStatuses(notam, '2027-05-10T12:00', '2027-06-10T12:00')).toEqual(['inactive', 'active']);
  });

  test('sunrise and sunset take offsets, and SUN after EXC is the weekday', () => {
    // On 12 May the sun rises at Frankfurt at 03:42Z and sets at 19:02Z.
    const notam = decodeIcaoNotam({ d: 'SR MINUS45-SS PLUS15 EXC SUN' });

    expect(
      getStatuses(
        notam,
        '2027-05-12T02:50',
        '2027-05-12T03:05',
        '2027-05-12T19:10',
        '2027-05-12T19:25',
        '2027-05-09T12:00',
      ),
    ).toEqual(['inactive', 'active', 'active', 'inactive', 'inactive']);
  });

  test('abbreviations are expanded by context', () => {
    const { plainText } = decodeIcaoNotam({
      e: 'TWY E AND TWY W CLSD. NO ACCESS TO APRON IN USE. OBST LGT U/S. LGT ACFT PPR 45 MIN. REF AIP AD 2.9',
    });

    expect(plainText).toBe(
      'Taxiway E and taxiway W closed. No access to apron in use. Obstacle light unserviceable. ' +
        'Light aircraft prior permission required 45 minutes. Reference AIP AD 2.9',
    );
  });

  test('a padded Q line is read, and its minutes are not decimals', () => {
    const { qLine } = decodeIcaoNotam({ q: 'EDGG/QOBCE/IV/M  /AE/000/005/5045N00830W002' });

    expect(qLine).toMatchObject({
      purpose: 'M',
      scope: 'AE',
      center: { lat: 50.75, lon: -8.5 },
      radiusNm: 2,
    });
  });

  test('coordinates are read with a decimal comma and with a leading hemisphere', () => {
    const { plainText } = decodeIcaoNotam({ e: 'CRANE PSN 500215,5N 0083412,0E AND N500300\nE0083500' });

    expect(plainText).toMatch(/50°02.15[.,]5.N 0*8°34.12[.,]0.E and 50°03.00.N 0*8°35.00.E/);
  });

  test('a cancellation needs no item C and can have several locations', () => {
    const notam = decodeIcaoNotam({
      header: 'B2005/27 NOTAMC B2001/27',
      a: 'EDGG EDMM',
      c: '',
      e: 'OPS NORMAL',
    });

    expect(notam).toMatchObject({
      action: 'cancel',
      referencedId: 'B2001/27',
      locations: ['EDGG', 'EDMM'],
      validTo: undefined,
      warnings: [],
    });
  });

  test('part markers leave the location and the body, and a missing part is reported', () => {
    expect(decodeIcaoNotam({ a: 'EDDF PART 2 OF 3', e: 'TWY L CLSD\nEND PART 2 OF 3' })).toMatchObject({
      locations: ['EDDF'],
      parts: { numbers: [2], count: 3 },
      text: 'TWY L CLSD',
      warnings: ['Parts 1, 3 of 3 are missing.'],
    });
  });

  test('an AFTN heading and the enclosing parentheses are removed, and PERM has no date', () => {
    const message = `GG EDZZNAXX\n301210 EDDZYNYX\n(${createIcaoNotam({ c: 'PERM', e: 'TWY L CLSD (EAST PART)' })})`;

    expect(decodeSingleNotam(message)).toMatchObject({
      id: 'B2001/27',
      isPermanent: true,
      validTo: undefined,
      text: 'TWY L CLSD (EAST PART)',
    });
  });

  test('empty qualifiers are absent, and OBS AT is an observation', () => {
    const notam = decodeIcaoNotam({
      q: 'KZBW/QMNXX////000/999/4222N07100W005',
      a: 'KBOS',
      e: 'BOS APRON ALL FICON WET OBS AT 2705010910.',
    });

    expect(notam.qLine).toMatchObject({
      code: 'QMNXX',
      traffic: undefined,
      purpose: undefined,
      scope: undefined,
    });
    expect(notam.plainText).toMatch(/observed at 1 May 2027 09:10Z/);
  });

  test('a checklist is administrative, and its numbers are not times', () => {
    const notam = decodeIcaoNotam({
      q: 'EDGG/QKKKK/K/K/K/000/999/5002N00834E999',
      e: 'CHECKLIST YEAR=2027 0915 1130',
    });

    expect(notam.category).toBe('administrative');
    expect(notam.plainText).toContain('0915 1130');
  });

  test('each notice in a paste has its own body and validity', () => {
    const second = createIcaoNotam({ header: 'B2002/27 NOTAMN', b: '2705100800', e: 'TWY M CLSD' });

    expect(decodeNotams(`${createIcaoNotam()}\n\n${second}`)).toMatchObject([
      { text: 'TWY L CLSD', validFrom: parseUtc('2027-05-01T00:00') },
      { text: 'TWY M CLSD', validFrom: parseUtc('2027-05-10T08:00') },
    ]);
  });

  test('lower case gives the same result as upper case', () => {
    const text = createIcaoNotam({ d: 'MON-FRI SR-SS' });

    expect(decodeSingleNotam(text.toLowerCase())).toEqual({
      ...decodeSingleNotam(text),
      rawText: text.toLowerCase(),
    });
  });
});
