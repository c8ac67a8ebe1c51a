import { useIdentityProofForm } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { type PendingLink, usePlatformSignIn } from '../../hooks/usePlatformSignIn';
import { useServices } from '../../services/context';
import { IdentityProofFields } from '../auth/IdentityProofFields';
import { Button, Column, Sheet, SubmitButton, Text } from '../ui';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

function LinkSheet({ link, onClose }: { link: PendingLink; onClose: () => void }): ReactElement {
  const form = useIdentityProofForm(link.submitProof, link.email);
  return (
    <Sheet isVisible title="Link your account" onClose={onClose}>
      <Text color={colors.textSoft}>
        {link.email} already has a Downroute account. Confirm once that it is yours.
      </Text>
      <IdentityProofFields form={form} />
      <SubmitButton label="Link and sign in" form={form} />
    </Sheet>
  );
}

export function PlatformSignInButtons(): ReactElement | null {
  const { platformSignIn } = useServices();
  const { providers, activeProvider, pendingLink, startSignIn, cancelLink } = usePlatformSignIn();
  if (providers.length === 0) return null;

  return (
    <Column gap="sm">
      {providers.map((provider) => {
        const ProviderButton = platformSignIn[provider]?.Button;
        const handlePress = (): void => void startSignIn(provider);
        if (ProviderButton) return <ProviderButton key={provider} onPress={handlePress} />;
        return (
          <Button
            key={provider}
            label={`Continue with ${PROVIDER_NAMES[provider]}`}
            icon={`logo-${provider}`}
            variant="light"
            isLoading={activeProvider === provider}
            onPress={handlePress}
          />
        );
      })}
      {pendingLink && <LinkSheet link={pendingLink} onClose={cancelLink} />}
    </Column>
  );
}
