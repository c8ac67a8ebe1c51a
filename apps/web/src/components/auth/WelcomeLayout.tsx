import { colors } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { IoAlarmOutline, IoBookOutline, IoPartlySunnyOutline } from 'react-icons/io5';

import { Card, Column, ListRow, Text, Wordmark } from '../ui';
import styles from './WelcomeLayout.module.css';

interface WelcomeLayoutProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of the sign-in and onboarding pages. */
export function WelcomeLayout({ title, message, children }: WelcomeLayoutProps): ReactElement {
  return (
    <main className={styles.layout}>
      <title>{`${title} · Downroute`}</title>
      <Column gap="xl">
        <Wordmark isLarge />
        <Column gap="lg" className={styles.introduction}>
          <Text variant="heading" color={colors.textSoft}>
            From report to on blocks, with or without a connection.
          </Text>
          <div>
            <ListRow
              icon={IoAlarmOutline}
              title="Your week at a glance"
              subtitle="Next report, rest and duty limits"
            />
            <ListRow
              icon={IoPartlySunnyOutline}
              iconColor={colors.gold}
              title="What awaits you on arrival"
              subtitle="Forecast, crosswind and NOTAMs in plain English"
            />
            <ListRow
              icon={IoBookOutline}
              iconColor={colors.success}
              title="A logbook that fills itself in"
              subtitle="From the sectors on your roster"
            />
          </div>
        </Column>
      </Column>
      <Card>
        <Column gap="lg" className={styles.form}>
          <Text as="h1" variant="title">
            {title}
          </Text>
          {message && (
            <Text as="p" color={colors.textSoft}>
              {message}
            </Text>
          )}
          {children}
        </Column>
      </Card>
    </main>
  );
}
