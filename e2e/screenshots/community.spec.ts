import { callApi, createPilot } from '../support/api';
import { postReply, postTopic } from '../support/community';
import {
  captureScreenshot,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

test('forum', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Community');
  await findText(page, /^Holding at Lambourne/).waitFor();
  await captureScreenshot(page, 'community/feed');
  await findText(page, /^Holding at Lambourne/).click();
  await findText(page, /^Same at Biggin/).waitFor();
  await captureScreenshot(page, 'community/topic');
  await fillField(page, 'Your reply', 'Thanks @');
  await findButton(page, /^Mention Priya/).waitFor();
  await captureScreenshot(page, 'community/mention');
  await fillField(page, 'Your reply', '');
  await findButton(page, /^Options for topic/).click();
  await findButton(page, /Report/).click();
  await captureScreenshot(page, 'community/report');
  await findButton(page, 'Close').click();
  await findButton(page, /Priya Raman.*Captain/)
    .first()
    .click();
  await findButton(page, 'Unfollow').waitFor();
  await captureScreenshot(page, 'community/profile');
  await page.getByRole('radio', { name: 'Replies' }).click();
  await findText(page, /^Reply in/).waitFor();
  await captureScreenshot(page, 'community/profile-replies');
});

test('own pages and composer', async ({ page }) => {
  await signIn(page);
  await page.goto('/community/mentions');
  await findText(page, /^Mentioned you in/).waitFor();
  await captureScreenshot(page, 'community/mentions');
  await page.goto('/profile/edit');
  await findText(page, 'Cover photo').waitFor();
  await captureScreenshot(page, 'community/profile-edit');
  await page.goto('/blocked-pilots');
  await findText(page, 'Nobody is blocked').waitFor();
  await captureScreenshot(page, 'community/blocked-pilots');

  await page.goto('/community/compose');
  await fillField(page, 'Title', 'Crosswind landing technique on the A320');
  await fillField(page, 'Details', 'How late do you leave the de-crab in gusts?');
  await captureScreenshot(page, 'community/composer');
  await setOffline(page, true);
  await findButton(page, 'Post').click();
  await findText(page, 'Pending').waitFor();
  await captureScreenshot(page, 'community/pending');
});

test('airport tabs', async ({ page }) => {
  await signIn(page);
  await page.goto('/airports/EDDF?tab=notes');
  await findText(page, /^Allow 20 minutes/).waitFor();
  await captureScreenshot(page, 'community/notes');
  await findButton(page, 'Add a note').click();
  await captureScreenshot(page, 'community/note-editor');
  await findButton(page, 'Back').click();
  await openTab(page, 'Noise');
  await findText(page, /^The night ban/).waitFor();
  await captureScreenshot(page, 'community/noise');
  await openTab(page, 'Crew spots');
  await findText(page, /^Main riverbank/).waitFor();
  await captureScreenshot(page, 'community/spots');
  await findText(page, /^Main riverbank/).click();
  await captureScreenshot(page, 'community/spot');
  await findButton(page, 'Back').click();
  await findButton(page, 'Add a crew spot').click();
  await findButton(page, 'Map around EDDF').click({ position: { x: 120, y: 70 } });
  await findButton(page, 'Use my location').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'community/spot-editor');
});

test('reports', async ({ page }) => {
  await signIn(page, 'moderator@example.com');
  await page.goto('/community/reports');
  await findText(page, 'Spam ×2').waitFor();
  await captureScreenshot(page, 'community/reports');
  await page.goto('/community');
  await findText(page, /^Holding at Lambourne/).waitFor();
  await setOffline(page, true);
  await fillField(page, 'Search topics', 'de-icing');
  await findText(page, 'Couldn’t load the topics').waitFor();
  await captureScreenshot(page, 'community/search-offline');
});

test('long names and empty lists', async ({ page }) => {
  const pilot = await createPilot();
  const author = await createPilot({
    displayName: 'Maximiliane Featherstonehaugh-Cholmondeley de la Peña',
    airline: 'Transcontinental and Intercoastal Airways Regional Express',
  });
  const { id: authorId } = await callApi<{ id: string }>('GET', '/me', undefined, author);
  const title =
    'Has anyone had the late runway change at Keflavík with a gusting crosswind and a contaminated taxiway?';
  const topicId = await postTopic(
    author,
    title,
    `The briefing is at https://example.com/${'winter-'.repeat(9)}`,
  );
  await postReply(author, topicId, `Twice last week, <@${authorId}>.`);
  await signIn(page, pilot.email);

  await page.goto(`/community/topics/${topicId}`);
  await findText(page, /^Twice last week/).waitFor();
  await captureScreenshot(page, 'community/long-topic');
  await findButton(page, /^Options for topic/).click();
  await captureScreenshot(page, 'community/long-menu');
  await page.goto(`/community/pilots/${authorId}`);
  await findText(page, title).waitFor();
  await captureScreenshot(page, 'community/long-profile');
  // The topic would otherwise head the feed in the other screenshots.
  await callApi('DELETE', `/posts/${topicId}`, undefined, author);
  await callApi('PUT', `/pilots/${authorId}/block`, undefined, pilot);
  await page.goto('/blocked-pilots');
  await findButton(page, 'Unblock').waitFor();
  await captureScreenshot(page, 'community/long-blocked');
  await page.goto(`/community/topics/${topicId}`);
  await findText(page, 'No longer available').waitFor();
  await captureScreenshot(page, 'community/deleted');

  await page.goto('/community');
  await page.getByRole('radio', { name: 'Following' }).click();
  await findText(page, 'Nothing from pilots you follow').waitFor();
  await captureScreenshot(page, 'community/following-empty');
  await page.goto('/airports/BIKF?tab=spots');
  await findText(page, 'No crew spots yet').waitFor();
  await captureScreenshot(page, 'community/spots-empty');
  await page.goto('/airports/BIKF/edit/spot');
  await findButton(page, 'Post').click();
  await findText(page, 'Enter the name of the place.').waitFor();
  await captureScreenshot(page, 'community/spot-editor-errors');
});
