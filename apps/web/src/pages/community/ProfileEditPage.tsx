import { useOwnPilot, useProfileForm, useProfilePhoto, useSession } from '@downroute/client';
import { type ReactElement, useRef } from 'react';
import { IoImageOutline } from 'react-icons/io5';

import { ProfileFields } from '../../components/auth/ProfileFields';
import { EditorPage } from '../../components/community/EditorPage';
import { ProfileBanner } from '../../components/community/ProfileBanner';
import { Button, Card, Notice, Row } from '../../components/ui';

function PhotoButtons({ purpose, noun }: { purpose: 'avatar' | 'cover'; noun: string }): ReactElement {
  const { url, isSaving, errorMessage, savePhoto, retry } = useProfilePhoto(purpose);
  const fileInput = useRef<HTMLInputElement>(null);
  return (
    <Row wrap>
      <input
        ref={fileInput}
        type="file"
        hidden
        accept="image/jpeg,image/png,image/webp"
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) savePhoto(file);
          // Choosing the same file again must also fire the event.
          target.value = '';
        }}
      />
      <Button
        label={`Choose ${noun}`}
        icon={IoImageOutline}
        variant="secondary"
        isLoading={isSaving}
        onClick={() => fileInput.current?.click()}
      />
      {url && (
        <Button label={`Remove ${noun}`} variant="text" disabled={isSaving} onClick={() => savePhoto(null)} />
      )}
      {errorMessage && (
        <Notice
          tone="error"
          title={errorMessage}
          action={<Button label="Retry" variant="text" onClick={retry} />}
        />
      )}
    </Row>
  );
}

export function ProfileEditPage(): ReactElement {
  const form = useProfileForm();
  const pilot = useOwnPilot();
  const { user } = useSession();
  return (
    <EditorPage
      title="Edit profile"
      subtitle="Other pilots never see your email, roster or logbook"
      backTo={`/community/pilots/${user?.id}`}
      submitLabel="Save"
      form={form}
    >
      {pilot && (
        <Card isFlush>
          <ProfileBanner pilot={pilot} coverUrl={user?.coverUrl ?? null}>
            <Row wrap>
              <PhotoButtons purpose="avatar" noun="profile photo" />
              <PhotoButtons purpose="cover" noun="cover photo" />
            </Row>
          </ProfileBanner>
        </Card>
      )}
      <ProfileFields control={form.control} />
    </EditorPage>
  );
}
