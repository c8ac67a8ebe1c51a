import type { Summary } from '../src/services/widgets';

export const NOW = new Date('2026-03-02T06:00:00Z');

export const SUMMARY: Summary = {
  generatedAt: '2026-03-02T05:55:00Z',
  homeBase: 'EGLL',
  proUntil: '2026-04-01T00:00:00Z',
  duties: [
    {
      id: 'flight',
      type: 'flight',
      reportAt: '2026-03-02T08:00:00Z',
      endAt: '2026-03-02T11:00:00Z',
      sectors: [
        {
          id: 'sector',
          flightNo: 'XY1',
          dep: 'EGLL',
          arr: 'EDDF',
          std: '2026-03-02T09:00:00Z',
          sta: '2026-03-02T10:30:00Z',
          isPositioning: false,
        },
      ],
    },
    {
      id: 'standby',
      type: 'standby',
      reportAt: '2026-03-03T05:00:00Z',
      endAt: '2026-03-03T13:00:00Z',
      sectors: [],
    },
  ],
  weather: [
    {
      icao: 'EDDF',
      metarRaw: 'EDDF 020550Z 25012KT 9999 BKN020 08/04 Q1012',
      observedAt: '2026-03-02T05:50:00Z',
      tafRaw: null,
      tafIssuedAt: null,
      source: null,
    },
  ],
};
