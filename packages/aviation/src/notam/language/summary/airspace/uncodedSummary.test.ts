import { interpretNotamBody } from '../../index';

const POSITION = '401122N0801122W';
const POLYGON = `${POSITION} - 401222N0801122W - 401222N0801222W`;

const summarize = (text: string): string => interpretNotamBody({ text, locations: ['EDDX'] }).summary;

describe('airspace summary without a Q code', () => {
  it.each([
    [
      `UNMANNED ACFT:\n1.FLT AREA: WI A RADIUS OF 90M OF ${POSITION}\n2.WT: 3KG`,
      'Unmanned aircraft activity, radius 90 m',
    ],
    [
      `MAX 4 HOT AIR BALLOONS:\n(1)AREA: ${POLYGON} AT OR BLW 900FT AMSL\n(2)AREA: ${POLYGON} AT OR BLW 5000FT AMSL`,
      'Hot-air balloon flights in several defined areas',
    ],
    ['SALEM AIRSPACE R999 ACT DUE MIL FLYING', 'Restricted area Salem R999 activated due to military flying'],
    [
      `TEMPO RESERVED AREA (SALEM): ${POLYGON}. ACT.\nENTRY ONLY WITH PERMISSION.`,
      'Temporary reserved area Salem activated, with flight restrictions',
    ],
    [
      'DANGER AREA XXD9 ACT. ALL FLT PROHIBITED EXC POLICE.',
      'Danger area XXD9 activated, with flight restrictions',
    ],
    ['TEMPO RESERVED AREA TRA99(C) WILL BE ACT', 'Temporary reserved area TRA99(C) activated'],
    ['SEGREGATED AREA TSA9 (XXTSA9) ACT', 'Segregated area TSA9 (XXTSA9) activated'],
    [
      "REF AIP SUP 99/26 'OTTER EXERCISE':\n\nACTIVATION IN REAL TIME BY ATC.\n\nRESERVED AREAS: OTTER ONE, OTTER TWO",
      'Several areas activated for an exercise',
    ],
    [
      `MIL ACT WI ${POLYGON}. ATC WILL NOT CLEAR NON-PARTICIPATING TFC.`,
      'Military activity in a defined area, with flight restrictions',
    ],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });

  it('does not read an RNP procedure as a prohibited area', () => {
    expect(summarize('AIRSPACE RNP 10 SUSPENDED')).not.toMatch(/prohibited area/i);
  });
});
