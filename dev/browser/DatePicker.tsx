import { type ReactElement, useState } from 'react';

import { Button, Sheet, TextField } from '../../apps/mobile/src/components/ui';
import type { DatePickerProps } from '../../apps/mobile/src/services/datePicker';

/** Takes the date as text, in the browser preview and in component tests. */
export function BrowserDatePicker({ title, value, onClose }: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid = /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text));
  return (
    <Sheet isVisible title={title} onClose={() => onClose(null)}>
      <TextField label="Date as YYYY-MM-DD" value={text} onChangeText={setText} />
      <Button label="Done" disabled={!isValid} onPress={() => onClose(text)} />
    </Sheet>
  );
}
