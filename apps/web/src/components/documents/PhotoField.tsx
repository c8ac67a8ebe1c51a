import { type DocumentEditor, useDocumentPhoto } from '@downroute/client';
import { type ReactElement, useRef } from 'react';
import { IoImageOutline } from 'react-icons/io5';

import { createPhotoUri, photoStore } from '../../services/photoStore';
import { Button, Card, EmptyState, ErrorState, Row, showErrorToast, Skeleton } from '../ui';
import styles from './PhotoField.module.css';

function PhotoPreview({ uri }: { uri: string }): ReactElement {
  return (
    <a href={uri} target="_blank" rel="noreferrer" title="Open at full size">
      <img src={uri} alt="Document photo" className={styles.photo} />
    </a>
  );
}

function StoredPhoto({ photoId }: { photoId: string }): ReactElement {
  const { data: uri, error, refetch } = useDocumentPhoto(photoStore, photoId);
  if (uri) return <PhotoPreview uri={uri} />;
  return error ? (
    <ErrorState title="Photo not in this browser yet" error={error} onRetry={refetch} />
  ) : (
    <Skeleton cardCount={1} />
  );
}

export function PhotoField({ editor: { values, changeValues } }: { editor: DocumentEditor }): ReactElement {
  const fileInput = useRef<HTMLInputElement>(null);
  const hasPhoto = (values.newPhotoUri ?? values.photoId) !== null;

  function choosePhoto(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (!file) return;
    createPhotoUri(file).then(
      (newPhotoUri) => changeValues({ newPhotoUri }),
      () => showErrorToast("This file can't be read as a photo. Choose a JPEG, PNG or WebP image."),
    );
    // Choosing the same file again must also fire the event.
    input.value = '';
  }

  return (
    <Card>
      {values.newPhotoUri ? (
        <PhotoPreview uri={values.newPhotoUri} />
      ) : (
        values.photoId !== null && <StoredPhoto photoId={values.photoId} />
      )}
      {!hasPhoto && (
        <EmptyState
          icon={IoImageOutline}
          title="No photo"
          message="Only you can see a photo, and it opens without a connection."
        />
      )}
      <input
        ref={fileInput}
        type="file"
        hidden
        accept="image/jpeg,image/png,image/webp"
        onChange={({ target }) => choosePhoto(target)}
      />
      <Row wrap justify="center">
        <Button
          label={hasPhoto ? 'Replace photo' : 'Choose photo'}
          icon={IoImageOutline}
          variant="secondary"
          onClick={() => fileInput.current?.click()}
        />
        {hasPhoto && (
          <Button
            label="Remove photo"
            variant="text"
            onClick={() => changeValues({ newPhotoUri: null, photoId: null })}
          />
        )}
      </Row>
    </Card>
  );
}
