import { interpretNotamBody } from '../index';

const interpret = (text: string) => interpretNotamBody({ text, locations: [] });

describe('text in another language', () => {
  it.each([
    ['one known word', 'TWY K ZATVORENA OD TWY K3 DO TWY K4.'],
    ['a verb ending', 'RWY 14 PAPI DEGISTIRILECEKTIR.'],
    ['a particle between designators', 'MINIMA RWY 07 ET 25: RVR 650M'],
    ['only cognates and contractions', 'PROC APCH RWY 17 MINIMA OPS MODIFIES: RVR 900M'],
    ['a French pair of English words', 'AD RESERVE AUX ACFT BASES.'],
    ['a French participle spelled like an English verb', 'ATC ET RFFS NON ASSURES.'],
    ['a Spanish pair of English words', 'TWY K MOV DE VEHICLES'],
    ['a Spanish reflexive verb', 'TWY K SE LIMITA A CAT B'],
    ['a Polish ending', 'THR 09 PRZESUNIETY 80M W LEWO'],
    ['clauses that show no language', 'GRUE MOBILE.\nPSN: 451122N 0021344E.\nREF AIP ENR 5.4'],
  ])('is kept as written when it has %s', (_, text) => {
    expect(interpret(text).plainText).toBe(text);
  });

  it('decodes the English half of a bilingual notice', () => {
    expect(interpret('BALISAGE INDISPONIBLE POUR TRAVAUX. THE LGT IS U/S.').plainText).toBe(
      'BALISAGE INDISPONIBLE POUR TRAVAUX. The light is unserviceable.',
    );
  });

  it.each([
    'KALAMOS/NIKOS PAPADAKIS: APCH LGT U/S',
    'SANTA ROSA DE LOS LLANOS',
    'PUERTO DEL MAR APP U/S',
    'NDB DE 351KHZ U/S',
    'PJE ACT (NUEVO LAREDO, COLONIA DE LAS FLORES)',
    'THIS NOTAM MODIFIES AIP SUP 12/26',
    "CRANE ERECTED AT 'GRUE BLANCHE' WITH DAY MARKING",
  ])('is not found in %s', (text) => {
    expect(interpret(text).foreignWordCount).toBe(0);
  });
});
