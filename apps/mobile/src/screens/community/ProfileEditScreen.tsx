import { type Rank, RANK_LABELS, useOwnPilot, useProfileForm, useSession } from '@downroute/client';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ChoiceField } from '../../components/community/ChoiceField';
import { EditorScreen } from '../../components/community/EditorScreen';
import { ProfileBanner } from '../../components/community/ProfileBanner';
import { ProfilePhotoRow } from '../../components/community/ProfilePhotoRow';
import { AirportField, Card, FormTextField, Text } from '../../components/ui';

const RANK_OPTIONS = (Object.keys(RANK_LABELS) as Rank[]).map((value) => ({
  value,
  label: RANK_LABELS[value],
}));

export function ProfileEditScreen(): ReactElement {
  const form = useProfileForm();
  const { control } = form;
  const pilot = useOwnPilot();
  const { user } = useSession();
  return (
    <EditorScreen title="Edit profile" submitLabel="Save" form={form}>
      {pilot && (
        <Card isFlush>
          <ProfileBanner pilot={pilot} coverUrl={user?.coverUrl ?? null} />
        </Card>
      )}
      <Card>
        <ProfilePhotoRow purpose="avatar" label="Profile photo" />
        <ProfilePhotoRow purpose="cover" label="Cover photo" />
      </Card>
      <FormTextField control={control} name="displayName" label="Name" autoComplete="name" />
      <ChoiceField control={control} name="rank" label="Rank" options={RANK_OPTIONS} />
      <Controller
        control={control}
        name="homeBase"
        render={({ field, fieldState }) => (
          <AirportField
            label="Home base"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField control={control} name="airline" label="Airline (optional)" />
      <Text variant="caption">Other pilots see this page. They never see your email, roster or logbook.</Text>
    </EditorScreen>
  );
}
