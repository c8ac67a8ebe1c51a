import { DOCUMENT_STATUS_LABELS, type DocumentStatus } from '@downroute/aviation';
import {
  DOCUMENT_SECTION_TITLES,
  type DocumentItem,
  useClient,
  useDocuments,
  useRecordWrites,
  useSyncStatus,
} from '@downroute/client';
import { documentStatusColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoAdd, IoIdCardOutline } from 'react-icons/io5';

import { DocumentCard } from '../../components/documents/DocumentCard';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Grid,
  Page,
  Section,
  Skeleton,
  StatRow,
} from '../../components/ui';

const STATUSES: DocumentStatus[] = ['expired', 'due', 'valid'];

function EmptyDocuments(): ReactElement {
  const { refresh } = useClient();
  const { hasAllRecords, error } = useSyncStatus();
  if (!hasAllRecords)
    return error ? (
      <ErrorState title="Can't load your documents" error={error} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  return (
    <EmptyState
      icon={IoIdCardOutline}
      title="No documents yet"
      message="Add your licence, medical, passport and ratings. Your phone reminds you 90, 30 and 7 days before each expires."
    />
  );
}

function DocumentSections({ documents }: { documents: DocumentItem[] }): ReactElement {
  const writesById = useRecordWrites('document');
  const groups = STATUSES.map((status) => ({
    status,
    items: documents.filter(({ expiry }) => expiry.status === status),
  }));
  const stats = groups.map(({ status, items }) => ({
    label: DOCUMENT_STATUS_LABELS[status],
    value: String(items.length),
    color: items.length > 0 ? documentStatusColors[status] : undefined,
  }));
  return (
    <>
      <Card isFlush>
        <StatRow stats={stats} />
      </Card>
      <Grid minimumWidth={320}>
        {groups
          .filter(({ items }) => items.length > 0)
          .map(({ status, items }) => (
            <Section
              key={status}
              title={DOCUMENT_SECTION_TITLES[status]}
              color={documentStatusColors[status]}
            >
              {items.map((item) => (
                <DocumentCard key={item.document.id} {...item} write={writesById.get(item.document.id)} />
              ))}
            </Section>
          ))}
      </Grid>
    </>
  );
}

export function DocumentsPage(): ReactElement {
  const documents = useDocuments();
  return (
    <Page title="Documents" actions={<Button label="Add document" icon={IoAdd} to="/documents/edit" />}>
      {documents.length > 0 ? <DocumentSections documents={documents} /> : <EmptyDocuments />}
    </Page>
  );
}
