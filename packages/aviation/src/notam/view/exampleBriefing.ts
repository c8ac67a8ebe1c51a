import { DAY_MS, HOUR_MS } from '../../time/format';

/** Formats `time` as YYMMDDhhmm. */
function formatDateTimeGroup(time: Date): string {
  return time.toISOString().replace(/\D/g, '').slice(2, 12);
}

/** Returns invented notices in four formats, dated around `now` so that their statuses differ. */
export function createExampleBriefing(now: Date): string {
  const hourMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const formatOffset = (offsetMs: number): string => formatDateTimeGroup(new Date(hourMs + offsetMs));
  const year = formatOffset(0).slice(0, 2);
  const observationTime = formatOffset(-HOUR_MS).slice(2);
  return `A1204/${year} NOTAMN
Q) EGTT/QMRLC/IV/NBO/A/000/999/5129N00028W005
A) EGLL B) ${formatOffset(-2 * HOUR_MS)} C) ${formatOffset(5 * HOUR_MS)}
E) RWY 09L/27R CLSD DUE WIP

A1187/${year} NOTAMN
Q) EGTT/QMXLC/IV/M/A/000/999/5129N00028W005
A) EGLL B) ${formatOffset(-3 * DAY_MS)} C) ${formatOffset(20 * DAY_MS)} EST
D) MON-FRI 2230-0430, SAT 0600-1400
E) TWY B BTN TWY F AND TWY G CLSD TO ACFT WINGSPAN MORE THAN 65M

A1210/${year} NOTAMN
Q) EGTT/QICAS/I/NBO/A/000/999/5129N00028W005
A) EGLL B) ${formatOffset(4 * HOUR_MS)} C) ${formatOffset(2 * DAY_MS)}
E) ILS RWY 27L U/S DUE MAINT

SWEN0412 ENGM ${observationTime}
(SNOWTAM 0412
ENGM
${observationTime} 01L 5/3/2 100/100/75 NR/04/06 WET/WET SNOW/SLUSH
RWY 01L CHEMICALLY TREATED.)

!JFK ${formatOffset(0).slice(2, 4)}/214 JFK OBST CRANE 403812N0734650W (0.4NM SW JFK) 195FT (182FT AGL) FLAGGED AND LGTD DLY SR-SS ${formatOffset(-DAY_MS)}-${formatOffset(30 * DAY_MS)}`;
}
