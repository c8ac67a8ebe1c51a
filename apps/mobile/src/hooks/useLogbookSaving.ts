export function useLogbookSaving(): void {}
