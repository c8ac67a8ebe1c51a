import { type DocumentEditor, useDocumentPhoto } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { useServices } from '../../services/context';
import type { PhotoSource } from '../../services/photos';
import { Button, Column, ErrorState, Field, IconButton, Row, showErrorToast, Skeleton } from '../ui';
import { PhotoPreview } from './PhotoPreview';

function StoredPhoto({ photoId }: { photoId: string }): ReactElement {
  const { data: uri, error, refetch } = useDocumentPhoto(useServices().photos, photoId);
  if (uri) return <PhotoPreview uri={uri} />;
  return error ? (
    <ErrorState title="Photo not on this device yet" error={error} onRetry={refetch} />
  ) : (
    <Skeleton cardCount={1} />
  );
}

export function PhotoField({ editor }: { editor: DocumentEditor }): ReactElement {
  const { photos } = useServices();
  const { values, changeValues } = editor;

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photos.pickPhoto(source);
    if (result.status === 'picked') changeValues({ newPhotoUri: result.uri });
    if (result.status === 'denied')
      showErrorToast('Allow Downroute to use the camera in your device settings.');
  }

  return (
    <Field label="Photo" hint="Only you can see it, and it opens without a connection.">
      {values.newPhotoUri ? (
        <PhotoPreview uri={values.newPhotoUri} />
      ) : (
        values.photoId !== null && <StoredPhoto photoId={values.photoId} />
      )}
      <Row>
        <Column fill>
          <Button
            label="Camera"
            icon="camera-outline"
            variant="secondary"
            isCompact
            onPress={() => pickPhoto('camera').catch(showErrorToast)}
          />
        </Column>
        <Column fill>
          <Button
            label="Library"
            icon="images-outline"
            variant="secondary"
            isCompact
            onPress={() => pickPhoto('library').catch(showErrorToast)}
          />
        </Column>
        {(values.newPhotoUri ?? values.photoId) !== null && (
          <IconButton
            icon="close"
            label="Remove photo"
            color={colors.danger}
            isTinted
            onPress={() => changeValues({ newPhotoUri: null, photoId: null })}
          />
        )}
      </Row>
    </Field>
  );
}
