/** An absent field was not reported. */
export interface RunwayThird {
  /** The runway condition code (RWYCC), from 6 (dry) to 0. */
  conditionCode?: number;
  /** The estimated friction of a legacy SNOWTAM, such as "medium to good". It is not a condition code. */
  estimatedFriction?: string;
  /** Usually one; FICON and RSC reports can name two, as in "10 PCT ICE AND 90 PCT DRY SN". */
  contaminants: Contaminant[];
}

export interface Contaminant {
  /** In lower case, such as "wet snow". Absent when only coverage or depth was reported. */
  description?: string;
  coveragePercent?: number;
  /** With its unit, such as "3 mm" or "1/8 in". */
  depth?: string;
}

export interface RunwayCondition {
  /** As written. The thirds are in the direction of this designator, or of its first half. */
  runway: string;
  thirds: RunwayThird[];
  /** False when the report gives one description for the whole runway. */
  isReportedByThird: boolean;
}

export interface SnowtamReport {
  runwayConditions: RunwayCondition[];
  /** Observation times as MMDDhhmm. */
  observationTimes: string[];
  validityHours: number;
  /** The report in order: decoded sentences, and free text that is still to be interpreted. */
  passages: { text: string; isDecoded: boolean }[];
}
