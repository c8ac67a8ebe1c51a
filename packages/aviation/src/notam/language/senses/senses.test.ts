import { interpretNotamBody } from '../index';
import { READING_TABLES } from './senseRules';

function testReadings(rows: readonly [text: string, expected: string][]): void {
  it.each(rows)('reads %s', (text, expected) => {
    expect(interpretNotamBody({ text, locations: ['EDDX'] }).plainText).toBe(expected);
  });
}

it('lists each term in one table', () => {
  const terms = READING_TABLES.flatMap((table) => Object.keys(table));
  expect(terms.filter((term, index) => terms.indexOf(term) !== index)).toEqual([]);
});

describe('parts of speech', () => {
  testReadings([
    ['GLIDERS MAY STILL OPR', 'Gliders may still operate'],
    ['FLIGHTS MAY BE DLA', 'Flights may be delayed'],
    ['CNL OF SLOTS', 'Cancellation of slots'],
    ['CNL THE NOTE', 'Cancel the note'],
    ['OLD CHART RPLC BY NEW CHART', 'Old chart replaced by new chart'],
    ['FLW AMD ARE MADE', 'Following amendments are made'],
    ['FUEL HR AMD DUE STAFFING', 'Fuel hours amended due to staffing'],
    ['CREWS TO OBTAIN AUTH', 'Crews to obtain authorisation'],
    ['CTC BY PHONE', 'Contact by phone'],
    ['ARR AND DEP TFC EXP DLA', 'Arriving and departing traffic expect delay'],
    ['EXP DURATION 2 DAYS', 'Expected duration 2 days'],
    ['STAIRS AT PILOT REQ', 'Stairs at pilot request'],
    ['APPROVAL REQ FOR CIRCUITS', 'Approval required for circuits'],
    ['APPROVAL FM AD OPR', 'Approval from aerodrome operator'],
    ['DRONES ACT OVER THE TOWN', 'Drones activity over the town'],
    ['PPR MUST BE OBTAINED', 'Prior permission must be obtained'],
    ['FUEL SUBJ TO AVBL', 'Fuel subject to availability'],
  ]);
});

describe('number', () => {
  testReadings([
    ['ALL ASSOCIATED PROC SUSPENDED', 'All associated procedures suspended'],
    ['CLSD EXC MIL FLT', 'Closed except military flights'],
    ['CLSD AFTER THE LAST MIL FLT', 'Closed after the last military flight'],
    ['TWY K LGT U/S', 'Taxiway K lights unserviceable'],
    ['OBST LGT U/S', 'Obstacle light unserviceable'],
  ]);
});

describe('modifiers', () => {
  testReadings([
    ['TEMPO DISPLACED THR', 'Temporary displaced threshold'],
    ['CHART WITHDRAWN TEMPO DUE SURVEY', 'Chart withdrawn temporarily due to survey'],
    ['HOLE ADJ TWY K', 'Hole adjacent to taxiway K'],
    ['GEESE VCY RWY 09', 'Geese in the vicinity of runway 09'],
    ['MAST 150FT GND', 'Mast 150 ft above ground'],
    ['LVP PROC SUSPENDED', 'Low-visibility procedure suspended'],
    ['TRENCH 2M WID', 'Trench 2 m wide'],
  ]);
});

describe('homographs', () => {
  testReadings([
    ['THE LIMIT CANNOT BE MET', 'The limit cannot be met'],
    ['OPEN 12 HOURS A DAY', 'Open 12 hours a day'],
    ['MAST (TOWER - N LONDON)', 'Mast (Tower, north of London)'],
    ['CLSD TO ALL FLT INCLUDING SAR', 'Closed to all flights including search and rescue'],
    ['CLSD EXC PPR', 'Closed except with prior permission'],
    ['TWY A/C/F WET', 'Taxiway A/C/F wet'],
    ['TWY NR CLSD', 'Taxiway NR closed'],
    ['DVOR DRG MOVED', 'DVOR DRG moved'],
    ['FIRING RDO 3NM', 'Firing radius 3 NM'],
    ['NEW PAX TERMINAL', 'New passenger terminal'],
    ['TOWER NO AVBL', 'Tower not available'],
    ['SMR LIMITED', 'Surface movement radar limited'],
    ['BIRD CONC NEAR THE LAKE', 'Bird concentration near the lake'],
  ]);
});

describe('plural and singular readings', () => {
  testReadings([
    ['SURVEY FLT WILL BE HELD', 'Survey flights will be held'],
    ['CALL BFR FLT', 'Call before flight'],
    ['ROUTE NOT TO BE FLT PLANNED', 'Route not to be flight planned'],
    ['ALL VFR DEP RWY 09 DELAYED', 'All VFR departures runway 09 delayed'],
    ['ALL TKOF AND LDG MUST BE LOGGED', 'All take-offs and landings must be logged'],
    ['USE ONE OF THE FLW AP', 'Use one of the following airports'],
    ['CRACKS NEAR BOTH THR', 'Cracks near both thresholds'],
    ['VARIOUS MIL ACT OVER THE SEA', 'Various military activities over the sea'],
  ]);
});

describe('verb forms', () => {
  testReadings([
    ['RADAR OPR UNREL', 'Radar operation unreliable'],
    ['SNOW PLOUGH WITHDRAWN FM OPR', 'Snow plough withdrawn from operation'],
    ['CTN WHILE LDG OR TKOF', 'Caution while landing or taking off'],
    ['GLIDERS RQ APPROVAL', 'Gliders require approval'],
    ['DETAILED NOTAM TO FLW', 'Detailed NOTAM to follow'],
    ['PARA 4 REF.', 'Paragraph 4 refers.'],
    ['CLIMB, INT RDL 120', 'Climb, intercept radial 120'],
  ]);
});

describe('lighting terms', () => {
  testReadings([
    ['MAST WITH NGT SGL', 'Mast with night lighting'],
    ['BEACON LIH FLG W', 'Beacon high intensity flashing white'],
    ['REPAIR OF AGL CABLES', 'Repair of AGL cables'],
    ['MAST 90FT AGL', 'Mast 90 ft above ground level'],
    ['RDR SIGN MISSING', 'Runway distance remaining sign missing'],
  ]);
});

describe('terms that need a context', () => {
  testReadings([
    ['MAST NO LGT LOC ON THE HILL', 'Mast no light located on the hill'],
    ['LOC: 100M FM THE FENCE', 'LOC: 100 m from the fence'],
    ['LOC IXQ RWY 12 U/S', 'Localiser IXQ runway 12 unserviceable'],
    ['L QX 401KHZ U/S', 'Locator QX 401 kHz unserviceable'],
    ['UA VEHICLE TRIALS', 'Unmanned aerial vehicle trials'],
    ['SEE AD EDDX 2-4', 'See AD EDDX 2-4'],
    ['ROUTE AROUND THE ADZ', 'Route around the ADZ'],
    ['NIGHT TGL PROHIBITED', 'Night touch-and-go landings prohibited'],
    ['LDI (LANDING DIRECTION INDICATOR) U/S', 'LDI (landing direction indicator) unserviceable'],
    ['HOLE AT THE EDGE OF A RAMP', 'Hole at the edge of A ramp'],
  ]);
});

describe('announcements and instructions', () => {
  testReadings([
    ['FLW YELLOW GUIDE LINES.', 'Follow yellow guide lines.'],
    ['MEN ON SITE\nFLW RAMP SIGNALS.', 'Men on site\nFollow ramp signals.'],
    ['FLW INSTR DEP SUSPENDED', 'Following instrument departure suspended'],
    [
      'FLW PROC SUSPENDED:\n- VOR RWY 07\n- NDB RWY 25',
      'Following procedures suspended:\n- VOR runway 07\n- NDB runway 25',
    ],
    ['FLW PROC SUSPENDED:\n- VOR RWY 07', 'Following procedure suspended:\n- VOR runway 07'],
    ['SHOW WILL TAKE PLACE NXT COORD', 'Show will take place at the following coordinates'],
  ]);
});

describe('terms with a misleading default', () => {
  testReadings([
    ['HOIST TRG WITH CH53', 'Hoist training with CH 53'],
    ['TACAN CH53X U/S', 'TACAN channel 53X unserviceable'],
    ['DELETE SN 040', 'Delete SN 040'],
    ['COMPT SNW ON APN', 'Compacted snow on apron'],
    ['AWAIT THE FLS', 'Await the FLS'],
    ['ONLY EVEN FLS', 'Only even flight levels'],
    ['FLW MARSHALL SIGNALS', 'Follow marshaller signals'],
    ['CLSD EXC OPR AIR TFC', 'Closed except operational air traffic'],
    ['MOVE IF 9D TO THE NORTH', 'Move IF 9D to the north'],
    ['REPORT CLR LVL', 'Report cleared level'],
    ['NEW DE-ICING SKED CHANGES', 'New de-icing schedule changes'],
    ['STATE IT UNDER RMK/', 'State it under RMK/'],
    ['NO FUEL, MET, CUSTOMS', 'No fuel, MET, customs'],
  ]);
});

describe('forms that depend on a neighbour', () => {
  testReadings([
    ['MAST, ICAO SIGNAL PROVIDED', 'Mast, ICAO marking/lighting provided'],
    ['MAST, DAY AND NIGHT SIGNALS PROVIDED', 'Mast, day and night marking/lighting provided'],
    ['SEQUENCED FLASHING LGT U/S', 'Sequenced flashing lights unserviceable'],
    ['MAST LIL FLG/R', 'Mast low intensity flashing/red'],
    ['CIRCLING MINIMA OPS RAISED', 'Circling operating minima raised'],
    ['WX MNM RAISED', 'Weather minima raised'],
    ['GLIDERS SHALL REMAIN W RWY 18', 'Gliders shall remain west of runway 18'],
    ['ACFT SHALL CMB STRAIGHT AHEAD', 'Aircraft shall climb straight ahead'],
    ['CLSD AT ALL OTHER AD', 'Closed at all other aerodromes'],
  ]);
});
