import { useCanOpenApp, useNeedsSignIn, useProfileForm, useSignOut } from '@downroute/client';
import type { ReactElement } from 'react';
import { Navigate } from 'react-router';

import { ProfileFields } from '../../components/auth/ProfileFields';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Button, Form, showErrorToast } from '../../components/ui';

function ProfileStep(): ReactElement {
  const form = useProfileForm();
  const signOut = useSignOut(showErrorToast);
  return (
    <WelcomeLayout title="Tell us who is flying" message="Other pilots see this beside your notes and posts.">
      <Form form={form} submitLabel="Continue">
        <ProfileFields control={form.control} />
      </Form>
      <Button label="Sign out" variant="text" onClick={signOut} />
    </WelcomeLayout>
  );
}

export function OnboardingPage(): ReactElement {
  const hasProfile = useCanOpenApp();
  if (useNeedsSignIn()) return <Navigate to="/sign-in" replace />;
  if (!hasProfile) return <ProfileStep />;
  return (
    <WelcomeLayout
      title="Bring in your roster"
      message="Export it from your crew system as a calendar file (.ics). You see every duty before it is saved."
    >
      <Button label="Import roster" to="/roster/import" />
      <Button label="Skip" variant="secondary" to="/" />
    </WelcomeLayout>
  );
}
