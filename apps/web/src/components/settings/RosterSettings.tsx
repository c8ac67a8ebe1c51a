import { FDP_TABLE_NAMES, type FdpTableId } from '@downroute/aviation';
import { REPORT_LEAD_OPTIONS, useFdpTable, useSettings } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoGridOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { FdpTableField } from '../roster/DutyFields';
import { Card, Choice, Field, ListRow, Section, showErrorToast } from '../ui';

const FDP_TABLE_PATH = '/settings/fdp-table';

export function RosterSettings(): ReactElement {
  const navigate = useNavigate();
  const { settings, updateSettings } = useSettings();
  const fdpTable = useFdpTable();

  function selectFdpTable(id: FdpTableId): void {
    if (id === 'custom' && !settings.customFdpTable) void navigate(FDP_TABLE_PATH);
    else updateSettings({ fdpTable: id }).catch(showErrorToast);
  }

  return (
    <Section title="Roster">
      <Card>
        <Field
          label="Reminder before report"
          hint="Your phone gives the reminder, silently while you are on leave."
        >
          <Choice
            label="Reminder before report"
            options={REPORT_LEAD_OPTIONS}
            value={settings.reportLeadMin}
            onChange={(reportLeadMin) => void updateSettings({ reportLeadMin }).catch(showErrorToast)}
          />
        </Field>
        <FdpTableField value={fdpTable.id} onChange={selectFdpTable} />
      </Card>
      <Card isFlush>
        <ListRow
          title={FDP_TABLE_NAMES.custom}
          subtitle="Enter your operator’s limits"
          icon={IoGridOutline}
          iconColor={colors.gold}
          to={FDP_TABLE_PATH}
        />
      </Card>
    </Section>
  );
}
