import { describeQCode } from '../../../abbreviations/qCodes';
import { containsWord } from '../clauses/clauses';
import { splitWords } from '../lexicon/lexicon';
import { BOUNDARY, type Token } from '../tokens';
import { isPosition } from './details';
import { isDenial } from './predicates';

/**
 * What a text is about, by its keywords, the most telling first. Each is a topic rather than a claim, so that it
 * stays true whatever the sentence around the keyword says.
 */
const EFFECTS = [
  ['volcanic activity', 'VOLCANO VOLCANIC'],

  ['interference', 'JAMMING SPOOFING INTERFERENCE BROUILLAGE'],
  ['slippery surface', 'SLIPPERY GLISSANTE GLISSANCE KAYGAN RESBALADIZA'],
  ['bird or wildlife hazard', 'BIRD BIRDS WILDLIFE OISEAUX ANIMALIER AVIAIRE AVES FAUNA KUS VOLATILI PTAKOW'],
  [
    'limited availability',
    'INDISPONIBLE INDISPONIBLES INOPERATIVO INOPERANTE CALISMAMAKTADIR GAYRIFAAL NIEDOSTEPNY NIEDOSTEPNA NIEDOSTEPNE VERILMEYECEKTIR VERILMEMEKTEDIR',
  ],
  ['declared distances changed', 'TORA ASDA'],
  ['signal quality warning', 'FLUCTUATION FLUCTUATIONS OSCILLATIONS ERRONEOUS FLAGS'],
  ['pavement strength data', 'PCN PCR'],
  ['coverage limits', 'COVERAGE COV RECEPTION INTERCEPTION'],
  [
    'restrictions',
    `LTD LIMITED LIMITATION LIMITATIONS RESTRICTED RESTRICTION RESTRICTIONS INTERDIT INTERDITE INTERDITS
    INTERDITES LIMITE LIMITEE RESERVEE PROHIBIDO PROHIBIDA LIMITADO LIMITADA YASAKTIR YASAKLANMISTIR VIETATO`,
  ],
  ['grass cutting', 'MOWING FAUCHAGE'],
  [
    'work in progress',
    'WIP PROGRESS CONSTRUCTION TRAVAUX CHANTIER TRABAJOS OBRAS LAVORI INSAAT CALISMASI CALISMALARI PRACE',
  ],
  ['prior permission or notice rules', 'PPR PN PREAVIS'],
  ['delays possible', 'DLA DELAY DELAYS'],
  ['aircraft size limits', 'WINGSPAN ENVERGURE ENVERGADURA'],
  [
    'ground movement instructions',
    'TOW TOWED TOWING PUSHBACK PUSH MARSHALLER TAXIING TAXI ROULAGE REPOUSSAGE',
  ],
  ['caution advised', 'CTN CAUTION PRUDENCE PRECAUCION DIKKATLI'],
  [
    'published data changed',
    'CHANGED CHANGE CHG AMENDED AMEND AMD ADD INSERT READ DELETE MODIFIED REVISED UPDATE UPDATED MODIFIE MODIFIEE LIRE',
  ],
  ['hours of service', 'HORAIRE HORAIRES HORARIO ORARIO GODZINY'],
  ['frequency information', 'FREQ FREQUENCY FREQUENCE FRECUENCIA FREKANSI'],
  ['operating instructions', 'SHALL MUST SHOULD PROC PROCEDURE PROCEDURES CONSIGNES OBLIGATOIRE'],
  ['position data', 'COORD COORDS COORDINATES'],
] as const;

const EFFECT_RANKS = new Map(
  EFFECTS.flatMap(([, words], rank) => splitWords(words).map((word) => [word, rank] as const)),
);
const RESTRICTION_RANK = EFFECTS.findIndex(([effect]) => effect === 'restrictions');
const POSITION_RANK = EFFECTS.length - 1;

/** Conditions that read better than in the Q code table after a subject. */
const CONDITION_NAMES: Readonly<Record<string, string>> = {
  CS: 'new or changed',
  LT: 'restrictions',
};
/** Conditions that add nothing to a subject. */
const OPEN_CONDITIONS = ['XX', 'TT', 'LW'];
/** Conditions that a long text nearly always qualifies, so that they would overstate it. */
const ABSOLUTE_CONDITION_PATTERN = /(?:A[CSUW]|L[CP])$/;
/** Conditions that say less than a keyword of the text does. */
const BROAD_CONDITION_PATTERN = /(?:LT|CH|CS)$/;

function getRank(token: Token): number | undefined {
  if (token.shape !== 'word') return isPosition(token) ? POSITION_RANK : undefined;
  if (isDenial(token)) return RESTRICTION_RANK;
  const { raw } = token.previous;
  return raw === 'WO' || raw === 'WITHOUT' || raw === 'NO' ? undefined : EFFECT_RANKS.get(token.raw);
}

/** Says what kind of statement the tokens from `first` on make about the subject before them. */
export function describeEffect(first: Token): string | undefined {
  let bestRank: number = EFFECTS.length;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    bestRank = Math.min(bestRank, getRank(token) ?? bestRank);
  }
  return EFFECTS[bestRank]?.[0];
}

/** Returns the condition of the Q code as it reads after a subject; undefined when the code leaves it open. */
export function describeCondition(qCode = ''): string | undefined {
  const conditionCode = qCode.slice(3);
  if (OPEN_CONDITIONS.includes(conditionCode) || qCode === 'QOECA') return undefined;
  return (
    CONDITION_NAMES[conditionCode] ??
    describeQCode(qCode)?.condition?.replace(/^./, (initial) => initial.toLowerCase())
  );
}

/** Says what happens to the subject, from the Q code and the keywords of the English text from `first` on. */
export function describeChange(first: Token, qCode = ''): string | undefined {
  if (ABSOLUTE_CONDITION_PATTERN.test(qCode))
    return qCode.endsWith('LC') ? 'closures' : 'limited availability';
  const condition = describeCondition(qCode);
  if (condition && !BROAD_CONDITION_PATTERN.test(qCode)) return condition;
  if (/^Q[IN]/.test(qCode) && containsWord(first, 'RANGE ANGLES SECTOR BEYOND')) return 'coverage limits';
  return qCode.endsWith('CS') ? condition : (describeEffect(first) ?? condition);
}
