import { TIME_MODE_OPTIONS, type TimeMode } from '@downroute/client';
import type { ReactElement } from 'react';

import { Field, SegmentedControl } from '../../ui';

export function TimeModeField(props: {
  value: TimeMode;
  onChange: (timeMode: TimeMode) => void;
}): ReactElement {
  return (
    <Field label="Times in">
      <SegmentedControl label="Times in" options={TIME_MODE_OPTIONS} {...props} />
    </Field>
  );
}
