import type { ReactElement } from 'react';

import { ElapsedTimeCalculator } from '../../components/tools/ElapsedTimeCalculator';

export function FlightTimeScreen(): ReactElement {
  return <ElapsedTimeCalculator title="Flight time" startLabel="Take-off" endLabel="Landing" />;
}
