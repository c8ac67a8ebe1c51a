import { useProfileForm, useSession, useSignOut } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { RankChoice } from '../../components/onboarding/RankChoice';
import { StepProgress } from '../../components/onboarding/StepProgress';
import {
  AirportField,
  Button,
  FormTextField,
  ListGroup,
  ListRow,
  SubmitButton,
  showErrorToast,
} from '../../components/ui';

const STEPS = [
  { title: 'What should we call you?', message: 'Other pilots see this name beside your notes and posts.' },
  { title: 'Which seat is yours?', message: 'Your rank is shown with your notes. Change it any time.' },
  {
    title: 'Where are you based?',
    message: 'Your base sets the local day for your roster, rest and duty limits.',
  },
  {
    title: 'Bring in your roster',
    message:
      'Export it from your crew system as a calendar file (.ics). You see every duty before it is saved.',
  },
] as const;

function RosterStep(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="alarm-outline"
          title="Never miss a report"
          subtitle="A countdown and a reminder for each duty"
        />
        <ListRow
          icon="partly-sunny-outline"
          title="Know what awaits you"
          subtitle="Forecast, wind and NOTAMs at your arrival time"
        />
        <ListRow
          icon="book-outline"
          title="Log in a few taps"
          subtitle="Flown sectors fill in your logbook"
        />
      </ListGroup>
      <Button
        label="Import roster"
        icon="download-outline"
        onPress={() => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'RosterImport' }] })}
      />
      <Button
        label="Skip"
        variant="secondary"
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
      />
    </>
  );
}

export function OnboardingScreen(): ReactElement {
  const form = useProfileForm();
  const signOut = useSignOut(showErrorToast);
  const [profileStepIndex, setProfileStepIndex] = useState<0 | 1 | 2>(0);
  const stepIndex = useSession().user?.homeBase ? 3 : profileStepIndex;
  const previousStepIndex = stepIndex === 1 ? 0 : stepIndex === 2 ? 1 : null;

  useEffect(() => {
    if (previousStepIndex === null) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setProfileStepIndex(previousStepIndex);
      return true;
    });
    return () => subscription.remove();
  }, [previousStepIndex]);

  async function confirmName(): Promise<void> {
    if (await form.trigger('displayName')) setProfileStepIndex(1);
  }

  return (
    <WelcomeLayout
      {...STEPS[stepIndex]}
      header={<StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />}
      onBack={previousStepIndex === null ? undefined : () => setProfileStepIndex(previousStepIndex)}
    >
      {stepIndex === 0 && (
        <>
          <FormTextField
            control={form.control}
            name="displayName"
            label="Display name"
            autoComplete="name"
            autoCapitalize="words"
            autoFocus
            returnKeyType="next"
            onSubmitEditing={() => void confirmName()}
          />
          <Button label="Continue" onPress={confirmName} />
          <Button label="Sign out" variant="text" onPress={signOut} />
        </>
      )}
      {stepIndex === 1 && (
        <RankChoice
          value={form.getValues('rank')}
          onChange={(rank) => {
            form.setValue('rank', rank);
            setProfileStepIndex(2);
          }}
        />
      )}
      {stepIndex === 2 && (
        <>
          <Controller
            control={form.control}
            name="homeBase"
            render={({ field, fieldState }) => (
              <AirportField
                label="Home base"
                hint="ICAO or IATA code"
                autoFocus
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={form.control}
            name="airline"
            label="Airline"
            hint="Optional"
            autoCapitalize="words"
          />
          <SubmitButton label="Continue" form={form} />
        </>
      )}
      {stepIndex === 3 && <RosterStep />}
    </WelcomeLayout>
  );
}
