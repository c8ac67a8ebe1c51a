import { FakeApi } from '../../tests/fakeApi';
import { renderClientHook, runAction } from '../../tests/renderClientHook';
import { startDevice } from '../../tests/testDevice';
import { useSavedTerms } from './useSavedTerms';

async function renderSavedTerms() {
  const device = await startDevice(new FakeApi());
  return { device, ...(await renderClientHook(device.client, useSavedTerms)) };
}

it('keeps starred terms across a restart', async () => {
  const { device, getResult, unmount } = await renderSavedTerms();
  await runAction(() =>
    Promise.all([getResult().setStarred('TSAT', true), getResult().setStarred('CTOT', true)]),
  );
  await unmount();
  await device.restart();
  const restarted = await renderClientHook(device.client, useSavedTerms);
  expect(restarted.getResult().starred).toEqual(['CTOT', 'TSAT']);
  await restarted.unmount();
});

it('keeps the ten newest recent terms, each once', async () => {
  const { getResult, unmount } = await renderSavedTerms();
  for (const abbreviation of 'ABCDEFGHIJKC') await runAction(() => getResult().addRecent(abbreviation));
  expect(getResult().recent.join('')).toBe('CKJIHGFEDB');
  await unmount();
});

it('rejects a star that cannot be stored', async () => {
  const { device, getResult, unmount } = await renderSavedTerms();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await runAction(() => expect(getResult().setStarred('TSAT', true)).rejects.toThrow());
  expect(getResult().starred).toEqual([]);
  await unmount();
});
