import { decodeIcaoNotam, decodeSingleNotam, parseUtc } from '../../../tests/notamFixtures';

const VALIDITY = { validFrom: parseUtc('2027-05-03T06:00'), validTo: parseUtc('2027-05-28T18:30') };

describe('layouts', () => {
  test('ICAO on one line with a footer', () => {
    const notam = decodeSingleNotam(
      'C0412/27 NOTAMR C0398/27 Q) LSAS/QWPLW/IV/M /W /000/130/4711N00725E003 A) LSAS B) 2705030600 C) 2705281830 ' +
        'E) PJE F) GND G) FL130 CREATED: 01 May 2027 09:00:00  SOURCE: LSSNYNYX',
    );

    expect(notam).toMatchObject({
      ...VALIDITY,
      id: 'C0412/27',
      action: 'replace',
      referencedId: 'C0398/27',
      text: 'PJE',
      lowerLimit: 'GND',
      upperLimit: 'FL130',
    });
  });

  test('ICAO without a number line', () => {
    expect(decodeIcaoNotam({ header: '' })).toMatchObject({
      id: undefined,
      locations: ['EDDF'],
      qCode: 'QMXLC',
    });
  });

  test('ICAO with WIE and UFN', () => {
    expect(decodeIcaoNotam({ b: 'WIE', c: 'UFN' })).toMatchObject({
      isImmediate: true,
      isUntilFurtherNotice: true,
      warnings: [],
    });
  });

  test('ICAO with an end before the start', () => {
    expect(decodeIcaoNotam({ c: '2704010000' })).toMatchObject({
      validTo: undefined,
      warnings: ['The end “2704010000” is before the start.'],
    });
  });

  test('FAA domestic', () => {
    expect(decodeSingleNotam('!SEA 05/044 SEA TWY Q CLSD 2705030600-2705281830EST')).toMatchObject({
      ...VALIDITY,
      id: '05/044',
      locations: ['SEA'],
      text: 'TWY Q CLSD',
      isEndEstimated: true,
    });
  });

  test('FAA FDC', () => {
    expect(
      decodeSingleNotam('!FDC 7/1180 SEA IAP SEATTLE, WA.\nPROCEDURE NA.\n2705030600-PERM'),
    ).toMatchObject({
      id: 'FDC 7/1180',
      text: 'IAP SEATTLE, WA.\nPROCEDURE NA.',
      isPermanent: true,
    });
  });

  test('FAA notice that is cut off', () => {
    expect(decodeSingleNotam('!SEA 05/044 SEA TWY Q CL').warnings).toEqual([
      expect.stringContaining('cut off'),
    ]);
  });

  test('FAA report', () => {
    const text =
      'A0771/27 - TWY Q CLSD. 03 MAY 06:00 2027 UNTIL 28 MAY 18:30 2027 ESTIMATED. CREATED: 01 MAY 09:00 2027';

    expect(decodeSingleNotam(text)).toMatchObject({
      ...VALIDITY,
      id: 'A0771/27',
      text: 'TWY Q CLSD.',
      isEndEstimated: true,
    });
  });

  test('NATS', () => {
    const notam = decodeSingleNotam(`Q) EGTT/QWULW/IV/BO/AW/000/005/5321N00216W001
A) EGCC
UAS OPR
LOWER: SFC
UPPER: 450FT AMSL
H1502/27
FROM: 03 MAY 2027 06:00 TO: 28 MAY 2027 18:30
SCHEDULE: 0600-1830`);

    expect(notam).toMatchObject({
      ...VALIDITY,
      id: 'H1502/27',
      locations: ['EGCC'],
      text: 'UAS OPR',
      upperLimit: '450FT AMSL',
      schedule: { rawText: '0600-1830', isParsed: true },
    });
  });

  test('Lido with a wrapped schedule', () => {
    const notam = decodeSingleNotam(
      'A0930/27   VALID: 03-MAY-27 0600 - 28-MAY-27 1830\n  03 05 0600-1830, 26 ,\n  28 0600-1830\n  GUN FIRING\n  F) SFC  G) FL090',
    );

    expect(notam).toMatchObject({
      ...VALIDITY,
      id: 'A0930/27',
      text: 'GUN FIRING',
      upperLimit: 'FL090',
      schedule: { rawText: '03 05 0600-1830, 26 28 0600-1830', isParsed: true },
    });
  });

  test('SOFIA', () => {
    const notam = decodeSingleNotam(`LFFA-A2210/27
DU: 03 05 2027 06:00 AU: 28 05 2027 18:30 EST
A) LFLL
Q) LFMM / QMXLC / IV / M / A / 000/999 / 4544N00505E005
E) TWY T CLSD`);

    expect(notam).toMatchObject({
      ...VALIDITY,
      id: 'A2210/27',
      locations: ['LFLL'],
      qCode: 'QMXLC',
      isEndEstimated: true,
    });
  });

  test('autorouter with its stand-in for an open end', () => {
    const notam = decodeIcaoNotam({
      header: 'EDDZ-B2001/27 NOTAM',
      b: '2027-05-03 06:00',
      c: '2038-01-19 03:14',
    });

    expect(notam).toMatchObject({
      id: 'B2001/27',
      validFrom: VALIDITY.validFrom,
      validTo: undefined,
      isUntilFurtherNotice: true,
    });
  });

  test('bare text', () => {
    expect(decodeSingleNotam('twy l clsd')).toMatchObject({
      layout: 'text',
      text: 'TWY L CLSD',
      locations: [],
    });
  });
});
