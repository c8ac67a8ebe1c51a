import { DUTY_TYPE_LABELS, DUTY_TYPES, type DutyType } from '@downroute/aviation';
import type { ReactElement } from 'react';

import { ChipGroup } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';

const OPTIONS = DUTY_TYPES.map((type) => ({
  value: type,
  label: DUTY_TYPE_LABELS[type],
  icon: DUTY_TYPE_ICONS[type],
}));

export function DutyTypeChips(props: { value: DutyType; onChange: (type: DutyType) => void }): ReactElement {
  return <ChipGroup label="Duty type" options={OPTIONS} wrap {...props} />;
}
