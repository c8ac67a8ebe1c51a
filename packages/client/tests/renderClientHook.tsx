import { act, create, type ReactTestRenderer } from 'react-test-renderer';
import { ClientProvider, type Client } from '../src';

Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

/** Runs `action` and then the timers through which TanStack Query notifies its observers. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 10));
  });
}

export async function renderClientHook<Result>(client: Client, useHook: () => Result) {
  const results: Result[] = [];
  function Probe(): null {
    results.push(useHook());
    return null;
  }
  let renderer: ReactTestRenderer;
  await act(() => {
    renderer = create(
      <ClientProvider client={client}>
        <Probe />
      </ClientProvider>,
    );
    return Promise.resolve();
  });
  await runAction(() => undefined);
  return {
    getResult: () => results[results.length - 1] as Result,
    unmount: () => runAction(() => renderer.unmount()),
  };
}
