import { createHash, randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { PinLock } from './pinLock';

let values: Map<string, string>;
let lock: PinLock;

async function restart(userId = 'alex', secureStorage = createMemoryStorage(values)): Promise<void> {
  const hashText = (text: string) => Promise.resolve(createHash('sha256').update(text).digest('hex'));
  lock = new PinLock({ userId, secureStorage, createSalt: randomUUID, hashText });
  await lock.load();
}

async function enterWrongPins(count: number): Promise<void> {
  for (let index = 0; index < count; index++) await lock.verifyPin('000000');
}

const getStatus = () => lock.state.getState().status;

beforeEach(async () => {
  jest.useFakeTimers();
  values = new Map();
  await restart();
  await lock.setPin('275913');
});
afterEach(() => jest.useRealTimers());

test('a cold start is locked until the right PIN', async () => {
  await restart();
  await enterWrongPins(1);
  expect(getStatus()).toBe('locked');
  await lock.verifyPin('275913');
  expect(getStatus()).toBe('unlocked');
});

test('only a salted hash is stored', async () => {
  const getStored = () => JSON.parse([...values.values()].join()) as { hash: string };
  const firstHash = getStored().hash;
  await lock.setPin('275913');
  expect(getStored().hash).not.toBe(firstHash);
  expect(Object.values(getStored())).not.toContain('275913');
});

test.each(['123', '1234567', '12a4'])('refuses the new PIN %s', async (digits) => {
  await expect(lock.setPin(digits)).rejects.toThrow(RangeError);
});

test('five wrong tries give a one-minute wait, and both survive a restart', async () => {
  await enterWrongPins(3);
  await restart();
  await enterWrongPins(2);
  await restart();
  jest.advanceTimersByTime(59_999);
  expect(await lock.verifyPin('275913')).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await lock.verifyPin('275913')).toBe(true);
});

test('the right PIN resets the count of wrong tries', async () => {
  await enterWrongPins(4);
  await lock.verifyPin('275913');
  expect(lock.state.getState().remainingAttempts).toBe(5);
});

test.each([
  [299_999, 'unlocked'],
  [300_000, 'locked'],
  [-1_000, 'locked'],
])('after %i ms in the background it is %s', (elapsedMs, expectedStatus) => {
  lock.setForeground(false);
  jest.setSystemTime(Date.now() + elapsedMs);
  lock.setForeground(false);
  lock.setForeground(true);
  expect(getStatus()).toBe(expectedStatus);
});

test("another account's PIN does not apply", async () => {
  await restart('sam');
  expect(getStatus()).toBe('unset');
});

test('a failed read does not offer to set a new PIN', async () => {
  await restart('alex', {
    ...createMemoryStorage(),
    getItem: () => Promise.reject(new Error('Keychain is locked.')),
  });
  expect(getStatus()).toBe('unreadable');
});
