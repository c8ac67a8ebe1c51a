import { useNotamTimeForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, Chip, DateField, Row, Sheet, TimeField } from '../ui';

interface NotamTimeSheetProps {
  time: Date;
  /** Receives null for the present. */
  onChoose: (time: Date | null) => void;
  onClose: () => void;
}

/** Opens when it is mounted. */
export function NotamTimeSheet({ time, onChoose, onClose }: NotamTimeSheetProps): ReactElement {
  const { shortcuts, dateField, timeField, submit } = useNotamTimeForm(time, (chosenTime) => {
    onChoose(chosenTime);
    onClose();
  });
  return (
    <Sheet isVisible title="In force at" onClose={onClose}>
      <Row wrap gap="xs">
        {shortcuts.map(({ label, select }) => (
          <Chip key={label} label={label} onPress={select} />
        ))}
      </Row>
      <DateField {...dateField} />
      <TimeField {...timeField} />
      <Button label="Show NOTAMs in force" onPress={submit} />
    </Sheet>
  );
}
