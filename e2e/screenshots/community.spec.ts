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
});
