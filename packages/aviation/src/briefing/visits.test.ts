import type { DutyDetails, Sector } from '../roster';
import { findNextArrival, listFlownAirports, listNextAirports } from './visits';

const createTime = (hour: number) => new Date(Date.UTC(2027, 0, 10, 0, hour * 60));

/** Reports at 07:00 and flies one sector every two hours from 08:00, each lasting an hour. */
function createDuty(...route: string[]): Omit<DutyDetails, 'sectors'> & { sectors: Sector[] } {
  const sectors = route.slice(1).map((arr, index) => ({
    id: `sector-${index + 1}`,
    flightNo: `DR${index + 1}`,
    dep: route[index]!,
    arr,
    std: createTime(8 + 2 * index),
    sta: createTime(9 + 2 * index),
    isPositioning: false,
  }));
  return {
    type: 'flight',
    title: '',
    reportAt: createTime(7),
    endAt: createTime(8 + 2 * sectors.length),
    isAllDay: false,
    isReportEstimated: false,
    isEndEstimated: false,
    sectors,
  };
}

describe('findNextArrival', () => {
  const duties = [createDuty('EGLL', 'EDDF', 'EGLL', 'EDDF')];

  it.each([
    ['before the duty', 6, 'DR1'],
    ['after the STA, until the following sector departs', 9.5, 'DR1'],
    ['of a return to that airport, from then on', 10.5, 'DR3'],
    ['after the last STA, until the duty ends', 13.5, 'DR3'],
    ['after the duty', 14, undefined],
  ])('finds the arrival %s', (_, hour, expectedFlightNo) => {
    expect(findNextArrival(duties, createTime(hour), 'EDDF')?.flightNo).toBe(expectedFlightNo);
  });

  it('keeps an arrival that the duty does not repeat', () => {
    expect(findNextArrival(duties, createTime(13.5), 'EGLL')?.flightNo).toBe('DR2');
  });

  it('follows the sector in the air when no airport is given', () => {
    expect(findNextArrival(duties, createTime(10.5))?.flightNo).toBe('DR2');
  });
});

describe('airport lists', () => {
  const duties = [createDuty('EGLL', 'EDDF', 'ETAR', 'EHAM', 'EDDF')];

  it('lists the next civil airports once each, in flying order', () => {
    expect(listNextAirports(duties, createTime(6)).map(({ airport }) => airport.icao)).toEqual([
      'EGLL',
      'EDDF',
      'EHAM',
    ]);
  });

  it('counts past arrivals at civil airports, most recent first', () => {
    expect(
      listFlownAirports(duties, [], createTime(20)).map(({ airport, arrivalCount }) => [
        airport.icao,
        arrivalCount,
      ]),
    ).toEqual([
      ['EDDF', 2],
      ['EHAM', 1],
    ]);
  });

  it('replaces the planned airport of a sector with the logged one', () => {
    const diversion = { sectorId: 'sector-3', arr: 'EBBR', onBlock: createTime(13).toISOString() };
    const codes = listFlownAirports(duties, [diversion], createTime(20)).map(({ airport }) => airport.icao);
    expect(codes).toEqual(['EDDF', 'EBBR']);
  });
});
