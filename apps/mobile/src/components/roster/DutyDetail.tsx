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
  describeRestNotice,
  formatSectorName,
  formatLocalTime,
  type StoredDuty,
  UNDO_CALL_OUT_DIALOG,
  useDutyActions,
  useNow,
  useRecordWrites,
  useRests,
  useUndoCallOut,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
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
      <Touchable onPress={() => navigation.navigate('Airport', { icao })}>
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
  const { dep, arr, std, sta, isPositioning } = sector;
  return (
    <Card>
      <SectionHeader
        title={formatSectorName(sector, index)}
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

export function DutyDetail({ duty, onDelete }: { duty: StoredDuty; onDelete?: () => void }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { deleteDuty } = useDutyActions();
  const undoCallOut = useUndoCallOut();
  const writeError = useRecordWrites('duty').get(duty.id)?.error;
  const rest = useRests().get(duty.id);

  async function deleteWithUndo(): Promise<void> {
    onDelete?.();
    const undoDeletion = await deleteDuty(duty);
    showToast('Duty deleted', { label: 'Undo', onPress: () => undoDeletion().catch(showErrorToast) });
  }

  async function confirmUndoCallOut(): Promise<void> {
    if (await confirmAction(UNDO_CALL_OUT_DIALOG)) await undoCallOut(duty.id);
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
      {rest && <Notice icon="bed-outline" {...describeRestNotice(rest)} />}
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
