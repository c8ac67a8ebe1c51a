export function useAirportSaving(): void {}
