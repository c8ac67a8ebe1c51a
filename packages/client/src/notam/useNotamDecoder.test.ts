import { MAX_NOTAM_INPUT_LENGTH } from '@downroute/aviation';

import { FakeApi } from '../../tests/fakeApi';
import { renderClientHook, runAction } from '../../tests/renderClientHook';
import { startDevice, type TestDevice } from '../../tests/testDevice';
import { type NotamDecoder, useNotamDecoder } from '.';

const createNotam = (location: string): string =>
  `!${location} 05/044 ${location} TWY Q CLSD 2705030600-PERM`;

let device: TestDevice;
beforeEach(async () => {
  device = await startDevice(new FakeApi());
});

/** Runs each action on a mounted decoder, and returns its final state. */
async function runDecoder(...actions: ((decoder: NotamDecoder) => unknown)[]): Promise<NotamDecoder> {
  const hook = await renderClientHook(device.client, useNotamDecoder);
  for (const action of actions) await runAction(() => action(hook.getResult()));
  const decoder = hook.getResult();
  await hook.unmount();
  return decoder;
}

test('recent pastes survive a restart, newest first and without repeats', async () => {
  await runDecoder(
    ...['SEA', 'BOS', 'SEA'].map(
      (location) => (decoder: NotamDecoder) => decoder.decodeText(createNotam(location)),
    ),
  );
  await device.restart();

  expect((await runDecoder()).recentPastes.map(({ title }) => title)).toEqual(['SEA', 'BOS']);
});

test('the example is marked and is not kept', async () => {
  expect(await runDecoder((decoder) => decoder.decodeExample())).toMatchObject({
    result: { isExample: true },
    recentPastes: [],
  });
});

test('a file above the limit is refused without being read', async () => {
  const file = { byteCount: MAX_NOTAM_INPUT_LENGTH + 1, readText: jest.fn() };
  const { error } = await runDecoder((decoder) => decoder.decodeFile(() => Promise.resolve(file)));

  expect(error).toContain('2 MB');
  expect(file.readText).not.toHaveBeenCalled();
});

test.each([
  ['a PDF', '%PDF-1.7'],
  ['UTF-16 text', '\ufffd\ufffdA\0B\0'],
])('%s is refused with its cause', async (_, text) => {
  const file = { byteCount: text.length, readText: () => Promise.resolve(text) };

  expect((await runDecoder((decoder) => decoder.decodeFile(() => Promise.resolve(file)))).error).toContain(
    'not a plain text file',
  );
});

test('a refused input keeps the previous result', async () => {
  const decoder = await runDecoder(
    ({ decodeText }) => decodeText(createNotam('SEA')),
    ({ decodeClipboard }) => decodeClipboard(() => Promise.reject(new Error('denied'))),
  );

  expect(decoder.error).toContain('Nothing to paste');
  expect(decoder.result?.notams).toHaveLength(1);
});

test('clearing cancels a running decoding', async () => {
  const decoder = await runDecoder(({ decodeText, clearResult }) => {
    const decoding = decodeText(createNotam('SEA'));
    clearResult();
    return decoding;
  });

  expect(decoder).toMatchObject({ result: undefined, progress: undefined, recentPastes: [] });
});

test('a second input cancels the decoding of the first', async () => {
  const decoder = await runDecoder(({ decodeText }) =>
    Promise.all([decodeText(createNotam('SEA')), decodeText(createNotam('BOS'))]),
  );

  expect(decoder.recentPastes.map(({ title }) => title)).toEqual(['BOS']);
});
