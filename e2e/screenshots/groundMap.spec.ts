import { API_URL } from '../support/environment';
import { captureScreenshot, findButton, findText, signIn, test } from '../support/preview';

test('Map tab', async ({ page }) => {
  await signIn(page);
  await page.goto('/airports/EDDF?tab=map');
  await findButton(page, 'Zoom in').waitFor();
  await captureScreenshot(page, 'ground-map/whole-airport');
  for (let step = 0; step < 3; step++) await findButton(page, 'Zoom in').click();
  await captureScreenshot(page, 'ground-map/zoomed-in');

  await page.goto('/airports/KDFW?tab=map');
  await findText(page, 'Runways only').waitFor();
  await captureScreenshot(page, 'ground-map/runways-only');

  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.goto('/airports/LPPT?tab=map');
  await findText(page, 'Map not saved').waitFor();
  await captureScreenshot(page, 'ground-map/not-saved');
});
