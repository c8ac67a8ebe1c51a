import type { DutyType } from '../duty';

export type NonDutyKind = 'cancelled' | 'hotel' | 'transport' | 'rest' | 'office';
export type KeywordKind = DutyType | NonDutyKind | 'check_in' | 'check_out' | 'debrief' | 'pairing';

export interface Keyword {
  kind: KeywordKind;
  text: string;
  /** Offset of the keyword in the searched text. */
  index: number;
}

// Regular expression sources, matched as whole tokens without regard to case. A space also matches a
// hyphen or nothing. The leftmost match decides; at equal positions, the earlier row does.
const KEYWORD_PATTERNS: [KeywordKind, string][] = [
  ['cancelled', 'CANCELL?ED|CNLD?|CNX|CXLD?|STORNIERT|ANNULLIERT'],
  // These phrases contain a keyword of a later row, but describe flying.
  ['flight', 'WOFF|WDO|WORK(?:ING)? (?:ON )?(?:A )?(?:DAY OFF|OFF DAY)|TAKE OFF|OFF BLOCKS?'],
  [
    'sick_leave',
    '(?:OFF )?SICK(?:NESS)?|SCK|SIC?K\\d?|ILL(?:NESS)?|UNFIT|MEDICAL LEAVE|KRANK(?:HEIT)?|MALADIE|MALATTIA|ZIEK|BAJA',
  ],
  [
    'standby',
    '(?:HOTEL )?(?:STAND BY|[A-Z]{0,2}ST?BY[A-Z]{0,3}\\d{0,3})|S/BY?|[A-Z]SB[EL]|SB\\d{0,2}|SBA|[AH]SB|ON CALL|BEREITSCHAFT(?:SDIENST)?|IMAGINARIA|ASTREINTE',
  ],
  [
    'reserve',
    '(?:HOTEL )?RESERVE|RES(?!T)[A-Z]?\\d{0,2}|RSV\\d{0,2}|RAP|RISERVA|RESERVA|(?:SHORT|LONG) CALL',
  ],
  ['debrief', '(?:SIM )?DE BRIEF(?:ING)?'],
  ['check_out', 'CHECK OUT|C/O|SIGN (?:OFF|OUT)|RELEASE|DUTY END|END OF DUTY'],
  ['check_in', 'CHECK IN|C/I|SIGN (?:ON|IN)|REPORT(?:ING)?|RPT|SHOW(?: TIME)?|(?:SIM )?BRIEFING|DUTY START'],
  ['hotel', 'HOTEL|HOTAC|HTL|LAY OVER|LAY|L/O|NIGHT STOP|OVERNIGHT|ACCOMMODATION'],
  ['transport', 'PICK UP|P/U|DROP OFF|TAXI|SHUTTLE|TRANSFER|TRANSPORT(?:ATION)?|LIMO|GT|WAKE UP|COMMUTE'],
  [
    'training',
    'SIM(?:ULATOR)?\\d{0,3}|TRN|TRNG|TRG|TRAINING|RECURRENT|REFRESHER|COURSE|CORSO|CURSO|SCHULUNG|GROUND SCHOOL|E LEARNING|CBT|(?:EM)?CRM|SEP(?! \\d)|OPC|LPC|LOFT|LOE|FFS|CHECK RIDE|LINE CHECK',
  ],
  [
    'annual_leave',
    'A/L|ANNUAL|LEAVE|LVE|VAC(?:ATION)?|HOLIDAYS?|HOL|PTO|ABSENCE \\(U\\d?\\)|URLAUB|FERIEN?|VACACIONES|VACANCES|CONG[EÉ]S?|VAKANTIE',
  ],
  ['off', 'OFF|DAYS? OFF|[A-Z]?D/O|[GRW]DO|REST DAY|FREE|FREI|ORTSTAG|RIPOSO|LIBRE|REPOS'],
  ['rest', 'REST'],
  ['office', 'OFFICE|B[UÜ]RO(?:DIENST)?|ADMIN|MEETING|MEDICAL|GROUND DUTY'],
  ['pairing', 'PAIRING|TRIP|TOUR|ROTATION|SEQUENCE|PATTERN|UMLAUF'],
];

// These codes are also ordinary words or letters, so they count only in capitals at the start of the text.
const LEADING_CODE = /^[^A-Za-z0-9]*(AL|U|F|X|K|DO|ORT|CI|CO)(?=$|\s+[A-Z]{3,4}$|\s*[(:]|\s-\s)/;
const LEADING_CODE_KINDS: Record<string, KeywordKind> = {
  AL: 'annual_leave',
  U: 'annual_leave',
  F: 'off',
  X: 'off',
  DO: 'off',
  ORT: 'off',
  K: 'sick_leave',
  CI: 'check_in',
  CO: 'check_out',
};
// "AL" is a name ("Al") or an article in any other spelling, unless it is the whole text.
const ANNUAL_LEAVE_CODE = /(?:^|[^A-Za-zÀ-ÿ0-9])AL(?![A-Za-zÀ-ÿ0-9])|^[Aa]l$/;

let keywordExpression: RegExp | undefined;

function getKeywordExpression(): RegExp {
  keywordExpression ??= new RegExp(
    `(?:^|[^A-ZÀ-Ý0-9])(?:${KEYWORD_PATTERNS.map(([, source]) => `(${source.replace(/ /g, '[ -]?')})`).join('|')})(?![A-ZÀ-Ý0-9])`,
  );
  return keywordExpression;
}

/** Returns the first roster code or word in `text`. */
export function findKeyword(text: string): Keyword | undefined {
  const match = getKeywordExpression().exec(text.toUpperCase());
  const rowIndex = match?.slice(1).findIndex((group) => group !== undefined) ?? -1;
  const kind = KEYWORD_PATTERNS[rowIndex]?.[0];
  if (match && kind) return { kind, text: match[rowIndex + 1] ?? '', index: match.index };

  const leadingCode = LEADING_CODE.exec(text)?.[1] ?? '';
  const leadingKind = LEADING_CODE_KINDS[leadingCode];
  if (leadingKind) return { kind: leadingKind, text: leadingCode, index: 0 };
  const index = text.search(ANNUAL_LEAVE_CODE);
  return index < 0 ? undefined : { kind: 'annual_leave', text: 'AL', index };
}
