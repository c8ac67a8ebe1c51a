import { useLocation } from 'react-router';

interface ReturnState {
  returnPath: string;
}

/** Returns the navigation state with which another page can return to the current one. */
export function useReturnState(): ReturnState {
  const { pathname, search } = useLocation();
  return { returnPath: pathname + search };
}

export function useReturnPath(defaultPath: string): string {
  return (useLocation().state as ReturnState | null)?.returnPath ?? defaultPath;
}
