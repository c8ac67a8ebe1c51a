import { interpretNotamBody } from '../index';

const interpret = (text: string, qCode?: string) => interpretNotamBody({ text, qCode, locations: ['KDTW'] });
const listClosures = (text: string, qCode?: string) =>
  interpret(text, qCode).closures.map(({ facility, designator, extent }) =>
    [facility, designator, extent].filter(Boolean).join(' '),
  );

describe('closures', () => {
  it.each([
    ['RWY 07L/25R CLSD', ['runway 07L/25R full']],
    ['RWY07/25 AND 13/31 CLOSED DUE TO WIP BTN TWY A AND B', ['runway 07/25 full', 'runway 13/31 full']],
    ['DTW RWY 07/25 CLSD TO ALL TFC', ['runway 07/25 full']],
    ['RWY 07/25 CLSD FOR MAINT', ['runway 07/25 full']],
    ['RWY 07/25 NOT AVBL', ['runway 07/25 full']],
    ['RWY 07/25 AND HELIPAD CLSD', ['runway 07/25 full']],
    ['AD CLSD VFR TFC', ['aerodrome conditional']],
    ['AD AP CLSD', ['aerodrome full']],
    ['AD NOT AVBL FOR FLT OPR', ['aerodrome full']],
    ['07/25 RWY CLSD', ['runway 07/25 full']],
    ['TWY K US, RWY 07/25 U/S', ['runway 07/25 full']],
    ['RWY 07/25 CLSD EXC TAX', ['runway 07/25 conditional']],
    ['RWY 07/25 CLSD.\nRMK: EXC SAR FLT', ['runway 07/25 conditional']],
    ['RWY 07/25 CLSD\nRMK/(1) CROSSING AVBL (2) EXC SAR FLT', ['runway 07/25 conditional']],
    ['RWY 07 CLSD FOR LDG', ['runway 07 conditional']],
    ['TWY K CLSD TO ACFT WINGSPAN MORE THAN 79FT', ['taxiway K conditional']],
    ['RWY 07/25 EAST 900FT CLSD', ['runway 07/25 partial']],
    ['FIRST 300M OF RWY 07 CLSD', ['runway 07 partial']],
    ['TWY K BTN RWY 07/25 AND TWY L CLSD', ['taxiway K partial']],
    ['TWY K CLSD NORTH OF RWY 07/25', ['taxiway K partial']],
    ['TWY K1, TWY L BTN TWY M AND RWY 07/25 CLSD', ['taxiway K1 full', 'taxiway L partial']],
    ['TWY K1,K2(BTN L AND M),K3 CLSD', ['taxiway K1 full', 'taxiway K2 partial', 'taxiway K3 full']],
    ['FLW TWY CLSD:\n1.TWY K1-K4.\n2.TWY L WEST OF TWY M.', ['taxiway K1-K4 full', 'taxiway L partial']],
    ["TWY 'K', 'L' AND 'M' CLSD", ['taxiway K full', 'taxiway L full', 'taxiway M full']],
    ['TWY K WEST RWY 07/25 CLSD', ['taxiway K partial']],
    ['TWY K CLSD TO TFC BTN TWY L AND TWY M', ['taxiway K partial']],
    ['RWY 07/25 AND PART OF TWY K CLSD', ['runway 07/25 full', 'taxiway K partial']],
    ['ALPHAVILLE AD - RWY 07/25 CLSD', ['runway 07/25 full']],
    ['ALPHAVILLE AD, RWY 07/25 CLSD', ['runway 07/25 full']],
    ['RWY 07/25 CLSD AVBL AS TWY BTN TWY K AND TWY L', ['runway 07/25 conditional']],
    ['TWY K BTN L AND M INCLUDING JUNCTION OF TWY K/TWY N CLSD', ['taxiway K partial']],
    ['TAKE-OFF AND LDG ON RWY 07 IS PROHIBITED', ['runway 07 conditional']],
    ['RWY 07/25 CLSD. TWY K AVBL PPR', ['runway 07/25 full']],
    ['PAVED RWY 07/25 CLSD', ['runway 07/25 full']],
    ['RWY 07/25 CLSD DUE WIP WHEN VIS ABV 5KM', ['runway 07/25 conditional']],
    ['RWY 07/25 CLSD. SAR FLT ARE EXEMPT', ['runway 07/25 conditional']],
    ['TAXIWAYS CLSD AS FLW:\nTWY K\nTWY L', ['taxiway K full', 'taxiway L full']],
    ['TWY K BTN TWY L AND HOLDING AREA RWY 07/25 CLSD', ['taxiway K partial']],
    ['TWY K RUNUP PAD, TWY L CLSD', ['taxiway L full']],
    ['TWY K CLSD TO TFC WI FLW AREA', ['taxiway K partial']],
    ['SOUTH RWY 07R/25L NOT AVBL', ['runway 07R/25L full']],

    ['RWY 07/25 CLSD, ACFT SHALL VACATE VIA TWY K', ['runway 07/25 full']],
    ['RWY 07/25 CLSD. STATE FLT NOT AFFECTED', ['runway 07/25 conditional']],
    ['RWY 07/25 CLSD DUE WIP, ONLY GLIDERS ALLOWED', ['runway 07/25 conditional']],
    ['TWY K BTN TWY L (EXCLUDED) AND RWY 07/25 CLSD', ['taxiway K partial']],
    ['RWY 07/25 CLSD IN LVP', ['runway 07/25 conditional']],
    ['AD CLSD ON SUNDAYS', ['aerodrome conditional']],
    ['TWY NR BTN TWY K AND TWY L CLSD', ['taxiway NR partial']],
    ['RWY 07R/25L (EMERG RWY) CLSD', ['runway 07R/25L full']],
    ['RWY 07/25 CONC AND RWY 07/25 GRASS CLSD', ['runway 07/25 full']],
    ['RWY 07/25 AND ASSOCIATED TWYS NOT AVBL', ['runway 07/25 full']],
    ['RUNWAYS OF ZORVALE AERODROME ARE CLOSED', ['runway full']],
    ['TUE-SAT 0900-1100 EXC HOL RWY 07/25 CLSD', ['runway 07/25 full']],
    ['RWY 07/25 CLSD DUE WIP RMK: (1)DO NOT CROSS CLSD TWY (2)EXC SAR FLT', ['runway 07/25 conditional']],
    ['RWY 07/25 CLSD. ONLY HEL ARE PERMITTED TO LAND ON THE APRON', ['runway 07/25 full']],
    ['TWY K CLSD TWY L NORTH OF TWY M CLSD', ['taxiway K full', 'taxiway L partial']],
    ['TWY K NOT AVBL DUE WIP TWY L NOT AVBL', ['taxiway K full', 'taxiway L full']],
    ['TWY K AND TWY INTL2 CLSD', ['taxiway K full', 'taxiway INTL2 full']],
    ['TWY KILO CLSD', ['taxiway K full']],
    ['TWY K BTN THR 07 ORAZ TWY L CLSD', ['taxiway K partial']],
    ['KILO TWY CLSD', ['taxiway K full']],
    ['RWY 27L AVBL FOR TKOF ONLY', ['runway 27L conditional']],
    ['AD NOT AVBL AS ALTN', ['aerodrome conditional']],
    ['RWY 27L DEP ONLY', ['runway 27L conditional']],
    ['LDG RWY 27L PROHIBITED', ['runway 27L conditional']],
    ['REF AIP SUP 19/21 ITEM TWY:A,B,C,D,E,F,G,H,I\nTWY B4-CLSD', ['taxiway B4 full']],
    ['TWY A9 K Z CLSD', ['taxiway A9 full', 'taxiway K full', 'taxiway Z full']],
    ['TWY L BTN THR RWY 30 AND TWY S CLSD', ['taxiway L partial']],
  ])('reads %s', (text, expected) => {
    expect(listClosures(text)).toEqual(expected);
  });

  it.each([
    'ILS RWY 07 NOT AVBL',
    'RWY 07 PAPI U/S',
    'RWY07L MM U/S',
    'RWY 07 XQZ U/S',
    'CALL FIC WHEN ALPHAVILLE AIRPORT IS CLOSED',
    'RWY 07/25 NORTHERN ARRESTOR CABLE U/S',
    'CRANE WILL OPR WHEN RWY 07/25 IS CLSD',
    'HOLDING BAY RWY 07 CLSD',
    'RWY 07/25 NOT CLSD',
    'AD OPR HR:\nMON-FRI 0700-1900.\nSAT, SUN - AD CLSD',
    'RWY 07/25 MAY BE CLSD',
    'IN CASE OF SNOW RWY 07/25 CLSD',
    'RWY 07/25 EXIT K4 CLSD',
    'RWY 07/25 K4 CLSD',
    'RWY 07 E-5 U/S',
    'PAPI - RWY 07 U/S',
    'ILS CAT II\nRWY 07 NOT AVBL',
    'TURN PAD - RWY 07 CLSD',
    'TURN PAD 2 RWY 07 CLSD',
    'RWY 07/25 GRASS CLSD',
    'TWY K (RWY 07/25) CLSD',
    'TWY K AND EXIT RWY 07 CLSD',
    'RWY 07: TWY K CLSD',
    'WHEN CRANE IS RAISED, RWY 07 CLSD',
    'RWY 07 CLSD MARKINGS REMOVED',
    'GUARD LGT (BTN TWY K, TWY L AND RWY 07) U/S',
    'SEQUENCED FLASHING LIGHT (SFL)\nRWY 07 U/S',
    'AD AP BEACON FOR RWY 07 U/S',
    'ITEM 4 (TWY K CLSD) CNL',
    'AD CUSTOMS OFFICE CLSD',
    'INTERSECTION TKOF DISTANCES:\nRWY 07 NOT AVBL',
  ])('finds no closure in %s', (text) => {
    expect(listClosures(text)).toEqual([]);
  });

  it('treats a time in item E as a condition, since item D holds the schedule', () => {
    expect(listClosures('RWY 07/25 CLSD 2200-0500', 'QMRLC')).toEqual(['runway 07/25 conditional']);
  });
});

describe('closures in another language', () => {
  it.each([
    ['RWY 09/27 FERMEE', ['runway 09/27 full']],
    ['PISTA 12 CERRADA', ['runway 12 full']],
    ['PISTA 12/30 CERRADA POR TRABAJOS ENTRE LAS CALLES A Y B', ['runway 12/30 full']],
    ['LA PISTE 09/27 EST FERMÉE POUR TRAVAUX.', ['runway 09/27 full']],
    ['PISTES 09/27 ET 18/36 FERMEES A TOUT TRAFIC', ['runway 09/27 full', 'runway 18/36 full']],
    ['FERMETURE DE LA PISTE 09/27', ['runway 09/27 full']],
    ['PISTE 09/27 FERMEE SAUF HELICOPTERES', ['runway 09/27 conditional']],
    ['PISTA 12 CERRADA PARA ATERRIZAJES', ['runway 12 conditional']],
    ['PISTA 12/30 CERRADA ENTRE TWY A Y TWY B', ['runway 12/30 partial']],
    ['TWY B FERME ENTRE LA PISTE 09/27 ET LE PARKING', ['taxiway B partial']],
    ['TWY K ZATVORENA OD TWY K1 DO TWY K2', ['taxiway K partial']],
    ['TAXIWAYS K ET L FERMES', ['taxiway K full', 'taxiway L full']],
    ['PISTE 09/27 ET PISTE 18/36 FERMEES', ['runway 09/27 full', 'runway 18/36 full']],
    ['AEROPORTO FECHADO', ['aerodrome full']],
    ['ILS PISTE 09 FERME', []],
    ['PISTE 09/27 NON FERMEE', []],
    ['RWY 09/27 CLSD\nFR:\nPISTE 09/27 FERMEE', ['runway 09/27 full']],
  ])('reads %s', (text, expected) => {
    expect(listClosures(text)).toEqual(expected);
  });

  it('takes the closure from the Q code when the language is not known', () => {
    expect(interpret('RWY 09/27 SULJETTU KUNNOSSAPITOTOIDEN VUOKSI TOISTAISEKSI', 'QMRLC')).toMatchObject({
      summary: 'Runway 09/27 closed (text not in English)',
      runways: ['09/27'],
      closures: [{ facility: 'runway', designator: '09/27', extent: 'full' }],
    });
  });
});

describe('affected runways and taxiways', () => {
  it('leaves out those that only locate the subject', () => {
    expect(interpret('TWY K BTN RWY 07/25 AND TWY L CLSD')).toMatchObject({ runways: [], taxiways: ['K'] });
  });

  it('lists the runways of equipment', () => {
    expect(interpret('PAPI RWY 7L/R AND RWY 25 U/S').runways).toEqual(['7L', '7R', '25']);
  });
});
