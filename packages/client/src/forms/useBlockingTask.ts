import { useState } from 'react';

interface BlockingTask {
  isRunning: boolean;
  /** Rejects when `task` throws or rejects. */
  runTask: (task: () => unknown) => Promise<void>;
}

/** A timer that starts within an animation frame fires after that frame is drawn. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Runs synchronous work that can take seconds, after the screen has drawn `isRunning`. */
export function useBlockingTask(): BlockingTask {
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => unknown): Promise<void> {
    setIsRunning(true);
    try {
      await waitForNextFrame();
      await task();
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
