import type { TimeMode } from '@downroute/client';
import type { ReactElement } from 'react';

import { Field, SegmentedControl } from '../../ui';

const OPTIONS = [
  { value: 'utc', label: 'UTC' },
  { value: 'local', label: 'Local' },
] as const;

export function TimeModeField(props: {
  value: TimeMode;
  onChange: (timeMode: TimeMode) => void;
}): ReactElement {
  return (
    <Field label="Times in">
      <SegmentedControl label="Times in" options={OPTIONS} {...props} />
    </Field>
  );
}
