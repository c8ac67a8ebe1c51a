import type { FdpTableId } from '@downroute/aviation';
import type { ReactElement } from 'react';

import { Field, SegmentedControl } from '../ui';

const OPTIONS = [
  { value: 'easa', label: 'EASA' },
  { value: 'faa', label: 'FAA' },
  { value: 'custom', label: 'Own' },
] as const;

const HINTS: Record<FdpTableId, string> = {
  easa: 'ORO.FTL.205 table 2',
  faa: '14 CFR 117 table B',
  custom: 'The limits that you entered in Settings',
};

export function FdpTableControl(props: {
  value: FdpTableId;
  onChange: (id: FdpTableId) => void;
}): ReactElement {
  return (
    <Field label="FDP table" hint={HINTS[props.value]}>
      <SegmentedControl label="FDP table" options={OPTIONS} {...props} />
    </Field>
  );
}
