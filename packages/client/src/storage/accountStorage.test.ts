import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { createAccountStorage } from './accountStorage';
import { StorageError } from './types';

const LARGE_TEXT = '空🛫'.repeat(400_000);

function createFixture() {
  const values = new Map<string, string>();
  const deviceStorage = createMemoryStorage(values);
  return { values, deviceStorage, storage: createAccountStorage(deviceStorage, 'alex', randomUUID) };
}

test('stores a large value in parts that are valid UTF-8 under 1 MB', async () => {
  const { values, storage } = createFixture();
  await storage.write('large', LARGE_TEXT);
  for (const [key, value] of values) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
    values.set(key, Buffer.from(value).toString());
  }
  expect((await storage.read('large')) === LARGE_TEXT).toBe(true);
});

test('removes the parts of a replaced value', async () => {
  const { values, storage } = createFixture();
  await storage.write('large', LARGE_TEXT);
  await storage.write('large', 'small');
  expect(values.size).toBe(1);
});

test('keeps the previous value when the store fills during a write', async () => {
  const { values, deviceStorage, storage } = createFixture();
  await storage.write('large', 'previous');
  jest
    .spyOn(deviceStorage, 'setItem')
    .mockImplementation((key, value) =>
      values.size < 3
        ? Promise.resolve(void values.set(key, value))
        : Promise.reject(new Error('disk is full')),
    );
  await expect(storage.write('large', LARGE_TEXT)).rejects.toThrow(StorageError);
  expect([...values.values()]).toEqual(['"previous"']);
});

test('erase leaves other accounts, and refuses later writes', async () => {
  const { values, deviceStorage, storage } = createFixture();
  await createAccountStorage(deviceStorage, 'alexa', randomUUID).write('key', 1);
  await storage.write('key', 2);
  await storage.erase();
  await expect(storage.write('key', 3)).rejects.toThrow(StorageError);
  expect([...values.values()]).toEqual(['1']);
});
