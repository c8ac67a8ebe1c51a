import type { ReactElement } from 'react';

import { ElapsedTimeCalculator } from '../../components/tools/ElapsedTimeCalculator';

export function BlockTimeScreen(): ReactElement {
  return <ElapsedTimeCalculator title="Block time" startLabel="Off blocks" endLabel="On blocks" />;
}
