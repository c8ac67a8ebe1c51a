import { interpretNotamBody } from '../../index';

const POSITION = '401122N0801122W';

const summarize = (text: string, qCode?: string): string =>
  interpretNotamBody({ text, qCode, locations: ['EDDX'] }).summary;

describe('obstacle summary without a Q code', () => {
  it.each([
    [`OBST LGT U/S ON OBST (MAST) ${POSITION} HGT 9M`, 'Obstacle light unserviceable: mast, height 9 m'],
    [`OBST BCN U/S ${POSITION} HGT 9M`, 'Obstacle light unserviceable: height 9 m'],
    [
      `CZZ1 ALPHA WINDFARM (HELI)\nOBST LGT U/S MAST ${POSITION} 90FT AGL`,
      'Obstacle light unserviceable: mast, 90 ft above ground level',
    ],
    [
      `WIND FARM ${POSITION} ONLY 2 TURBINES LGTD, OTHERS NOT LGTD. 400FT AGL`,
      expect.stringMatching(/only 2 turbines lighted, others not lighted/),
    ],
    [
      `VINC ${POSITION} HGT BILGISI: KOT YUKSEKLIGI: 80 M VINC YUKSEKLIGI: 25 M`,
      expect.stringContaining('crane, height 25 m'),
    ],
    [`NEW CRANE ERECTED AT ${POSITION}`, 'Obstacle: crane'],
    [`3 MAST AT ${POSITION} HGT 9M`, 'Obstacles: masts, height 9 m'],
    [`CRANE ${POSITION} HGT 9M NOT MARKED WITH LIGHTS`, 'Obstacle: crane, height 9 m, not lighted'],
    [
      `CRANE ${POSITION} HGT 9M INFRINGES PANS OPS SFC`,
      'Obstacle: crane, height 9 m, penetrating PANS OPS surface',
    ],
    [
      `CRANE ${POSITION} HGT 9M INFRINGES GRADIENT`,
      'Obstacle: crane, height 9 m, penetrating protected surfaces',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toEqual(expected);
  });
});

describe('obstacle height', () => {
  it.each([
    ['900FT (200FT AGL)', '200 ft above ground level'],
    ['ELEV/HGT: 464FT/141FT', 'height 141 ft'],
    ['ELEV 900FT/150FT AGL', '150 ft above ground level'],
    ['ELEV AGL 10M/33FT AMSL 100M/328FT', '33 ft above ground level'],
    ['HGT 700 FT AMSL', '700 ft above mean sea level'],
    ['HGT 13,5M AGL', '13.5 m above ground level'],
    ['ELEV AT TOP: 80M', 'elevation 80 m'],
    ['FM GND TO 700FT AMSL', '700 ft above mean sea level'],
    ['HGT ABV GND 90FT AGL\nELEV 700FT AMSL', '90 ft above ground level'],
    ['ELEV (FT): 700 HGT (FT): 90', 'height 90 ft'],
    ['ELEV 700M-720M', 'elevation up to 720 m'],
    ['ELEV 150FT/HGT 90FT AMSL', 'elevation 150 ft'],
    ['GND ELEV 600FT, TOP 700FT AMSL', '700 ft above mean sea level'],
    ['HGT 90FT. MINIMA RAISED', 'height 90 ft; minima or procedures affected'],
    ['ELEV 1.234,50M', 'elevation 1234.50 m'],
    ['6FT AGL, 300FT AMSL, 310FT AMSL, 320FT AMSL, 330FT AMSL', 'up to 330 ft above mean sea level'],
    ['45M HIGH', 'height 45 m'],
    ['HGT 9M INFRINGES RWY 04 APCH SFC BY 2M', 'height 9 m, penetrating runway 04 approach surface'],
    ['HGT 9M NOT PENETRATING APCH SFC', 'height 9 m'],
    ['HGT 9M. NGT SGL NOT PROVIDED', 'height 9 m, not lighted'],
    ['HGT 9M. DAY SGL NOT PROVIDED', 'height 9 m'],
    ['HGT 9M. EXER CTN', 'height 9 m, caution advised'],
    ['00045M AGL', '45 m above ground level'],
    ['ABV CONICAL SFC, HGT 9M', 'height 9 m, above conical surface'],
    ['IN THE AREA, HGT 9M', 'height 9 m'],
    ['UNLIT:\n90FT AGL\n70FT AGL', 'up to 90 ft above ground level, not lighted'],
    ['UNLIT 90FT AGL, OTHER JIB 70FT AGL LGTD', 'up to 90 ft above ground level'],
    ['45M HGT', 'height 45 m'],
    ['RADIUS 50M HGT 90FT', 'height 90 ft'],
    ['1 90FT AGL, CRANE 2 120FT AGL', 'up to 120 ft above ground level'],
  ])('reads %s', (text, expected) => {
    expect(summarize(`CRANE ${text}`, 'QOBCE')).toBe(`Obstacle: crane, ${expected}`);
  });
});

describe('obstacle kind and state', () => {
  it.each([
    ['OBST LGT U/S\nTYPE: BLDG', 'QOLAS', 'Obstacle light unserviceable: building'],
    ['MAST 401122N 0801122W OBST LGT PARTLY U/S', undefined, 'Obstacle light partly unserviceable: mast'],
    ['OBST DAY MARKING ERASED\nTYPE: CHIMNEY', 'QOBAW', 'Obstacle day marking erased: chimney'],
    ['OBST ID 4, WIND TURBINE, COMPLETELY WITHDRAWN', undefined, 'Obstacle removed: wind turbine'],
    ['CRANE 90FT AGL. JIB WILL BE REMOVED AT NIGHT', 'QOBCE', 'Obstacle: crane, 90 ft above ground level'],
    ['MAST HGT 50M NOT LGTD', 'QOLAS', 'Obstacle not lighted: mast, height 50 m'],
    ['MAST HGT 50M MARKERS MISSING', 'QOBCH', 'Obstacle marking missing: mast, height 50 m'],
    ['MAST HGT READ 50M INSTEAD OF 40M', 'QOBCH', 'Obstacle data changed: mast'],
    ['TWO TOWER CRANES HGT 60M, NOT LGTD', 'QOBCE', 'Obstacles: tower cranes, height 60 m, not lighted'],
    ['CRANE HGT 60M\nMAST HGT 20M', 'QOBCE', 'Obstacles: crane, mast, height up to 60 m'],
    [`OBST ON BRIDGE HILL ${POSITION}, HGT 9M`, 'QOBCE', 'Obstacle: height 9 m'],
    [`OBST NEAR CARGO BLDG ${POSITION}, HGT 9M`, 'QOBCE', 'Obstacle: height 9 m'],
    [
      'GRUE MOBILE ERIGEE\nHAUTEUR : 90FT\nALT AU SOMMET : 400FT',
      'QOBCE',
      'Obstacle: mobile crane, height 90 ft (text not in English)',
    ],
    [`CRANE ${POSITION} HGT 20M\nCRANE ${POSITION} HGT 30M`, 'QOBCE', 'Obstacles: cranes, height up to 30 m'],
    [`CRANE HGT 20M AT ${POSITION}, MAX HGT 20M`, 'QOBCE', 'Obstacle: crane, height 20 m'],
    [
      `OBST LGT U/S\nTYPE: PYLON\n${POSITION} ELEV 90FT\nOTHER SIDE TOWER:\n${POSITION} ELEV 300FT`,
      'QOLAS',
      'Obstacle light unserviceable: pylon, elevation 90 ft',
    ],
    [`OBST ERECTED\nTYPE: BOOM LIFT\nPSN: ${POSITION}\nHGT: 9M`, 'QOBCE', 'Obstacle: boom lift, height 9 m'],
    [
      `MODIFY MAST ${POSITION} 80FT AGL LGTD. TO READ: 70FT AGL NOT LGTD`,
      'QOBCH',
      'Obstacle data changed: mast, 70 ft above ground level, not lighted',
    ],
    [`MAST ${POSITION} HGT 9M`, 'QOLAS', 'Obstacle: mast, height 9 m'],
    [
      `OBST LGT U/S TYPE: TOWER ${POSITION}\nLGT REPLACES MARKING OF CRANE`,
      'QOLAS',
      'Obstacle light unserviceable: tower',
    ],
    [`OBST ${POSITION} HGT 9M\nRMK: CRANE ON REQ`, 'QOBCE', 'Obstacle: height 9 m'],
    [`OBST ${POSITION} (BRIDGE OF SALEM) HGT 9M`, 'QOBCE', 'Obstacle: height 9 m'],
    [`MAST DISMANTLING AT ${POSITION}, HGT 9M`, 'QOBXX', expect.stringMatching(/^Mast dismantling/)],
    [
      'REF AIP SUP 99/26, CRANES. END DATE REVISED AS 01 JUN 2027',
      'QOBCE',
      'Obstacles with a new end date: cranes',
    ],
    [
      `PANNE DU BALISAGE DU PYLONE ${POSITION} HAUTEUR 9M`,
      'QOBXX',
      expect.stringMatching(/^Obstacle light unserviceable: pylon/),
    ],
    ['ECLAIRAGE DE LA MANCHE A AIR HORS SERVICE', 'QOLAS', expect.not.stringMatching(/^Obstacle light/)],
    ['WIP IN RWY STRIP, EQPT HGT 3M', 'QOBCE', expect.stringMatching(/^Work in progress in runway strip/)],
    [`CRANE ID 4 ${POSITION} LGT RED. CRANE WILL NOT OPR IN LVP`, 'QOBCE', 'Obstacle: crane'],
  ])('summarizes %s', (text, qCode, expected) => {
    expect(summarize(text, qCode)).toEqual(expected);
  });
});
