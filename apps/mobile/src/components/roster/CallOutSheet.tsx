import { confirmAction, DISCARD_CHANGES_DIALOG, type StoredDuty, useCallOutForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { Column, Field, Row, SegmentedControl, Sheet, SubmitButton, Text } from '../ui';
import { DutyTimeField } from './editor/DutyTimeField';
import { SectorList } from './editor/SectorList';
import { TimeModeField } from './editor/TimeModeField';

interface CallOutSheetProps {
  standby: StoredDuty;
  onClose: () => void;
  onSaved: (dutyId: string) => void;
}

export function CallOutSheet({ standby, onClose, onSaved }: CallOutSheetProps): ReactElement {
  const form = useCallOutForm(standby, ({ id }) => onSaved(id));
  const { isDirty } = form.formState;

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmAction(DISCARD_CHANGES_DIALOG))) onClose();
  }

  return (
    <Sheet isVisible title="Called out" onClose={() => void closeSheet()}>
      <Text variant="small">The report time is enough. Add the flights now or later.</Text>
      <Row gap="md" align="flex-start">
        <Column fill>
          <DutyTimeField form={form} name="reportTime" label="Report time" />
        </Column>
        <Column fill>
          <TimeModeField value={form.values.timeMode} onChange={form.setTimeMode} />
        </Column>
      </Row>
      {form.reportDateChoice && (
        <Field label="Report date (UTC)">
          <SegmentedControl label="Report date" {...form.reportDateChoice} />
        </Field>
      )}
      <SectorList form={form} />
      <SubmitButton label="Confirm call-out" form={form} />
    </Sheet>
  );
}
