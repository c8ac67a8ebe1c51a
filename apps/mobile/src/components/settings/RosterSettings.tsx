import { FDP_TABLE_NAMES, type FdpTableId } from '@downroute/aviation';
import { REPORT_LEAD_OPTIONS, useFdpTable, useSettings } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../services/context';
import { FdpTableControl } from '../roster/FdpTableControl';
import { ReminderPermissionNotice } from '../roster/ReminderPermissionNotice';
import { Card, ChipGroup, Field, ListGroup, ListRow, Section, showErrorToast } from '../ui';

export function RosterSettings(): ReactElement {
  const navigation = useNavigation();
  const { openExactAlarmSettings } = useServices().push;
  const { settings, updateSettings } = useSettings();
  const fdpTable = useFdpTable();

  function selectFdpTable(id: FdpTableId): void {
    if (id === 'custom' && !settings.customFdpTable) navigation.navigate('FdpTable');
    else updateSettings({ fdpTable: id }).catch(showErrorToast);
  }

  return (
    <>
      <Section title="Reminders">
        <ReminderPermissionNotice />
        <Card>
          <Field label="Time before report" hint="Reminders are silent while you are on leave.">
            <ChipGroup
              label="Time before report"
              options={REPORT_LEAD_OPTIONS}
              value={settings.reportLeadMin}
              onChange={(reportLeadMin) => void updateSettings({ reportLeadMin }).catch(showErrorToast)}
              wrap
            />
          </Field>
        </Card>
        {openExactAlarmSettings && (
          <ListGroup>
            <ListRow
              title="Allow alarms"
              subtitle="Without it, Android can delay a reminder"
              icon="alarm-outline"
              onPress={openExactAlarmSettings}
            />
          </ListGroup>
        )}
      </Section>
      <Section title="Max FDP">
        <Card>
          <FdpTableControl value={fdpTable.id} onChange={selectFdpTable} />
        </Card>
        <ListGroup>
          <ListRow
            title={FDP_TABLE_NAMES.custom}
            subtitle="Enter your operator’s limits"
            icon="grid-outline"
            iconColor={colors.gold}
            onPress={() => navigation.navigate('FdpTable')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
