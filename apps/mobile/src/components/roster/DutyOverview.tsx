import { isWorkingType } from '@downroute/aviation';
import { type DutyNote, type StoredDuty, useDutyStatus, useUndoCallOut } from '@downroute/client';
import { colors, dutyToneColors, dutyTypeColors, spacing } from '@downroute/theme';
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useReminderStatusStore } from '../../store/reminderStatus';
import { Button, Column, Icon, type IconName, Row, showErrorToast, showToast, Text } from '../ui';
import { CallOutSheet } from './CallOutSheet';
import { DutyCard } from './DutyCard';
import { DutyGaugeRing } from './DutyGaugeRing';
import { DutyReadouts } from './DutyReadouts';

const NOTE_ICONS: Record<DutyNote['kind'], IconName> = {
  fdp: 'hourglass-outline',
  callOut: 'call-outline',
  reminder: 'notifications-outline',
  mutedReminder: 'notifications-off-outline',
  estimate: 'help-circle-outline',
};

function Note({ note: { kind, text, tone } }: { note: DutyNote }): ReactElement {
  const color = tone === 'neutral' ? colors.textSecondary : dutyToneColors[tone];
  return (
    <Row align="flex-start" style={styles.note}>
      <Icon name={NOTE_ICONS[kind]} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.noteText}>
        {text}
      </Text>
    </Row>
  );
}

interface DutyOverviewProps extends Omit<ComponentProps<typeof DutyCard>, 'status'> {
  duty: StoredDuty;
  now: Date;
}

/** A duty's gauge, countdown, card and notes, with Called out for an active standby. */
export function DutyOverview({ duty, now, ...cardProps }: DutyOverviewProps): ReactElement {
  const status = useDutyStatus(duty, now);
  const undoCallOut = useUndoCallOut();
  const canNotify = useReminderStatusStore((state) => state.permission === 'granted');
  // Held while the sheet is open, so that what the pilot typed survives the end of the standby.
  const [calledOutStandby, setCalledOutStandby] = useState<StoredDuty>();
  const [lastCallOut, setLastCallOut] = useState<{ dutyId: string }>();
  const color = dutyTypeColors[duty.type];

  // The toast waits for the sheet to unmount, because an open sheet hosts the toasts.
  const offerUndo = useEffectEvent((dutyId: string) =>
    showToast('Standby changed to a flight duty', {
      label: 'Undo',
      onPress: () => undoCallOut(dutyId).catch(showErrorToast),
    }),
  );
  useEffect(() => lastCallOut && offerUndo(lastCallOut.dutyId), [lastCallOut]);

  function finishCallOut(dutyId: string): void {
    setCalledOutStandby(undefined);
    setLastCallOut({ dutyId });
  }

  return (
    <Column gap="md">
      {status.milestone && isWorkingType(duty.type) && (
        <Row gap="md">
          <DutyGaugeRing gauge={status.gauge} neutralColor={color} />
          <DutyReadouts milestone={status.milestone} color={color} />
        </Row>
      )}
      <DutyCard duty={duty} status={status} {...cardProps} />
      {status.canBeCalledOut && (
        <Button label="Called out" icon="call" variant="gold" onPress={() => setCalledOutStandby(duty)} />
      )}
      {status.notes.length > 0 && (
        <Column gap="xs">
          {status.notes
            .filter(({ kind }) => canNotify || kind !== 'reminder')
            .map((note) => (
              <Note key={note.kind} note={note} />
            ))}
        </Column>
      )}
      {calledOutStandby && (
        <CallOutSheet
          standby={calledOutStandby}
          onClose={() => setCalledOutStandby(undefined)}
          onSaved={finishCallOut}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs }, noteText: { flex: 1 } });
