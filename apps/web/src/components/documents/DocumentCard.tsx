import { DOCUMENT_STATUS_LABELS, type DocumentType } from '@downroute/aviation';
import { type DocumentItem, formatDocumentDetail, type QueuedWrite } from '@downroute/client';
import { colors, documentStatusColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAirplaneOutline,
  IoChevronForward,
  IoDocumentTextOutline,
  IoGlobeOutline,
  IoImageOutline,
  IoMedkitOutline,
  IoRibbonOutline,
} from 'react-icons/io5';

import { WriteBadge } from '../logbook/WriteBadge';
import { Badge, Card, Column, IconTile, Row, Text } from '../ui';

const TYPE_ICONS: Record<DocumentType, IconType> = {
  licence: IoRibbonOutline,
  medical: IoMedkitOutline,
  passport: IoGlobeOutline,
  rating: IoAirplaneOutline,
  other: IoDocumentTextOutline,
};

export function DocumentCard({
  document,
  name,
  expiry,
  write,
}: DocumentItem & { write: QueuedWrite | undefined }): ReactElement {
  const color = documentStatusColors[expiry.status];
  const alertColor = expiry.status === 'valid' ? undefined : color;
  const detail = formatDocumentDetail(document);
  return (
    <Card color={alertColor} to={`/documents/edit/${document.id}`}>
      <Row gap="md">
        <IconTile icon={TYPE_ICONS[document.type]} size={44} color={color} />
        <Column fill gap="xs">
          <Text variant="strong">{name}</Text>
          {detail !== '' && <Text variant="caption">{detail}</Text>}
          <Row wrap>
            <Badge label={DOCUMENT_STATUS_LABELS[expiry.status]} color={color} />
            <Text variant="small" color={alertColor}>
              {expiry.text}
            </Text>
            <WriteBadge write={write} />
          </Row>
        </Column>
        {document.photoId !== null && <IoImageOutline title="Has a photo" color={colors.textSecondary} />}
        <IoChevronForward aria-hidden color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
