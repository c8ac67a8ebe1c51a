import { formatAge } from '@downroute/aviation';
import {
  listConflictDifferences,
  type QueuedWrite,
  useClient,
  useWriteFailure,
  WRITE_STATUS_LABELS,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { getCommunityEditAction } from '../../navigation/routes/communityEditors';
import { getLogbookEditAction } from '../../navigation/routes/logbookEditors';
import { getRosterEditAction } from '../../navigation/routes/rosterEditors';
import { Badge, Button, Card, Column, Divider, Row, showErrorToast, Text } from '../ui';

function ConflictChoice({ write }: { write: QueuedWrite }): ReactElement {
  const navigation = useNavigation();
  const { keepMine, keepTheirs } = useClient();
  // Log entries are compared on their own screen, behind the PIN.
  const reviewAction = write.type === 'record.logEntry' ? getLogbookEditAction(write) : null;
  if (reviewAction)
    return <Button label="Review" variant="secondary" onPress={() => navigation.dispatch(reviewAction)} />;
  return (
    <>
      <Text variant="small">This was also changed on another device. Choose the version to keep.</Text>
      {listConflictDifferences(write).map(({ label, localValue, serverValue }) => (
        <Fragment key={label}>
          <Divider />
          <Text variant="label" color={colors.gold}>
            {label}
          </Text>
          <Row align="flex-start">
            <Column fill>
              <Text variant="caption">Mine</Text>
              <Text selectable>{localValue}</Text>
            </Column>
            <Column fill>
              <Text variant="caption">Other device</Text>
              <Text selectable>{serverValue}</Text>
            </Column>
          </Row>
        </Fragment>
      ))}
      <Row wrap>
        <Button
          label="Keep mine"
          variant="secondary"
          isCompact
          onPress={() => keepMine(write.id).catch(showErrorToast)}
        />
        <Button
          label="Keep the other"
          variant="secondary"
          isCompact
          onPress={() => keepTheirs(write.id).catch(showErrorToast)}
        />
      </Row>
    </>
  );
}

function FailureChoice({ write }: { write: QueuedWrite }): ReactElement | null {
  const navigation = useNavigation();
  const { retryWrite } = useClient();
  const failure = useWriteFailure(write);
  const editAction =
    getRosterEditAction(write) ?? getLogbookEditAction(write) ?? getCommunityEditAction(write);
  if (!failure) return null;
  const isRejected = write.status === 'rejected';

  return (
    <>
      <Text variant="small" color={colors.danger}>
        {failure.message}
      </Text>
      <Row wrap>
        {isRejected && editAction && (
          <Button
            label="Edit"
            variant="secondary"
            isCompact
            onPress={() => navigation.dispatch(editAction)}
          />
        )}
        {isRejected && (
          <Button
            label="Retry"
            variant="secondary"
            isCompact
            onPress={() => retryWrite(write.id).catch(showErrorToast)}
          />
        )}
        <Button
          label="Discard"
          variant="danger"
          isCompact
          onPress={() => failure.confirmDiscard().catch(showErrorToast)}
        />
      </Row>
    </>
  );
}

export function UnsentChangeCard({ write, now }: { write: QueuedWrite; now: Date }): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{write.label}</Text>
        <Row wrap justify="space-between">
          <Text variant="caption">Saved {formatAge(new Date(write.createdAt), now)}</Text>
          <Badge
            label={WRITE_STATUS_LABELS[write.status]}
            color={write.status === 'pending' ? colors.gold : colors.danger}
          />
        </Row>
      </Column>
      {write.status === 'conflict' && <ConflictChoice write={write} />}
      <FailureChoice write={write} />
    </Card>
  );
}
