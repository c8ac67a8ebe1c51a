import { useNotamTimeForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, Column, Dialog, Grid, Row, TextField, TimeField } from '../ui';

interface NotamTimeDialogProps {
  time: Date;
  /** Receives null for the present. */
  onChoose: (time: Date | null) => void;
  onClose: () => void;
}

export function NotamTimeDialog({ time, onChoose, onClose }: NotamTimeDialogProps): ReactElement {
  const { shortcuts, dateField, timeField, submit } = useNotamTimeForm(time, (chosenTime) => {
    onChoose(chosenTime);
    onClose();
  });
  return (
    <Dialog title="In force at" onClose={onClose}>
      <Row wrap gap="xs">
        {shortcuts.map(({ label, select }) => (
          <Button key={label} label={label} variant="secondary" onClick={select} />
        ))}
      </Row>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          submit();
        }}
      >
        <Column gap="lg">
          <Grid minimumWidth={160}>
            <TextField type="date" {...dateField} />
            <TimeField {...timeField} />
          </Grid>
          <Button type="submit" label="Show NOTAMs in force" />
        </Column>
      </form>
    </Dialog>
  );
}
