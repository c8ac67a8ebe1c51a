import { interpretNotamBody } from '../index';

describe('a notice without a Q code', () => {
  it.each([
    ['3 WINDMILLS 2NM N ALPHADORF, ELEV 900FT/600FT AGL', 'obstacle', 'information'],
    ['NEW TOWER APRX 400FT BFR THR 14. 60FT AGL', 'obstacle', 'information'],
    ['TWR CRANE NEAR AD. HEIGHT 90FT', 'obstacle', 'information'],
    ['AIR NAV OBST LGT U/S, 300FT AGL', 'obstacle', 'information'],
    ['TREES 40FT AGL IN RWY 14 TAKE-OFF FLIGHT PATH', 'obstacle', 'caution'],
    ['DUE TO CRANES, AMA INCREASED TO 2100FT AMSL', 'other', 'caution'],
    ['KITE FLYING WI 1NM OF ALPHA. MAX HGT 900FT AGL', 'airspace', 'caution'],
    ['SURVEY FLIGHTS WILL TAKE PLACE WI 4NM OF ALPHA AD', 'airspace', 'caution'],
    ['ZZR14 ACT. ENTRY BY ATC CLEARANCE', 'airspace', 'caution'],
    ['NAV WRNG - GAS RELEASE WI 1NM OF ALPHA', 'airspace', 'caution'],
    ['RNAV RTE Z14 CLSD', 'airspace', 'caution'],
    ['MODEL FLYING ACTIVITY NR14 WITHDRAWN', 'airspace', 'information'],
    ['GRASS CUTTING WILL TAKE PLACE', 'other', 'caution'],
    ['ILS Y RWY 14 APCH: MINIMA NOT AUTH', 'procedure', 'caution'],
    ['IAC 4 NOT AVBL DUE TO LOC RWY 14 U/S', 'procedure', 'critical'],
    ['ILS AND APCH LGT RWY 14 U/S', 'navigation', 'critical'],
    ['ILS RWY 14 AND ASSOCIATED DME U/S', 'navigation', 'critical'],
    ['DME ASSOCIATED WITH ILS RWY 14 U/S', 'navigation', 'caution'],
    ['LOC RWY 14 ON CLBR', 'navigation', 'critical'],
    ['ALL GRASS RUNWAYS CLOSED', 'runway', 'critical'],
    ['RWY 14/32 (EMERGENCY RWY) CLSD', 'runway', 'critical'],
    ['RWY 14 NOT AVBL FOR LOW VIS OPS', 'runway', 'caution'],
    ['RWY 14 TURN PAD CLSD', 'runway', 'caution'],
    ['RWY 14/32 USABLE ONLY AS TAXIWAY', 'runway', 'critical'],
    ['AMEND: RWY 14 TODA TO READ 2100', 'runway', 'critical'],
    ['EVENT. NO LANDINGS OR TAKEOFFS', 'other', 'critical'],
    ['FUEL NOT AVBL AT ALPHA AIRPORT', 'service', 'critical'],
    ['RFFS UPGRADED TO CAT 8', 'service', 'information'],
    ['RWY 14/32 PCN READ 50 INSTEAD OF 40', 'runway', 'information'],
    ['AIRAC EFFECTIVE 11 JUN 2026 NIL', 'other', 'information'],
  ])('classifies "%s" as %s, %s', (text, category, severity) => {
    expect(interpretNotamBody({ text, locations: [] })).toMatchObject({ category, severity });
  });
});
