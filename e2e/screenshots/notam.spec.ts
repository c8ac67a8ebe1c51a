import { createBriefing } from '../../benchmarks/notam/briefing';
import { captureScreenshot, fillField, findButton, findText, signIn, test } from '../support/preview';

const DOUBTFUL_NOTAMS = `A0420/20 NOTAMN
Q) LFMM/QMXLC/IV/M/A/000/999/4544N00505E005
A) LFLL B) 2003020600 C) PERM
E) TWY T CLSD

A0431/20 NOTAMR A0420/20
Q) LFMM/QMXLC/IV/M/A/000/999/4544N00505E005
A) LFLL PART 1 OF 2 B) 2003090600 C) PERM
D) MON-FRI 0800-1700 EXC HOL
E) TWY T AND TWY TL CLSD DUE GRVTX WORKS`;

const FREE_TEXT_NOTAMS = `A0510/20 NOTAMN
Q) LFMM/QMDCH/IV/NBO/A/000/999/4544N00505E005
A) LFLL B) 2003020600 C) PERM
E) DECLARED DIST CHANGED:
RWY    TORA    TODA    ASDA    LDA
17R    3400    3460    3400    3100
35L    3400    3400    3460    3400

A0511/20 NOTAMN
Q) LFMM/QFAXX/IV/NBO/A/000/999/4544N00505E005
A) LFLL B) 2003020600 C) PERM
E) ACFT WITH WINGSPAN MORE THAN 52M SHALL REQ FOLLOW ME BFR LEAVING
APN C AND MAY EXP DLA OF UP TO 20 MIN, EXC MEDICAL FLT.`;

test('NOTAM decoder with a table and a long sentence', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/notam');
  await fillField(page, 'NOTAM text', FREE_TEXT_NOTAMS);
  await findButton(page, 'Decode').click();
  await findText(page, '2 NOTAMs').waitFor();
  await findButton(page, 'Original').last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'notam/free-text');
});

test('NOTAM decoder', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/notam');
  await findButton(page, 'Paste and decode').waitFor();
  await captureScreenshot(page, 'notam/empty');

  await findButton(page, /Try an example/).click();
  await findText(page, '5 NOTAMs').waitFor();
  await captureScreenshot(page, 'notam/results');
  await findButton(page, /^Change time/).click();
  await captureScreenshot(page, 'notam/time');
  await findButton(page, 'Close').click();
  await page.getByRole('radio', { name: /^Taxiway/ }).click();
  await captureScreenshot(page, 'notam/schedule');
  await findButton(page, 'Original').first().click();
  await findText(page, 'Purpose').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'notam/original');
  await page.getByRole('radio', { name: /^Runway/ }).click();
  await page.getByLabel(/^Last third/).evaluate((third) => third.scrollIntoView({ block: 'center' }));
  await captureScreenshot(page, 'notam/runway-condition');

  await page.reload();
  await fillField(page, 'NOTAM text', DOUBTFUL_NOTAMS);
  await findButton(page, 'Decode').click();
  await findText(page, '2 NOTAMs').waitFor();
  await captureScreenshot(page, 'notam/warnings');

  await page.reload();
  await findButton(page, /^LFLL/).waitFor();
  await findButton(page, 'Paste and decode').click();
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'notam/recent-and-error');
});

test('NOTAM decoder with a long briefing', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/notam');
  await fillField(page, 'NOTAM text', createBriefing(300));
  // The decoding runs in timers, so a paused clock holds its progress state.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  await findButton(page, 'Decode').click();
  await findText(page, /^Decoding…/).waitFor();
  await captureScreenshot(page, 'notam/decoding');
  await page.clock.resume();
  await findText(page, '300 NOTAMs').waitFor();
  await captureScreenshot(page, 'notam/long-briefing');
  await page.getByRole('radio', { name: 'In force', exact: true }).click();
  await findButton(page, 'Show all').waitFor();
  await captureScreenshot(page, 'notam/empty-filter');
});
