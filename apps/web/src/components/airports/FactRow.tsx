import type { Fact } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { StatRow } from '../ui';

const TONE_COLORS = { warning: colors.gold, danger: colors.danger };

export function FactRow({ facts }: { facts: readonly Fact[] }): ReactElement {
  return <StatRow stats={facts.map((fact) => ({ ...fact, color: fact.tone && TONE_COLORS[fact.tone] }))} />;
}
