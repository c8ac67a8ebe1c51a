/** Concatenating the `text` of all segments gives the report. */
export interface ReportSegment {
  text: string;
  /** The glossary term that explains this group. */
  term?: string;
}

/** The term is the pattern's first capture, unless the rule names one. */
const TERM_RULES: [pattern: RegExp, term?: string][] = [
  [/^(METAR|SPECI|TAF|AMD|COR|AUTO|CAVOK|NOSIG|BECMG|TEMPO|INTER|PROB[34]0|RMK|NS[CW]|NCD|SKC|CLR|AO[12])$/],
  [/^(FEW|SCT|BKN|OVC|VV|VRB|FM|TL|SLP|T[XN]|WS)M?[\d/]/],
  [
    /^[+-]?((?:VC|MI|BC|PR|DR|BL|SH|TS|FZ)?(?:DZ|RA|SN|SG|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PO|SQ|FC|SS|DS)|TS|VCSH|VCTS)(?:DZ|RA|SN|PL|GR|GS)*$/,
  ],
  [/\d(KT|MPS|SM)$/],
  [/^R\d\d[LCR]?\/[PM]?\d{4}(?!\d)/, 'RVR'],
  [/^[QA]\d{4}$/, 'QNH'],
];

function findTerm(group: string): string | undefined {
  for (const [pattern, term] of TERM_RULES) {
    const match = pattern.exec(group);
    if (match) return term ?? match[1];
  }
  return undefined;
}

/** Marks the groups of a raw METAR or TAF that the glossary explains, without loading the glossary. */
export function splitReportTerms(text: string): ReportSegment[] {
  return text.split(/(\s+)/).map((group) => ({ text: group, term: findTerm(group) }));
}
