import { callApi, createPilot } from '../support/api';
import { createNamedPilot, postReply, postTopic } from '../support/community';
import {
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

test('acceptance check 12: a posted topic shows its automatic category', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await openTab(page, 'Community');
  await findButton(page, 'New topic').click();
  await fillField(page, 'Title', 'Crosswind landing technique on the A320');
  await findButton(page, 'Back').click();

  await findButton(page, 'New topic').click();
  await findButton(page, 'Post').click();

  await expect(page.getByRole('heading', { name: 'Crosswind landing technique on the A320' })).toBeVisible();
  await expect(page.getByText('Ops', { exact: true }).filter({ visible: true }).last()).toBeVisible();
  await findButton(page, /^Options for topic/).click();
  await findButton(page, /Change category/).click();
  await findButton(page, /^Training/)
    .last()
    .click();
  await expect(findText(page, 'Moved to Training')).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'New topic').click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('');
});

test('replies arrive live, and a mention reaches the chosen pilot', async ({ page }) => {
  const [pilot, colleague] = [await createPilot(), await createNamedPilot()];
  const topicId = await postTopic(pilot, 'Anyone in Lisbon tonight?');
  await signIn(page, pilot.email);
  await page.goto(`/community/topics/${topicId}`);
  await findText(page, 'No replies yet').waitFor();

  await postReply(colleague, topicId, 'Landing at eight.');
  await expect(findText(page, 'Landing at eight.')).toBeVisible();
  await fillField(page, 'Your reply', `See you, @${colleague.name.slice(0, -1)}`);
  await findButton(page, new RegExp(`^Mention ${colleague.name}`)).click();
  await findButton(page, 'Post reply').click();

  await expect(page.getByRole('link', { name: `@${colleague.name}` })).toBeVisible();
  await expect
    .poll(() => callApi('GET', '/me/notifications/unread-count', undefined, colleague))
    .toEqual({ unreadCount: 1 });
  await page.goto('/community');
  await findButton(page, 'Mentions and replies, 1 unread').click();
  await findText(page, /^Replied to/).waitFor();
  await findButton(page, 'Back').click();
  await expect(findButton(page, 'Mentions and replies')).toBeVisible();
});

test('a saved airport opens its crew pages offline, and sends a note on reconnection', async ({ page }) => {
  const pilot = await createPilot();
  await callApi('PUT', '/me/favorites/LEMD', undefined, pilot);
  const spots = await callApi<{ items: { id: string; title: string }[] }>(
    'GET',
    '/airports/LEMD/spots',
    undefined,
    pilot,
  );
  await postReply(
    pilot,
    spots.items.find(({ title }) => title === 'Taberna La Hélice')!.id,
    'Go before nine.',
  );
  await signIn(page, pilot.email);
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.includes('"airport","LEMD"')).length === 4,
  );
  await setOffline(page, true);

  await page.goto('/airports/LEMD?tab=spots');
  await findText(page, 'Taberna La Hélice').click();
  await expect(findText(page, 'Go before nine.')).toBeVisible();
  await findButton(page, 'Back').click();
  await openTab(page, 'Noise');
  await findButton(page, 'Confirm').click();
  await expect(findText(page, /^Confirmed by .* just now/)).toBeVisible();
  await openTab(page, 'Notes');
  await findButton(page, 'Add a note').click();
  await page.getByRole('radio', { name: 'Fuel' }).last().click();
  await fillField(page, 'Note', 'The bowser was waiting on stand.');
  await findButton(page, 'Post').click();
  await expect(findText(page, 'Pending')).toBeVisible();

  await setOffline(page, false);
  await expect(findText(page, 'Pending')).toBeHidden();
  await expect(page.getByText('The bowser was waiting on stand.')).toHaveCount(1);
});

test('a tap on the map places a crew spot', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/airports/EKCH?tab=spots');
  await findButton(page, 'Add a crew spot').click();
  await fillField(page, 'Name', 'Harbour baths');
  await fillField(page, 'Description', 'Cold, but it wakes you up.');
  const map = findButton(page, 'Map around EKCH');
  const { width, height } = (await map.boundingBox())!;

  await map.click({ position: { x: width / 2 - 50, y: height / 2 - 50 } });
  await findButton(page, 'Post').click();

  await expect(findText(page, /^5\.\d km NW of EKCH · 0 replies/)).toBeVisible();
});
