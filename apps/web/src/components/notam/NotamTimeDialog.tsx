import { type NotamListState, useNotamTimeForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, Column, Dialog, Grid, Row, TextField, TimeField } from '../ui';

interface NotamTimeDialogProps {
  state: NotamListState;
  onClose: () => void;
}

export function NotamTimeDialog({ state, onClose }: NotamTimeDialogProps): ReactElement {
  const { shortcuts, dateField, timeField, submit } = useNotamTimeForm(state, onClose);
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
