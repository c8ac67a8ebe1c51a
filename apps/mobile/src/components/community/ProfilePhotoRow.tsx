import { useProfilePhoto } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../services/context';
import type { PhotoSource } from '../../services/photos';
import { Button, Column, IconButton, Row, showErrorToast, Text } from '../ui';

export function ProfilePhotoRow({
  purpose,
  label,
}: {
  purpose: 'avatar' | 'cover';
  label: string;
}): ReactElement {
  const { photos } = useServices();
  const { url, isSaving, errorMessage, savePhoto, retry } = useProfilePhoto(purpose);
  const noun = label.toLowerCase();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photos.pickPhoto(source);
    if (result.status === 'picked') savePhoto(await photos.createUploadFile(result.uri));
    if (result.status === 'denied')
      showErrorToast('Allow Downroute to use the camera in your device settings.');
  }

  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <Text variant="strong">{label}</Text>
        </Column>
        {isSaving && <ActivityIndicator color={colors.accent} aria-label="Uploading" />}
        {url !== null && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${noun}`}
            color={colors.danger}
            disabled={isSaving}
            onPress={() => savePhoto(null)}
          />
        )}
        <IconButton
          icon="camera-outline"
          label={`Take ${noun}`}
          isTinted
          disabled={isSaving}
          onPress={() => pickPhoto('camera').catch(showErrorToast)}
        />
        <IconButton
          icon="images-outline"
          label={`Choose ${noun}`}
          isTinted
          disabled={isSaving}
          onPress={() => pickPhoto('library').catch(showErrorToast)}
        />
      </Row>
      {errorMessage !== undefined && (
        <Row>
          <Column fill>
            <Text variant="small" role="alert" color={colors.danger}>
              {errorMessage}
            </Text>
          </Column>
          <Button label="Retry" variant="secondary" isCompact onPress={retry} />
        </Row>
      )}
    </Column>
  );
}
