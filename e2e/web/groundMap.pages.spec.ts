import { checkPage, expect, findButton, signIn, test } from '../support/web';

test('the ground map follows the mouse and the keyboard', async ({ page }) => {
  await signIn(page);
  await page.goto('/airports/EDDF?tab=map');
  const map = page.getByRole('img', { name: /^Ground map of EDDF/ });
  const getLabelLeft = async (): Promise<number> => (await map.getByText('07C').boundingBox())!.x;
  const initialLeft = await getLabelLeft();
  await checkPage(page, 'ground-map/whole-airport');

  await map.press('ArrowLeft');
  await expect.poll(getLabelLeft).toBeCloseTo(initialLeft + 80, 0);

  await map.dragTo(map, { sourcePosition: { x: 150, y: 100 }, targetPosition: { x: 100, y: 100 } });
  await expect.poll(getLabelLeft).toBeCloseTo(initialLeft + 30, 0);

  await expect(findButton(page, 'Zoom out')).toBeDisabled();
  await page.mouse.wheel(0, -100);
  await expect(findButton(page, 'Zoom out')).toBeEnabled();

  await findButton(page, 'Show the whole airport').click();
  for (let step = 0; step < 3; step++) await findButton(page, 'Zoom in').click();
  await checkPage(page, 'ground-map/zoomed-in');
});
