import { createPilot } from '../support/api';
import { checkPage, fillField, findButton, findText, signIn, test } from '../support/web';

test('NOTAM decoder pages', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/tools/notam');
  await findText(page, 'Nothing decoded yet').waitFor();
  await checkPage(page, 'notam/empty');

  await findButton(page, /^Try an example/).click();
  await findText(page, '5 NOTAMs').waitFor();
  await checkPage(page, 'notam/result');
  await page.getByRole('radio', { name: /^Runway/ }).check();
  await findButton(page, 'Details').last().click();
  await checkPage(page, 'notam/runway-condition');
  await findButton(page, /^Change time/).click();
  await checkPage(page, 'notam/time');
  await page.keyboard.press('Escape');

  await fillField(page, 'NOTAM text', '!SEA 05/044 SEA TWY Q CLSD 2005030600-2005031800');
  await findButton(page, 'Decode').click();
  await findButton(page, /^SEA/).waitFor();
  await page.getByRole('radio', { name: 'In force', exact: true }).check();
  await findText(page, 'The filter hides every NOTAM').waitFor();
  await checkPage(page, 'notam/empty-filter');
});
