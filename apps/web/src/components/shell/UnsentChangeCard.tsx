import { formatAge } from '@downroute/aviation';
import {
  listConflictDifferences,
  type QueuedWrite,
  useClient,
  useWriteFailure,
  WRITE_STATUS_LABELS,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { getCommunityEditPath } from '../../routes/communityEditors';
import { getLogbookEditPath } from '../../routes/logbookEditors';
import { getRosterEditPath } from '../../routes/rosterEditors';
import { Badge, Button, Card, Column, Row, Section, showErrorToast, Text } from '../ui';

function ConflictChoice({ write }: { write: QueuedWrite }): ReactElement {
  const { keepMine, keepTheirs } = useClient();
  // Log entries are compared on their own page, behind the PIN.
  const reviewPath = write.type === 'record.logEntry' ? getLogbookEditPath(write) : null;
  if (reviewPath) return <Button label="Review" variant="secondary" to={reviewPath} />;
  return (
    <>
      <Text variant="small">This was also changed on another device. Choose the version to keep.</Text>
      {listConflictDifferences(write).map(({ label, localValue, serverValue }) => (
        <Section key={label} title={label} color={colors.gold}>
          <Text>Mine: {localValue}</Text>
          <Text>Other device: {serverValue}</Text>
        </Section>
      ))}
      <Row wrap>
        <Button
          label="Keep mine"
          variant="secondary"
          onClick={() => keepMine(write.id).catch(showErrorToast)}
        />
        <Button
          label="Keep the other"
          variant="secondary"
          onClick={() => keepTheirs(write.id).catch(showErrorToast)}
        />
      </Row>
    </>
  );
}

function FailureChoice({ write }: { write: QueuedWrite }): ReactElement | null {
  const { retryWrite } = useClient();
  const failure = useWriteFailure(write);
  const editPath = getRosterEditPath(write) ?? getLogbookEditPath(write) ?? getCommunityEditPath(write);
  if (!failure) return null;
  const isRejected = write.status === 'rejected';

  return (
    <>
      <Text variant="small" color={colors.danger}>
        {failure.message}
      </Text>
      <Row wrap>
        {isRejected && editPath && <Button label="Edit" variant="secondary" to={editPath} />}
        {isRejected && (
          <Button
            label="Retry"
            variant="secondary"
            onClick={() => retryWrite(write.id).catch(showErrorToast)}
          />
        )}
        <Button
          label="Discard"
          variant="danger"
          onClick={() => failure.confirmDiscard().catch(showErrorToast)}
        />
      </Row>
    </>
  );
}

export function UnsentChangeCard({ write, now }: { write: QueuedWrite; now: Date }): ReactElement {
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="strong">{write.label}</Text>
          <Text variant="caption">Saved {formatAge(new Date(write.createdAt), now)}</Text>
        </Column>
        <Badge
          label={WRITE_STATUS_LABELS[write.status]}
          color={write.status === 'pending' ? colors.gold : colors.danger}
        />
      </Row>
      {write.status === 'conflict' && <ConflictChoice write={write} />}
      <FailureChoice write={write} />
    </Card>
  );
}
