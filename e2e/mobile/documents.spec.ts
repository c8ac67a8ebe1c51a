import { callApi, createPilot } from '../support/api';
import { API_URL } from '../support/environment';
import { getDateFromToday, pickSpecimenPhoto, readRecords } from '../support/logbook';
import {
  chooseDate,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';
import { listScheduledReminders } from '../support/roster';

const AMBER = 'rgb(255, 184, 48)';

test('acceptance check 9: a document that expires in 20 days is amber and has a 7-day reminder', async ({
  page,
}) => {
  // Reykjavik keeps UTC all year, so the home base's date is the UTC date.
  const pilot = await createPilot({ homeBase: 'BIKF' });
  await signIn(page, pilot.email);
  await openTab(page, 'More');
  await findButton(page, /Documents/).click();
  await findButton(page, 'Add a document').click();
  await chooseDate(page, 'Expiry date', getDateFromToday(20));
  await findButton(page, 'Save document').click();

  const badge = findButton(page, /Expires in 20 days/).getByText('Due', { exact: true });
  await expect(badge).toHaveCSS('color', AMBER);
  const fireAt = `${getDateFromToday(13)}T09:00:00Z`;
  await expect
    .poll(() => listScheduledReminders(page))
    .toMatchObject([{ title: 'Medical expires in 7 days', fireAt: new Date(fireAt), isMuted: false }]);
  await expect
    .poll(() => callApi('GET', '/me/reminders', undefined, pilot))
    .toMatchObject({ reminders: [{ kind: 'expiry', fireAt, state: 'scheduled' }] });
});

test('a failed upload keeps the form, and the photo then opens offline on another device', async ({
  page,
}) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await page.goto('/documents');
  await findButton(page, 'Add a document').click();
  await fillField(page, 'Number', 'MED-42');
  await chooseDate(page, 'Expiry date', getDateFromToday(200));
  await pickSpecimenPhoto(page);
  await setOffline(page, true);
  await findButton(page, 'Save document').click();
  await expect(findText(page, /The photo was not uploaded/)).toBeVisible();

  await setOffline(page, false);
  await findButton(page, 'Retry').click();
  await expect
    .poll(async () => (await readRecords(pilot)).documents)
    .toMatchObject([{ number: 'MED-42', photoId: expect.any(String) }]);

  const countStoredPhotos = () =>
    page.evaluate(async () => (await (await caches.open('photos')).keys()).length);
  await page.evaluate(async () => {
    localStorage.clear();
    await caches.delete('photos');
  });
  const download = page.waitForResponse(
    (response) => response.url().startsWith(`${API_URL}/media/`) && response.request().method() === 'GET',
  );
  await signIn(page, pilot.email);
  await download;
  await expect.poll(countStoredPhotos).toBe(1);
  await setOffline(page, true);
  await page.goto('/documents');
  await findButton(page, /MED-42/).click();
  await expect(findButton(page, 'View photo').locator('img')).toHaveJSProperty('naturalWidth', 900);
});
