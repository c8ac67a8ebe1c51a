import {
  findAirport,
  formatDuration,
  formatUtcTime,
  getAirportTimeZone,
  getMinutesBetween,
  MINUTE_MS,
  type Sector,
} from '@downroute/aviation';
import {
  describeRest,
  formatLocalTime,
  type StoredDuty,
  useDutyActions,
  useNow,
  useRecordWrites,
  useRests,
  useUndoCallOut,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { confirmAction } from '../../store/dialog';
import {
  Button,
  Card,
  Column,
  Icon,
  Notice,
  Row,
  SectionHeader,
  showErrorToast,
  showToast,
  Text,
  Touchable,
} from '../ui';
import { DutyOverview } from './DutyOverview';

const REST_NOTICE_TONES = { neutral: 'info', good: 'info', warning: 'warning', danger: 'error' } as const;

function SectorEnd({
  icao,
  time,
  align,
}: {
  icao: string;
  time: Date;
  align: 'left' | 'right';
}): ReactElement {
  const navigation = useNavigation();
  const airport = findAirport(icao);
  return (
    <Column fill>
      <Touchable onPress={() => navigation.dispatch(StackActions.push('Airport', { icao }))}>
        <Text variant="code" color={colors.accent} align={align}>
          {icao}
        </Text>
        <Text variant="caption" numberOfLines={1} align={align}>
          {airport?.city ?? airport?.name}
        </Text>
        <Text variant="value" align={align}>
          {formatUtcTime(time)}{' '}
          <Text variant="caption">{formatLocalTime(time, getAirportTimeZone(icao))}</Text>
        </Text>
      </Touchable>
    </Column>
  );
}

function SectorSummary({ sector, index }: { sector: Sector; index: number }): ReactElement {
  const { flightNo, dep, arr, std, sta, isPositioning } = sector;
  return (
    <Card>
      <SectionHeader
        title={flightNo || `Sector ${index + 1}`}
        color={colors.text}
        detail={isPositioning ? 'Positioning' : undefined}
      />
      <Row>
        <SectorEnd icao={dep} time={std} align="left" />
        <Column align="center">
          <Icon name="airplane" size={18} color={colors.accent} />
          <Text variant="caption">{formatDuration(getMinutesBetween(std, sta))}</Text>
        </Column>
        <SectorEnd icao={arr} time={sta} align="right" />
      </Row>
    </Card>
  );
}

export function DutyDetail({ duty, onDeleted }: { duty: StoredDuty; onDeleted?: () => void }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { deleteDuty } = useDutyActions();
  const undoCallOut = useUndoCallOut();
  const writeError = useRecordWrites('duty').get(duty.id)?.error;
  const rest = useRests().get(duty.id);
  const restText = rest && describeRest(rest);

  async function deleteWithUndo(): Promise<void> {
    const undoDeletion = await deleteDuty(duty);
    onDeleted?.();
    showToast('Duty deleted', { label: 'Undo', onPress: () => undoDeletion().catch(showErrorToast) });
  }

  async function confirmUndoCallOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo the call-out?',
      message: 'The standby comes back, and this duty’s flights are removed.',
      confirmLabel: 'Undo call-out',
      isDestructive: true,
    });
    if (isConfirmed) await undoCallOut(duty.id);
  }

  return (
    <Column gap="lg">
      {writeError && (
        <Notice
          tone="error"
          title="Not saved to your account"
          message={writeError.message}
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
      <DutyOverview duty={duty} now={now} hasSectorLines={false} />
      {restText && (
        <Notice
          icon="bed-outline"
          tone={REST_NOTICE_TONES[restText.tone]}
          title={`Before this duty: ${restText.title.toLowerCase()}`}
          message={restText.note || undefined}
        />
      )}
      {duty.sectors.length > 0 && (
        <Column gap="sm">
          {duty.sectors.map((sector, index) => (
            <SectorSummary key={sector.id} sector={sector} index={index} />
          ))}
        </Column>
      )}
      <Column gap="sm">
        <Button
          label="Edit duty"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('DutyEditor', { id: duty.id })}
        />
        {duty.callOut && (
          <Button
            label="Undo call-out"
            icon="arrow-undo-outline"
            variant="secondary"
            onPress={() => confirmUndoCallOut().catch(showErrorToast)}
          />
        )}
        <Button
          label="Delete duty"
          icon="trash-outline"
          variant="danger"
          onPress={() => deleteWithUndo().catch(showErrorToast)}
        />
      </Column>
    </Column>
  );
}
