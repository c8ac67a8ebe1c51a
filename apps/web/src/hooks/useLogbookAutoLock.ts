export function useLogbookAutoLock(): void {}
