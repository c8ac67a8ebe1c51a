import {
  DUTY_TYPE_LABELS,
  findAirport,
  formatDuration,
  formatUtcTime,
  getAirportTimeZone,
  getMinutesBetween,
  MINUTE_MS,
  type Sector,
} from '@downroute/aviation';
import {
  confirmAction,
  describeRestNotice,
  formatLocalTime,
  formatSectorName,
  type StoredDuty,
  UNDO_CALL_OUT_DIALOG,
  useDuties,
  useDutyActions,
  useHomeBase,
  useNow,
  useRecordWrites,
  useRests,
  useUndoCallOut,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoAirplane, IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { Link, useNavigate, useParams } from 'react-router';

import { DutyOverview } from '../../components/roster/DutyOverview';
import { MissingDuty } from '../../components/roster/EmptyRoster';
import { getPeriodRosterPath } from '../../components/roster/paths';
import {
  Button,
  Card,
  Column,
  Grid,
  Notice,
  Page,
  Row,
  Section,
  showErrorToast,
  showToast,
  Text,
} from '../../components/ui';

function SectorEnd({
  icao,
  time,
  align,
}: {
  icao: string;
  time: Date;
  align: 'flex-start' | 'flex-end';
}): ReactElement {
  const airport = findAirport(icao);
  return (
    <Column fill align={align}>
      <Link to={`/airports/${icao}`}>
        <Text variant="code" color={colors.accent}>
          {icao}
        </Text>
      </Link>
      <Text variant="caption">{airport?.city ?? airport?.name}</Text>
      <Text variant="value">
        {formatUtcTime(time)} <Text variant="caption">{formatLocalTime(time, getAirportTimeZone(icao))}</Text>
      </Text>
    </Column>
  );
}

function SectorSummary({ sector, index }: { sector: Sector; index: number }): ReactElement {
  return (
    <Card>
      <Section
        title={formatSectorName(sector, index)}
        color={colors.text}
        detail={sector.isPositioning ? 'Positioning' : undefined}
      >
        <Row>
          <SectorEnd icao={sector.dep} time={sector.std} align="flex-start" />
          <Column align="center">
            <IoAirplane aria-hidden size={18} color={colors.accent} />
            <Text variant="caption">{formatDuration(getMinutesBetween(sector.std, sector.sta))}</Text>
          </Column>
          <SectorEnd icao={sector.arr} time={sector.sta} align="flex-end" />
        </Row>
      </Section>
    </Card>
  );
}

function DutyDetail({ duty }: { duty: StoredDuty }): ReactElement {
  const navigate = useNavigate();
  const now = useNow(MINUTE_MS);
  const { deleteDuty } = useDutyActions();
  const undoCallOut = useUndoCallOut();
  const writeError = useRecordWrites('duty').get(duty.id)?.error;
  const rest = useRests().get(duty.id);
  const rosterPath = getPeriodRosterPath(duty, useHomeBase().homeTimeZone);

  async function deleteWithUndo(): Promise<void> {
    const undoDeletion = await deleteDuty(duty);
    showToast('Duty deleted', { label: 'Undo', onClick: () => undoDeletion().catch(showErrorToast) });
    await navigate(rosterPath, { replace: true });
  }

  async function confirmUndoCallOut(): Promise<void> {
    if (await confirmAction(UNDO_CALL_OUT_DIALOG)) await undoCallOut(duty.id);
  }

  return (
    <Page
      title={DUTY_TYPE_LABELS[duty.type]}
      backTo={rosterPath}
      isNarrow={duty.sectors.length === 0}
      actions={
        <>
          {duty.callOut && (
            <Button
              label="Undo call-out"
              variant="secondary"
              onClick={() => confirmUndoCallOut().catch(showErrorToast)}
            />
          )}
          <Button
            label="Edit duty"
            icon={IoCreateOutline}
            variant="secondary"
            to={`/roster/edit?id=${duty.id}`}
          />
          <Button
            label="Delete duty"
            icon={IoTrashOutline}
            variant="danger"
            onClick={() => deleteWithUndo().catch(showErrorToast)}
          />
        </>
      }
    >
      {writeError && (
        <Notice
          tone="error"
          title="Not saved to your account"
          message={writeError.message}
          action={<Button label="Review" variant="text" to="/unsent-changes" />}
        />
      )}
      <Grid minimumWidth={420}>
        <Column gap="lg">
          <DutyOverview duty={duty} now={now} />
          {rest && <Notice {...describeRestNotice(rest)} />}
        </Column>
        {duty.sectors.length > 0 && (
          <Column gap="sm">
            {duty.sectors.map((sector, index) => (
              <SectorSummary key={sector.id} sector={sector} index={index} />
            ))}
          </Column>
        )}
      </Grid>
    </Page>
  );
}

export function DutyPage(): ReactElement {
  const { id } = useParams();
  const duty = useDuties().find((candidate) => candidate.id === id);
  return duty ? <DutyDetail duty={duty} /> : <MissingDuty />;
}
