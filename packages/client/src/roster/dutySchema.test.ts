import type { Duty } from '@downroute/aviation';

import {
  createDutyValues,
  createEmptyDutyValues,
  createSectorValues,
  type DutyFormValues,
  type SectorFormValues,
} from './dutyFormValues';
import { createDutySchema, type DutySchemaOptions } from './dutySchema';

const ZONE = 'Europe/London';

function createSector(dep: string, arr: string, std: string, sta: string): SectorFormValues {
  return { ...createSectorValues(`${dep}-${arr}`, dep), arr, std, sta };
}

function parseValues(values: Partial<DutyFormValues>, options: Partial<DutySchemaOptions> = {}) {
  const emptyValues = createEmptyDutyValues('2027-10-30', createSectorValues('blank', 'EGLL'));
  return createDutySchema({ homeTimeZone: ZONE, ...options }).safeParse({ ...emptyValues, ...values });
}

const listErrorFields = (values: Partial<DutyFormValues>) =>
  parseValues(values).error?.issues.map(({ path }) => path.join('.'));
const NIGHT_SECTORS = [
  createSector('LHR', 'LEMD', '21:00', '23:20'),
  createSector('MAD', 'EGLL', '00:10', '02:30'),
];

describe('duty schema', () => {
  it('accepts IATA codes and rolls times past midnight', () => {
    expect(parseValues({ reportTime: '20:00', endTime: '03:00', sectors: NIGHT_SECTORS }).data).toMatchObject(
      {
        endAt: new Date('2027-10-31T03:00Z'),
        sectors: [{ dep: 'EGLL' }, { dep: 'LEMD', std: new Date('2027-10-31T00:10Z') }],
      },
    );
  });

  it('estimates empty report and end times', () => {
    expect(parseValues({ sectors: NIGHT_SECTORS }).data).toMatchObject({
      reportAt: new Date('2027-10-30T20:00Z'),
      endAt: new Date('2027-10-31T03:00Z'),
      isReportEstimated: true,
      isEndEstimated: true,
    });
  });

  it('reads local times at each airport, across the date line', () => {
    const { data } = parseValues({
      timeMode: 'local',
      sectors: [createSector('AKL', 'LAX', '19:30', '11:30')],
    });
    expect(data?.sectors).toMatchObject([
      { std: new Date('2027-10-30T06:30Z'), sta: new Date('2027-10-30T18:30Z') },
    ]);
  });

  it('spans leave over whole home base days, across a clock change', () => {
    expect(parseValues({ type: 'annual_leave', lastDate: '2027-11-01' }).data).toMatchObject({
      reportAt: new Date('2027-10-29T23:00Z'),
      endAt: new Date('2027-11-02T00:00Z'),
      isAllDay: true,
    });
  });

  it.each<[Partial<DutyFormValues>, string[]]>([
    [{}, ['reportTime', 'endTime']],
    [{ date: '0020-10-30' }, ['date']],
    [{ type: 'standby', reportTime: '06:00', endTime: '06:00' }, ['endTime']],
    [{ reportTime: '06:00', endTime: '06:00', isFullDay: true }, ['endTime']],
    [{ type: 'sick_leave', lastDate: '2027-10-29' }, ['lastDate']],
    [{ sectors: [createSector('LHR', 'QQQ', '07:00', '08')] }, ['sectors.0.arr', 'sectors.0.sta']],
    [{ reportTime: '08:00', sectors: [createSector('LHR', 'AMS', '07:00', '08:15')] }, ['sectors.0.std']],
    [{ sectors: [createSector('LHR', 'AMS', '07:00', '06:15')] }, ['sectors.0.sta']],
    [{ endTime: '08:00', sectors: [createSector('LHR', 'AMS', '07:00', '08:15')] }, ['endTime']],
  ])('rejects case %#', (values, fields) => {
    expect(listErrorFields(values)).toEqual(fields);
  });

  it.each([
    ['06:00', '2027-10-31T06:00Z'],
    ['14:00', '2027-10-30T14:00Z'],
  ])('applies isFullDay only to equal times: 06:00 to %s', (endTime, expected) => {
    const { data } = parseValues({ type: 'standby', reportTime: '06:00', endTime, isFullDay: true });
    expect(data?.endAt).toEqual(new Date(expected));
  });

  it.each([
    [NIGHT_SECTORS, 'Airport standby'],
    [
      [{ ...createSectorValues('blank', 'EGLL'), flightNo: 'ba 430' }],
      'Called out for BA430 · Airport standby',
    ],
  ])("keeps the standby's note in called-out duty %#", (sectors, expected) => {
    const values = { title: 'Airport standby', isCalledOut: true, reportTime: '20:00', endTime: '03:00' };
    expect(parseValues({ ...values, sectors }).data?.title).toBe(expected);
  });

  it('dates a call-out after midnight from its report time alone', () => {
    const { data } = parseValues(
      { reportTime: '00:30' },
      { earliestReportAt: new Date('2027-10-30T21:00Z') },
    );
    expect(data).toMatchObject({
      reportAt: new Date('2027-10-31T00:30Z'),
      isEndEstimated: true,
      sectors: [],
    });
  });

  it.each<Partial<DutyFormValues>>([
    { sectors: [createSector('LHR', 'AMS', '00:30', '01:45')] },
    { reportTime: '20:00', sectors: NIGHT_SECTORS },
    { type: 'reserve', isAllDay: true, lastDate: '2027-11-02' },
    { type: 'standby', reportTime: '06:00', endTime: '06:00', isFullDay: true },
  ])('leaves duty %# and its sector ids unchanged when it is opened and saved', (values) => {
    const entry = parseValues(values).data;
    expect(entry).toBeDefined();
    expect(parseValues(createDutyValues(entry as Duty, ZONE)).data).toEqual(entry);
  });
});
