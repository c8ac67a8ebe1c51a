import { colors, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsTablet } from '../../hooks/useIsTablet';
import { Column, IconButton, Row, Text } from '../ui';
import { Background } from '../ui/Background';
import { FormScrollView } from '../ui/FormScrollView';

interface WelcomeLayoutProps {
  title: string;
  message: string;
  /** Shown in the top row, after the back button. */
  header?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the sign-in and onboarding screens. */
export function WelcomeLayout({
  title,
  message,
  header,
  onBack,
  children,
}: WelcomeLayoutProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Background />
      <SafeAreaView style={styles.fill}>
        <FormScrollView contentContainerStyle={[styles.content, isTablet && styles.centered]}>
          <Row style={styles.header}>
            {onBack && (
              <IconButton
                icon="chevron-back"
                label="Back"
                color={colors.text}
                onPress={onBack}
                style={styles.backButton}
              />
            )}
            {header}
          </Row>
          <Column gap="sm">
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text color={colors.textSoft}>{message}</Text>
          </Column>
          <Column gap="lg">{children}</Column>
        </FormScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  centered: { justifyContent: 'center' },
  header: { minHeight: 48 },
  backButton: { marginLeft: -spacing.md },
});
