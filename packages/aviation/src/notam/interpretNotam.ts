import { HOUR_MS } from '../time/format';
import { MONTH_PATTERN, parseNotamTime, parseYearlessTime } from './dateTime';
import { interpretNotamBody, type NotamInterpretation, type TextSegment } from './language';
import { assessRunwayConditions } from './runwayConditions/assess';
import { findFieldConditions } from './runwayConditions/fieldConditions';
import { parseGrfSnowtam } from './runwayConditions/grfSnowtam';
import { parseLegacySnowtam } from './runwayConditions/legacySnowtam';
import type { RunwayCondition, SnowtamReport } from './runwayConditions/types';
import { findScheduleInText } from './schedule/findSchedule';
import { parseSchedule } from './schedule/parseSchedule';
import type { NotamSchedule } from './schedule/types';
import type { DecodedNotam, NotamValidity, ParsedNotam } from './types';
import { UNKNOWN_VALIDITY } from './validity';

interface Content {
  interpretation: NotamInterpretation;
  runwayConditions: RunwayCondition[];
  validity: NotamValidity;
}

const YEARLESS_TIME = String.raw`((?:${MONTH_PATTERN})\s+\d\d\s+\d{4})`;
const RSC_VALIDITY = new RegExp(String.raw`VALID\s+${YEARLESS_TIME}\s+-\s+${YEARLESS_TIME}`, 'g');
/** ICAO location prefixes of the states whose notices the FAA publishes, with schedules in the body. */
const FAA_LOCATION = /^(?:K|P[AFGHOP]|T[IJ])/;

/** Returns the validity from the earliest of `startTimes` to the latest of `endTimes`. */
function spanValidity(startTimes: (Date | undefined)[], endTimes: (Date | undefined)[]): NotamValidity {
  const sortTimes = (times: (Date | undefined)[]): Date[] =>
    times.filter((time) => time !== undefined).sort((left, right) => left.getTime() - right.getTime());
  return { ...UNKNOWN_VALIDITY, validFrom: sortTimes(startTimes)[0], validTo: sortTimes(endTimes).pop() };
}

/** Returns the time near which a report without a year was issued. */
function findIssueTime({ createdAtText }: ParsedNotam, referenceTime: Date | undefined): Date | undefined {
  return (createdAtText ? parseNotamTime(createdAtText.trim()) : undefined) ?? referenceTime;
}

function interpretPassages(
  { passages, runwayConditions }: SnowtamReport,
  locations: string[],
): NotamInterpretation {
  const freeText = passages.filter((passage) => !passage.isDecoded).map((passage) => passage.text.trim());
  const remarks = interpretNotamBody({
    text: freeText.filter(Boolean).join('\n'),
    locations,
    hasOwnSummary: runwayConditions.length > 0,
  });
  const decodedLines = passages.filter((passage) => passage.isDecoded).map((passage) => passage.text);
  const decodedText = decodedLines.join('\n') + (remarks.plainText && decodedLines.length > 0 ? '\n' : '');
  const decodedSegment: TextSegment = { kind: 'text', text: decodedText };
  return {
    ...remarks,
    segments: [decodedSegment, ...remarks.segments],
    plainText: decodedText + remarks.plainText,
  };
}

function interpretSnowtam(notam: ParsedNotam, referenceTime: Date | undefined): Content {
  const { text, locations } = notam;
  const issueTime = findIssueTime(notam, referenceTime);
  const report = /^B\)/.test(text) ? parseLegacySnowtam(text) : parseGrfSnowtam(text);
  // The SNOWTAM is issued with its latest observation; earlier ones are repeated for other runways.
  const observationTimes = report.observationTimes.map((time) => parseYearlessTime(time, issueTime));
  const issuedAt = spanValidity([], observationTimes).validTo;
  const validTo = issuedAt && new Date(issuedAt.getTime() + report.validityHours * HOUR_MS);
  return {
    interpretation: interpretPassages(report, locations),
    runwayConditions: report.runwayConditions,
    validity: { ...UNKNOWN_VALIDITY, validFrom: issuedAt, validTo },
  };
}

function findRscValidity(text: string, referenceTime: Date | undefined): NotamValidity {
  const matches = [...text.matchAll(RSC_VALIDITY)];
  return spanValidity(
    matches.map((match) => parseYearlessTime(match[1] ?? '', referenceTime)),
    matches.map((match) => parseYearlessTime(match[2] ?? '', referenceTime)),
  );
}

function interpretBody(notam: ParsedNotam, referenceTime: Date | undefined): Content {
  const { text, qLine, locations, validity, action } = notam;
  const runwayConditions = findFieldConditions(text);
  return {
    interpretation: interpretNotamBody({
      text,
      qCode: qLine?.code,
      locations,
      hasOwnSummary: action === 'cancel' || runwayConditions.length > 0,
    }),
    runwayConditions,
    validity:
      runwayConditions.length > 0 && !validity.validFrom
        ? findRscValidity(text, findIssueTime(notam, referenceTime))
        : validity,
  };
}

/** Returns the fields in which the notice's action or its runway report overrides the reading of the text. */
function getOverrides(notam: ParsedNotam, content: Content): Partial<NotamInterpretation> | undefined {
  const { interpretation, runwayConditions } = content;
  if (notam.action === 'cancel') {
    return {
      summary: `Cancels ${notam.referencedId ?? 'an earlier NOTAM'}`,
      severity: 'information',
      closures: [],
    };
  }
  if (runwayConditions.length === 0) {
    return interpretation.summary ? undefined : { summary: 'No text', severity: 'caution' };
  }
  return assessRunwayConditions(runwayConditions, notam.text, interpretation);
}

function findSchedule({
  scheduleText,
  text,
  layout,
  locations,
  validity,
}: ParsedNotam): NotamSchedule | undefined {
  if (scheduleText) return parseSchedule(scheduleText, validity);
  const hasItemD = layout === 'nats' || (layout === 'icao' && !FAA_LOCATION.test(locations[0] ?? ''));
  return hasItemD || layout === 'snowtam' ? undefined : findScheduleInText(text, layout, validity);
}

export function interpretNotam(notam: ParsedNotam, referenceTime: Date | undefined): DecodedNotam {
  const interpret = notam.layout === 'snowtam' ? interpretSnowtam : interpretBody;
  const content = interpret(notam, referenceTime);
  const schedule = findSchedule(notam);
  const scheduleWarnings =
    schedule?.isParsed === false
      ? [`The schedule “${schedule.rawText}” was not understood. Check the original.`]
      : [];
  const { validity } = content;
  const overrides = getOverrides(notam, content);
  const interpretation = overrides ? { ...content.interpretation, ...overrides } : content.interpretation;
  // The fields are listed because spreading several objects into one is measurably slower.
  return {
    id: notam.id,
    layout: notam.layout,
    action: notam.action,
    referencedId: notam.referencedId,
    locations: notam.locations,
    qLine: notam.qLine,
    qCode: notam.qLine?.code,
    lowerLimit: notam.lowerLimit,
    upperLimit: notam.upperLimit,
    parts: notam.parts,
    rawText: notam.rawText,
    text: notam.text,
    schedule,
    runwayConditions: content.runwayConditions,
    warnings: notam.warnings.concat(scheduleWarnings),
    validFrom: validity.validFrom,
    validTo: validity.validTo,
    isImmediate: validity.isImmediate,
    isPermanent: validity.isPermanent,
    isUntilFurtherNotice: validity.isUntilFurtherNotice,
    isEndEstimated: validity.isEndEstimated,
    segments: interpretation.segments,
    plainText: interpretation.plainText,
    unknownTerms: interpretation.unknownTerms,
    wordCount: interpretation.wordCount,
    unknownWordCount: interpretation.unknownWordCount,
    foreignWordCount: interpretation.foreignWordCount,
    summary: interpretation.summary,
    category: interpretation.category,
    severity: interpretation.severity,
    runways: interpretation.runways,
    taxiways: interpretation.taxiways,
    closures: interpretation.closures,
  };
}
