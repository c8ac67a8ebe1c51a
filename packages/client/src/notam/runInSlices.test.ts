import { runInSlices } from './runInSlices';

/** Each step takes 30 ms of the fake clock. */
function* createSteps(stepCount: number): Generator<number, string> {
  for (let index = 1; index <= stepCount; index++) {
    jest.setSystemTime(Date.now() + 30);
    yield index / stepCount;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('reports the progress between slices, and resolves with the result', async () => {
  const fractions: number[] = [];

  const result = await runInSlices(createSteps(5), { onProgress: (fraction) => fractions.push(fraction) });

  expect([fractions, result]).toEqual([[0.4, 0.8], 'result']);
});

test('runs no further step after an abort', async () => {
  const controller = new AbortController();
  const steps = createSteps(5);

  const result = await runInSlices(steps, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect([result, steps.next().value]).toEqual([undefined, 0.6]);
});
