import {
  confirmAction,
  DISCARD_CHANGES_DIALOG,
  type StoredDuty,
  useCallOutForm,
  useUndoCallOut,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { Choice, Dialog, Field, Form, Grid, showErrorToast, showToast, Text } from '../ui';
import { DutyTimeField, TimeModeField } from './DutyFields';
import { SectorList } from './SectorList';

export function CallOutDialog({
  standby,
  onClose,
}: {
  standby: StoredDuty;
  onClose: () => void;
}): ReactElement {
  const undoCallOut = useUndoCallOut();
  const form = useCallOutForm(standby, ({ id }) => {
    onClose();
    showToast('Standby changed to a flight duty', {
      label: 'Undo',
      onClick: () => undoCallOut(id).catch(showErrorToast),
    });
  });
  const { isDirty } = form.formState;

  async function closeDialog(): Promise<void> {
    if (!isDirty || (await confirmAction(DISCARD_CHANGES_DIALOG))) onClose();
  }

  return (
    <Dialog title="Called out" onClose={() => void closeDialog()}>
      <Form form={form} submitLabel="Confirm call-out">
        <Text as="p" variant="small">
          The report time is enough. Add the flights now or later.
        </Text>
        <Grid minimumWidth={140}>
          <DutyTimeField form={form} name="reportTime" label="Report time" />
          <TimeModeField value={form.values.timeMode} onChange={form.setTimeMode} />
        </Grid>
        {form.reportDateChoice && (
          <Field label="Report date (UTC)">
            <Choice label="Report date" appearance="segments" {...form.reportDateChoice} />
          </Field>
        )}
        <SectorList form={form} />
      </Form>
    </Dialog>
  );
}
