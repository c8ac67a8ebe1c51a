import { checkPage, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

test('forum pages', async ({ page }) => {
  await signIn(page);
  await page.goto('/community');
  await findText(page, /^Holding at Lambourne/).waitFor();
  await checkPage(page, 'community/forum');
  await findText(page, /^Holding at Lambourne/).click();
  await findText(page, /^Same at Biggin/).waitFor();
  await checkPage(page, 'community/topic');
  await findButton(page, 'Options for reply by Alex Morgan').click();
  await checkPage(page, 'community/post-menu');
  await findButton(page, 'Edit').click();
  await page.getByRole('heading', { name: 'Edit reply' }).waitFor();
  await checkPage(page, 'community/reply-editor');
  await page.goBack();
  await findLink(page, /^Priya Raman/)
    .first()
    .click();
  await findButton(page, 'Unfollow').waitFor();
  await checkPage(page, 'community/profile');
  await page.getByRole('radio', { name: 'Replies' }).click();
  await findText(page, /^Reply in/).waitFor();
  await checkPage(page, 'community/profile-replies');
  await page.goto('/community/compose');
  await fillField(page, 'Title', 'Crosswind landing technique on the A320');
  await fillField(page, 'Details', 'How late do you leave the de-crab, @');
  await page.getByRole('option').first().waitFor();
  await checkPage(page, 'community/composer');
});

test('profile and moderation pages', async ({ page }) => {
  await signIn(page, 'moderator@example.com');
  const pageTexts = {
    'community/reports': 'Spam ×2',
    'profile/edit': 'Choose cover photo',
    'blocked-pilots': 'Nobody is blocked',
  };
  for (const [path, text] of Object.entries(pageTexts)) {
    await page.goto(`/${path}`);
    await findText(page, text).waitFor();
    await checkPage(page, `community/${path.replace('community/', '').replace('/', '-')}`);
  }
});

test('mentions and airport pages', async ({ page }) => {
  await signIn(page);
  const pages = [
    ['mentions', '/community/mentions', /^Mentioned you in/],
    ['note-editor', '/airports/EDDF/edit/note', /^Flight date/],
    ['noise-editor', '/airports/EDDF/edit/noise', /^10 to 2,000/],
    ['spot-editor', '/airports/EDDF/edit/spot', /^Click the map/],
    ['notes', '/airports/EDDF?tab=notes', /^Allow 20 minutes/],
    ['noise', '/airports/EGLL?tab=noise', /^Continuous descent/],
    ['spots', '/airports/EDDF?tab=spots', /^Main riverbank/],
  ] as const;
  for (const [name, path, text] of pages) {
    await page.goto(path);
    await findText(page, text).waitFor();
    await checkPage(page, `community/${name}`);
  }
  await findText(page, /^Main riverbank/).click();
  await findText(page, /^The bakery/).waitFor();
  await checkPage(page, 'community/spot');
});
