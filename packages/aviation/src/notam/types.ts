import type { Position } from '../airports';
import type { NotamInterpretation } from './language';
import type { RunwayCondition } from './runwayConditions/types';
import type { NotamSchedule } from './schedule/types';

export type NotamLayout = 'icao' | 'faa' | 'faaReport' | 'nats' | 'lido' | 'snowtam' | 'text';
export type NotamAction = 'new' | 'replace' | 'cancel';
export type NotamStatus = 'active' | 'inactive' | 'upcoming' | 'expired' | 'unknown';

/** The fields of item Q. Publishers leave any of them empty. */
export interface QLine {
  fir?: string;
  code?: string;
  traffic?: string;
  purpose?: string;
  scope?: string;
  lowerFlightLevel?: number;
  upperFlightLevel?: number;
  center?: Position;
  radiusNm?: number;
}

export interface NotamValidity {
  validFrom?: Date;
  /** Absent for PERM, UFN and an end that is missing or invalid. */
  validTo?: Date;
  /** Item B is WIE (with immediate effect). */
  isImmediate: boolean;
  isPermanent: boolean;
  isUntilFurtherNotice: boolean;
  /** An estimated end does not expire: the NOTAM applies until it is replaced or cancelled. */
  isEndEstimated: boolean;
}

export interface NotamParts {
  /** The part numbers that the input contains, ascending. */
  numbers: number[];
  count: number;
}

interface NotamHeader {
  id?: string;
  layout: NotamLayout;
  action: NotamAction;
  /** The NOTAM that this one replaces or cancels. */
  referencedId?: string;
  locations: string[];
  qLine?: QLine;
  /** Items F and G, as written. */
  lowerLimit?: string;
  upperLimit?: string;
  parts?: NotamParts;
  /** The notice as pasted. */
  rawText: string;
  /** The upper-cased body, without heading, validity or footer. */
  text: string;
  /** Messages for the pilot about what could not be read. */
  warnings: string[];
}

/** A notice split into fields, before its body and schedule are interpreted. */
export interface ParsedNotam extends NotamHeader {
  validity: NotamValidity;
  scheduleText?: string;
  /** The time in the CREATED footer, as written. */
  createdAtText?: string;
}

export interface DecodedNotam extends NotamHeader, NotamValidity, NotamInterpretation {
  qCode?: string;
  schedule?: NotamSchedule;
  runwayConditions: RunwayCondition[];
  /** The notice in the same input that replaces or cancels this one, and from when. */
  supersededBy?: { id?: string; action: NotamAction; at?: Date };
}

export interface DecodedBriefing {
  notams: DecodedNotam[];
  /** Page and section headings that belong to no notice. */
  skippedLines: string[];
}

export interface DecodeNotamOptions {
  /** Supplies the year that SNOWTAM and RSC times omit. Without it, their validity is unknown. */
  referenceTime?: Date;
}
