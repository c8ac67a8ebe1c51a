import { interpretNotamBody } from '../../index';

const POSITION = '401122N0801122W';
const POLYGON = `${POSITION} - 401222N0801122W - 401222N0801222W`;

const summarize = (text: string, qCode?: string): string =>
  interpretNotamBody({ text, qCode, locations: ['EDDX'] }).summary;

describe('area summary', () => {
  it.each([
    ['DANGER AREA EGD999 SALEM ACT', 'QRDCA', 'Danger area EGD999 Salem activated'],
    ['AIRSPACE OTTER LOW MOA ACT', 'QRMCA', 'Military operations area Otter Low activated'],
    ['LF-R999 A ET B ACTIVEES', 'QRRCA', expect.stringMatching(/^Restricted area LF-R999 A\/B activated/)],
    ['RESTRICTED AREAS ACT:\nXXR1A\nXXR1B', 'QRRCA', 'Restricted areas XXR1A and XXR1B activated'],
    [
      'AIRSPACE LGT OUT/NIGHT VISION GOGGLE TRAINING OTTER MOA ACT',
      'QRMCA',
      'Military operations area Otter activated for lights-out night vision training',
    ],
    [
      `TEMPO PROHIBITED AREA 'SALEM' WI ${POLYGON}. ENTRY PROHIBITED TO ANY UAS EXC POLICE AND CUSTOMS.`,
      'QROLP',
      "Temporary prohibited area 'Salem', unmanned flights restricted (with exceptions)",
    ],
    [`DANGER AREA XXD9 WI ${POLYGON}. READ SALEM INSTEAD OF OTTER.`, 'QRDCA', 'Danger area XXD9'],
    ['R999 ACT DUE TO FRNG', 'QRRCA', 'Restricted area R999 activated due to firing'],
    [
      'R999 ACT FOR UAS FLYING AND GUN FIRING',
      'QRRCA',
      'Restricted area R999 activated for unmanned aircraft flying and gun firing',
    ],
    [
      'XXD9 ACT. GLIDING AND BLASTING WILL TAKE PLACE.',
      'QRDCA',
      'Danger area XXD9 activated for gliding and blasting',
    ],
    ['XXR-999-B ACT', 'QRRCA', 'Restricted area XXR-999-B activated'],
    [`PROHIBITED AREA FOR DRONES WI ${POLYGON}`, 'QRPCA', 'Prohibited area for drones'],
    ['AIRSPACE AR999 ACT', 'QWFLW', 'Air refuelling track AR999 activated'],
    ['DANGER AREA EGD999 ACT CNL', 'QRDCA', 'Danger area EGD999 cancelled'],
    ["TEMPO PROHIBITED AREA 'OTTER' WI " + POLYGON, 'QROLP', "Temporary prohibited area 'Otter'"],
    ['DANGER AREA EGD999 NOT ACT', 'QRDCA', 'Danger area EGD999 deactivated'],
    [
      'DANGER AREA EGD999 UPPER LIMIT RAISED TO FL200',
      'QRDCH',
      'Danger area EGD999 upper limit raised to FL200',
    ],
    ['JUN 02 0800-1200 DANGER AREA EGD999 ACT', 'QRDCA', 'Danger area EGD999 activated'],
    [
      'XXD9 ACT. ATS RTE M1 NOT AVBL.',
      'QRDCA',
      'Danger area XXD9 activated; some route segments not available',
    ],
    ['XXR9 ACT. ENTRY PROHIBITED EXC POLICE.', 'QRRCA', 'Restricted area XXR9 activated (with exceptions)'],
    ['XXR9 ACT. UAS FLT PROHIBITED.', 'QRRCA', 'Restricted area XXR9 activated, unmanned flights restricted'],
    ['XXR9 ACT. ALL FLT PROHIBITED, INCLUDING UAS.', 'QRRCA', 'Restricted area XXR9 activated'],
    [
      'AIRSPACE W999 ACT SFC UP TO BUT NOT INCLUDING FL180',
      undefined,
      'Warning area W999 activated, surface to below FL180',
    ],
    [
      `AIRSPACE CLSD WI CIRCLE RADIUS 3KM CENTRE ${POSITION}`,
      'QRTCA',
      expect.stringMatching(/^Airspace closed in an area of 3\skm radius$/),
    ],
    [
      `AIRSPACE CLSD AS FLW:\n1. AREA: ${POLYGON}.\n2. AREA: ${POLYGON}.`,
      'QRTCA',
      'Airspace closed in several defined areas',
    ],
    [
      `AN AREA WI ${POLYGON} CLSD TO VFR FLT, EXC POLICE.`,
      'QAELC',
      'Airspace closed to VFR flights in a defined area (with exceptions)',
    ],
    [`OVERFLYING FORBIDDEN WI ${POLYGON}`, 'QROLP', 'Overflight prohibited in a defined area'],
    [
      `PURSUANT TO THE ACT, THE AIRSPACE WI ${POLYGON} IS RESTRICTED. NO PERSON SHALL OPR A REMOTELY PILOTED ACFT THERE.`,
      'QRTCA',
      'Airspace restricted for unmanned aircraft in a defined area',
    ],
    [
      'XXD9 ACT. LIMITS AND HOURS ARE CHANGED.',
      'QRDCA',
      'Danger area XXD9 activated; limits and hours changed',
    ],
    [
      'PROHIBITED AREA CREATED:\nIDENTIFICATION XX P99\nNAME: OTTER BAY',
      'QRPCS',
      'Prohibited area XX P99 Otter Bay established',
    ],
    [
      `PROHIBITED AREA ACT WI ${POLYGON}\n- EXC AIRLINE FLT`,
      'QRPCA',
      'Prohibited area activated (with exceptions)',
    ],
    [
      `AIRSPACE CLSD WI ${POLYGON}. MANNED FLT NOT AFFECTED.`,
      'QRTCA',
      'Airspace closed in a defined area; manned aircraft not affected',
    ],
    [
      `AIRSPACE CLSD WI ${POLYGON}. STATE MANNED FLT NOT AFFECTED.`,
      'QRTCA',
      'Airspace closed in a defined area (with exceptions)',
    ],
    [
      `OR..AIRSPACE SALEM, OR..TEMPORARY FLIGHT RESTRICTIONS ZORTAN VOLCANO WI ${POLYGON} SFC-FL150`,
      undefined,
      'Temporary flight restriction due to volcanic activity (Zortan Volcano), surface to FL150',
    ],
    [
      `OR..AIRSPACE SALEM, OR..TEMPORARY FLIGHT RESTRICTIONS. PURSUANT TO 14 CFR 91.143 WI ${POLYGON} SFC-FL150`,
      undefined,
      'Temporary flight restriction for space operations (Salem, OR), surface to FL150',
    ],
    ['ATS RTE W9 ESTABLISHED', undefined, 'ATS route W9 established'],
    ['Q9 ESTABLISHED AS CDR 2', 'QARCS', expect.not.stringMatching(/area/)],
    ['AS PER NOTAM D9999/26 SALEM ZONES ARE ACTIVATED', 'QRACA', expect.not.stringMatching(/area D9999/)],
    ['DANGER AREA XXD9 / OTTER / ACT', 'QRDCA', 'Danger area XXD9 (Otter) activated'],
    ['DANGER AREA XXD9 /OTTER - N SALEM/ ACT', 'QRDCA', 'Danger area XXD9 (Otter, north of Salem) activated'],
    [
      'TEMPORARY ZONE...P... OTTER ESTABLISHED TO THE FLT OF RPAS',
      'QRPCA',
      'Temporary prohibited area Otter established for unmanned aircraft',
    ],
    [`OTTER 2. TOWING TRIALS WI ${POLYGON}`, 'QRACA', expect.stringMatching(/towing trials/)],
    [
      `AIRSPACE RESERVATION 4NM EACH SIDE OF ${POSITION} - ZORTA`,
      'QRALW',
      'Airspace reservation in a defined area',
    ],
    ['XXD9 ACT. AWY M1 AFFECTED.', 'QRDCA', 'Danger area XXD9 activated; ATS routes affected'],
    ['XXD9 ACT. AWY M1 NOT AFFECTED.', 'QRDCA', 'Danger area XXD9 activated'],
    ['XXD9 ACT. UPPER LIMIT MODIFIED.', 'QRDCA', 'Danger area XXD9 activated; limits changed'],
  ])('summarizes %s', (text, qCode, expected) => {
    expect(summarize(text, qCode)).toEqual(expected);
  });
});

describe('activity summary', () => {
  it.each([
    [`UA OPS WILL TAKE PLACE STARTING POINT ${POSITION}`, 'QWULW', 'Unmanned aircraft activity'],
    [
      `UAS OPR WI 1NM RADIUS OF ${POSITION} (SALEM STADIUM)`,
      'QWULW',
      'Unmanned aircraft activity (Salem Stadium), radius 1 NM',
    ],
    [
      `UAS OPR WI AREAS ${POSITION} (SALEM) AND ${POSITION} (DOVER)`,
      'QWULW',
      'Unmanned aircraft activity in several defined areas',
    ],
    [
      'SAR EXER WILL TAKE PLACE WI SALEM TMA',
      'QWELW',
      'Search and rescue exercise will take place within Salem TMA',
    ],
    [
      `AIRSPACE PJE WI 2NM RADIUS OF ${POSITION} SFC-9000FT`,
      undefined,
      'Parachute jumping, radius 2 NM, surface to 9000 ft',
    ],
    [
      `PJE WILL TAKE PLACE WI ${POLYGON}. ENTRY PROHIBITED.`,
      'QWPLW',
      'Parachute jumping will take place in a defined area, with flight restrictions',
    ],
    [`EXER, NO FIRING, WILL TAKE PLACE WI ${POLYGON}`, 'QWELW', 'Exercise without firing in a defined area'],
    ['TEST FLIGHT WILL TAKE PLACE (FIRING)', 'QWMLW', 'Test flight will take place with firing'],
    ['SHIPS WILL DO FRNG PRACTICE NEAR THE BAY', 'QWMLW', 'Ships will do firing practice near the bay'],
    [`UNMANNED HELIUM BALLOON 2NM AROUND ${POSITION}`, 'QWCLW', 'Balloon activity in a defined area'],
    [`PJE AND AEROBATICS NEAR THE LAKE ${POSITION}`, 'QWPLW', 'Parachute jumping and aerobatics'],
    [
      `KITE FLYING WI ${POLYGON} UP TO 300FT PROHIBITED`,
      'QWCLW',
      'Kite flying in a defined area up to 300 ft prohibited',
    ],
    [
      `AIR SHOW WI ${POLYGON}. LANDING PROHIBITED.`,
      'QWALW',
      'Air show in a defined area; landing prohibited',
    ],
    [
      `RPAS FLT ${POLYGON}`,
      'QRPCA',
      'Prohibited area activated: unmanned aircraft activity in a defined area',
    ],
    [
      `JET AND UAS FLYING NEAR THE LAKE AT ${POSITION}`,
      'QWTLW',
      'Jet and unmanned aircraft flying near the lake',
    ],
    [`GLIDER AEROBATICS 2NM RADIUS OF ${POSITION}`, 'QWBLW', 'Glider aerobatics, radius 2 NM'],
    [`DATA SUBJECT TO QUERY. PJE WI ${POLYGON}`, 'QWPLW', 'Parachute jumping in a defined area'],
    [`KITE FLYING AT ZORTAN PSN ${POSITION}`, 'QWCLW', 'Kite flying at Zortan'],
    [
      `UAS FLT AT ${POSITION} (SALEM)\n${POSITION} (DOVER)`,
      'QWULW',
      'Unmanned aircraft activity at several locations',
    ],
    [`UAS FLT AT ${POSITION} RDO 3NM`, 'QWULW', 'Unmanned aircraft activity, radius 3 NM'],
    [
      'SAR EXER WILL TAKE PLACE WI:\nSALEM ATZ.',
      'QWELW',
      'Search and rescue exercise will take place within Salem ATZ',
    ],
    [`MIL EXER FM ${POSITION} BTN RDL 010 AND 090 TO 30NM`, 'QWELW', 'Military exercise'],
    [`SALEM (${POSITION}): UNMANNED WX BALLOONS TAKING PLACE`, 'QWLLW', 'Weather balloon release (Salem)'],
    ['GUN FIRING WILL TAKE PLACE WI XXD9', 'QWMLW', 'Gun firing will take place within XXD9'],
    [`GLIDER FIELD ${POSITION} NO LONGER ACTIVE`, 'QWGXX', 'Glider flying deactivated'],
    ['VOJASKE AKTIVNOSTI NA OBMOCJU JEZERA', 'QWELW', 'Military activity (text not in English)'],
    [
      'MODIFICATION : ARRET DEFINITIF DE LA VOLTIGE',
      'QWBXX',
      'Aerobatics site withdrawn (text not in English)',
    ],
    ['AEROBATICS NR 12 WITHDRAWN', 'QWBXX', 'Aerobatics site withdrawn'],
    ['VOLTIGE SUR LA PISTE DE NUIT', 'QWBLW', 'Aerobatics (text not in English)'],
    [
      'VOLCANO ZORTAN ERUPTING. COLOUR CODE RED.',
      'QWWLW',
      'Volcanic activity advisory for Zortan, colour code red',
    ],
  ])('summarizes %s', (text, qCode, expected) => {
    expect(summarize(text, qCode).replaceAll('\u00a0', ' ')).toBe(expected);
  });

  it('accepts a text that is only a heading', () => {
    expect(summarize('NAVIGATION WARNING.\nNAVIGATION WARNING.', 'QWELW')).not.toBe('');
  });

  it('marks a ban that the next sentence extends', () => {
    const text = `THE AIRSPACE IS CLOSED TO ALL ACFT OF THE STATE OF ZORTAN AND TO ALL ACFT THAT BEAR ITS MARKS.\nAS WELL AS ${'CHARTER ACFT, CARGO ACFT, '.repeat(6)}FROM THERE.`;
    expect(summarize(text, 'QROLP')).toMatch(/more in the text/);
  });

  it('does not report a banned activity as taking place', () => {
    expect(summarize(`DRONE FLT PROHIBITED WI ${POLYGON}`, 'QWUXX')).toMatch(/prohibited in a defined area$/);
  });
});
