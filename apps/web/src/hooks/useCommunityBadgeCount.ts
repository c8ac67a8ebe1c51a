export function useCommunityBadgeCount(): number {
  return 0;
}
