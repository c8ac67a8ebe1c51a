import type { DutyType } from '@downroute/aviation';
import { DUTY_TYPE_OPTIONS } from '@downroute/client';
import type { ReactElement } from 'react';

import { ChipGroup } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';

const OPTIONS = DUTY_TYPE_OPTIONS.map((option) => ({ ...option, icon: DUTY_TYPE_ICONS[option.value] }));

export function DutyTypeChips(props: { value: DutyType; onChange: (type: DutyType) => void }): ReactElement {
  return <ChipGroup label="Duty type" options={OPTIONS} wrap {...props} />;
}
