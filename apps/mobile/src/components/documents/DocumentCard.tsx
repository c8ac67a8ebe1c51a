import { DOCUMENT_STATUS_LABELS, type DocumentType } from '@downroute/aviation';
import { type DocumentItem, formatDocumentDetail, type QueuedWrite } from '@downroute/client';
import { documentStatusColors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { WriteBadge } from '../logbook/WriteBadge';
import { Badge, Card, Column, Icon, type IconName, IconTile, Row, Text } from '../ui';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  licence: 'ribbon-outline',
  medical: 'medkit-outline',
  passport: 'globe-outline',
  rating: 'airplane-outline',
  other: 'document-text-outline',
};

export function DocumentCard({
  document,
  name,
  expiry,
  write,
}: DocumentItem & { write: QueuedWrite | undefined }): ReactElement {
  const navigation = useNavigation();
  const color = documentStatusColors[expiry.status];
  const detail = formatDocumentDetail(document);

  return (
    <Card
      color={expiry.status === 'valid' ? undefined : color}
      onPress={() => navigation.navigate('DocumentEditor', { id: document.id })}
    >
      <Row gap="md">
        <IconTile name={DOCUMENT_TYPE_ICONS[document.type]} size={44} color={color} />
        <Column fill gap="xs">
          <Text variant="strong">{name}</Text>
          {detail !== '' && <Text variant="caption">{detail}</Text>}
          <Row wrap>
            <Badge label={DOCUMENT_STATUS_LABELS[expiry.status]} color={color} />
            <Text variant="small" color={expiry.status === 'valid' ? undefined : color}>
              {expiry.text}
            </Text>
            <WriteBadge write={write} />
          </Row>
        </Column>
        {document.photoId !== null && <Icon name="image-outline" size={18} />}
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}
