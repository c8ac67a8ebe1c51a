import { DOCUMENT_STATUS_LABELS, type DocumentStatus } from '@downroute/aviation';
import {
  DOCUMENT_SECTION_TITLES,
  useClient,
  useDocuments,
  useRecordWrites,
  useSyncStatus,
} from '@downroute/client';
import { documentStatusColors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DocumentCard } from '../../components/documents/DocumentCard';
import { ReminderPermissionNotice } from '../../components/roster/ReminderPermissionNotice';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  Screen,
  Section,
  Skeleton,
  SplitColumns,
  Text,
} from '../../components/ui';

export function DocumentsScreen(): ReactElement {
  const navigation = useNavigation();
  const { refresh } = useClient();
  const documents = useDocuments();
  const writesById = useRecordWrites('document');
  const { hasAllRecords, error } = useSyncStatus();
  const addDocument = (): void => navigation.navigate('DocumentEditor', {});
  const listByStatus = (status: DocumentStatus): typeof documents =>
    documents.filter(({ expiry }) => expiry.status === status);

  function renderSection(status: DocumentStatus): ReactElement | null {
    const items = listByStatus(status);
    if (items.length === 0) return null;
    return (
      <Section title={DOCUMENT_SECTION_TITLES[status]} color={documentStatusColors[status]}>
        {items.map((item) => (
          <DocumentCard key={item.document.id} {...item} write={writesById.get(item.document.id)} />
        ))}
      </Section>
    );
  }

  function renderContent(): ReactElement {
    if (documents.length === 0 && !hasAllRecords)
      return error ? (
        <ErrorState title="Can't load your documents" error={error} onRetry={refresh} />
      ) : (
        <Skeleton />
      );
    if (documents.length === 0) {
      return (
        <EmptyState
          icon="id-card-outline"
          title="No documents yet"
          message="Add your licence, medical, passport and ratings. You get a reminder 90, 30 and 7 days before each expires."
        >
          <Button label="Add a document" icon="add" onPress={addDocument} />
        </EmptyState>
      );
    }
    return (
      <SplitColumns
        first={
          <>
            <Card>
              <Row>
                {(['expired', 'due', 'valid'] as const).map((status) => (
                  <Column key={status} fill align="center" accessible>
                    <Text
                      variant="largeValue"
                      color={listByStatus(status).length > 0 ? documentStatusColors[status] : undefined}
                    >
                      {listByStatus(status).length}
                    </Text>
                    <Text variant="label">{DOCUMENT_STATUS_LABELS[status]}</Text>
                  </Column>
                ))}
              </Row>
            </Card>
            <ReminderPermissionNotice />
            {renderSection('expired')}
            {renderSection('due')}
          </>
        }
        second={renderSection('valid')}
      />
    );
  }

  return (
    <Screen
      title="Documents"
      isWide
      actions={<IconButton icon="add" label="Add document" isTinted onPress={addDocument} />}
    >
      {renderContent()}
    </Screen>
  );
}
