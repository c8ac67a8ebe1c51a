import { callApi, createPilot } from '../support/api';
import { createNamedPilot, postReply, postTopic } from '../support/community';
import { expect, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

const MARKUP = '<img src=x onerror="document.title=1"><b>bold</b>';

test('markup in a post, a reply and a name stays text', async ({ page }) => {
  const pilot = await createPilot({ displayName: '<b>Kim</b>' });
  const topicId = await postTopic(pilot, MARKUP, MARKUP);
  await signIn(page, pilot.email);
  await page.goto(`/community/topics/${topicId}`);

  await fillField(page, 'Your reply', MARKUP);
  await findButton(page, 'Post reply').click();

  await expect(page.getByLabel('Your reply')).toHaveValue('');
  await expect(page.getByRole('main').getByText(MARKUP)).toHaveCount(3);
  await expect(page.locator('main img, main b')).toHaveCount(0);
});

test('replies arrive live, and the keyboard picks a mention', async ({ page }) => {
  const [pilot, colleague] = [await createPilot(), await createNamedPilot()];
  const topicId = await postTopic(pilot, 'Anyone in Porto tonight?');
  const socketUrls: string[] = [];
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  await signIn(page, pilot.email);
  await page.goto(`/community/topics/${topicId}`);
  await findText(page, 'No replies yet').waitFor();

  await postReply(colleague, topicId, 'Landing at nine.');
  await expect(findText(page, 'Landing at nine.')).toBeVisible();
  await expect(findLink(page, /^Community.*1 new/i)).toBeVisible();
  await fillField(page, 'Your reply', `@${colleague.name.slice(0, -1)}`);
  await page.getByRole('option', { name: colleague.name }).waitFor();
  await page.keyboard.press('Enter');
  await page.keyboard.type('see you there');
  await page.keyboard.press('Control+Enter');

  await expect(findLink(page, `@${colleague.name}`)).toBeVisible();
  expect(
    socketUrls.filter((url) => url.includes('/realtime')).every((url) => url.endsWith('/realtime')),
  ).toBe(true);
});

test('a moderator restores a topic that three reports hid', async ({ page }) => {
  const author = await createNamedPilot();
  const title = `Reported by mistake, ${author.name}`;
  const targetId = await postTopic(author, title);
  for (let index = 0; index < 3; index++) {
    await callApi('POST', '/reports', { targetId, reason: 'spam' }, await createPilot());
  }
  await signIn(page, 'moderator@example.com');
  await page.goto(`/community?search=${author.name}`);
  await expect(findText(page, 'No topics found')).toBeVisible();

  await findLink(page, 'Reports').click();
  await findButton(page, 'Dismiss and restore').click();
  await expect(findText(page, title)).toBeHidden();
  await page.goBack();

  await expect(findText(page, title)).toBeVisible();
});

test('blocking an author removes their topic until they are unblocked', async ({ page }) => {
  const author = await createNamedPilot();
  const topicPath = `/community/topics/${await postTopic(author, 'A topic to block')}`;
  await signIn(page, (await createPilot()).email);
  await page.goto(topicPath);

  await findButton(page, /^Options for topic/).click();
  await findButton(page, `Block ${author.name}`).click();
  await findButton(page, 'Block').click();
  await page.waitForURL('/community');
  await page.goto(topicPath);
  await expect(findText(page, 'No longer available')).toBeVisible();
  await page.goto('/blocked-pilots');
  await findButton(page, 'Unblock').click();
  await findText(page, 'Nobody is blocked').waitFor();
  await page.goto(topicPath);

  await expect(page.getByRole('heading', { name: 'A topic to block' })).toBeVisible();
});

test('an uploaded cover photo appears on the profile', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/profile/edit');
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Choose cover photo').click();

  await (
    await fileChooser
  ).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await findButton(page, 'Remove cover photo').waitFor();
  await findButton(page, 'Save').click();

  await findLink(page, 'Edit profile').waitFor();
  await expect(page.getByAltText('Cover')).not.toHaveJSProperty('naturalWidth', 0);
});
