import { createPilot } from '../support/api';
import { dropRosterFile, FLOATING_ROSTER_TEXT, getTimeInHours, storeDuty } from '../support/roster';
import { checkPage, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

test('home and roster pages', async ({ page }) => {
  await signIn(page);
  await page.getByRole('timer').waitFor();
  await checkPage(page, 'roster/home');
  await findLink(page, /^(Next duty|On duty)/i).click();
  await findLink(page, 'Edit duty').waitFor();
  await checkPage(page, 'roster/duty');
  await findLink(page, 'Edit duty').click();
  await findButton(page, 'Save duty').waitFor();
  await checkPage(page, 'roster/editor');
  await page.goto('/roster');
  await findLink(page, 'Next month').waitFor();
  await checkPage(page, 'roster/month');
});

test('import and call-out pages', async ({ page }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await findText(page, 'No duties yet').waitFor();
  await checkPage(page, 'roster/home-empty');
  await findLink(page, 'Import roster').click();
  await dropRosterFile(page, 'Not a calendar');
  await findText(page, 'No duties found in this file').waitFor();
  await checkPage(page, 'roster/import-unreadable');
  await dropRosterFile(page, FLOATING_ROSTER_TEXT);
  await findButton(page, 'UTC').click();
  await checkPage(page, 'roster/import-preview');

  await storeDuty(pilot, { type: 'standby', reportAt: getTimeInHours(-2), endAt: getTimeInHours(6) });
  await page.goto('/');
  await findButton(page, 'Called out').click();
  await checkPage(page, 'roster/called-out');
});

test('duty tool pages', async ({ page }) => {
  await signIn(page);
  const fieldsByPath = {
    'tools/max-fdp': { 'Report time': '1445' },
    'tools/block-time': { 'Off blocks': '2210', 'On blocks': '0135' },
    'tools/flight-time': { 'Take-off': '2225' },
    'settings/fdp-table': { 'Lowest limit': '0900' },
  };
  for (const [path, fields] of Object.entries(fieldsByPath)) {
    await page.goto(`/${path}`);
    for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
    await checkPage(page, `roster/${path.split('/')[1]}`);
  }
});
