import { callApi, createPilot } from '../support/api';
import { expect, findButton, findText, setOffline, signIn, test } from '../support/preview';

test("a favorite's map is saved ahead, and pans and zooms offline", async ({ page }) => {
  const pilot = await createPilot();
  await callApi('PUT', '/me/favorites/LEMD', undefined, pilot);
  await signIn(page, pilot.email);
  await page.waitForFunction(() => localStorage.getItem('ground-maps/LEMD'));
  await setOffline(page, true);
  await page.goto('/airports/LEMD?tab=map');
  const map = page.getByRole('img', { name: 'Ground map of LEMD' });
  const runwayLabel = map.getByText('18R', { exact: true });
  await expect(findText(page, /^Sample layout/)).toBeVisible();

  const start = (await runwayLabel.boundingBox())!;
  await page.mouse.move(200, 450);
  await page.mouse.down();
  await page.mouse.move(200, 550, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await runwayLabel.boundingBox())!.y).toBeGreaterThan(start.y + 50);

  const scale = page.getByLabel(/^North is up/);
  const initialScaleText = await scale.innerText();
  await findButton(page, 'Zoom in').click();
  await expect(scale).not.toHaveText(initialScaleText, { useInnerText: true });
});
