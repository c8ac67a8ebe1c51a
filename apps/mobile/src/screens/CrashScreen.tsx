import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button, Column, EmptyState } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Column fill justify="center">
      <EmptyState
        icon="warning-outline"
        color={colors.gold}
        title="Something went wrong"
        message="Everything you saved is still on this device."
      >
        <Button label="Reopen Downroute" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Column>
  );
}
