import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoCompassOutline, IoWarningOutline } from 'react-icons/io5';

import { Button, EmptyState, Page } from '../components/ui';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={IoCompassOutline}
        title="Nothing at this address"
        message="The link may be old or mistyped."
      >
        <Button label="Go to Home" to="/" />
      </EmptyState>
    </Page>
  );
}

export function CrashPage(): ReactElement {
  return (
    <EmptyState
      icon={IoWarningOutline}
      color={colors.gold}
      title="Something went wrong"
      message="Everything you saved is still in this browser."
    >
      <Button label="Reload" onClick={() => location.reload()} />
    </EmptyState>
  );
}
