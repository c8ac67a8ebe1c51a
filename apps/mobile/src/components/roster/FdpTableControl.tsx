import type { FdpTableId } from '@downroute/aviation';
import { FDP_TABLE_HINTS, FDP_TABLE_OPTIONS } from '@downroute/client';
import type { ReactElement } from 'react';

import { Field, SegmentedControl } from '../ui';

export function FdpTableControl(props: {
  value: FdpTableId;
  onChange: (id: FdpTableId) => void;
}): ReactElement {
  return (
    <Field label="FDP table" hint={FDP_TABLE_HINTS[props.value]}>
      <SegmentedControl label="FDP table" options={FDP_TABLE_OPTIONS} {...props} />
    </Field>
  );
}
