export const RANK_LABELS = {
  captain: 'Captain',
  first_officer: 'First officer',
  second_officer: 'Second officer',
  other: 'Other',
} as const;

export type Rank = keyof typeof RANK_LABELS;
