import { colors, spacing } from '@downroute/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ConnectionStatus } from '../sync/ConnectionStatus';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { NavigationDisclaimer } from './Notice';
import { RefreshControl, type RefreshProps } from './RefreshControl';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right end of the header. */
  actions?: ReactNode;
  /** Stays below the header while the content scrolls: a search field, chips or tabs. */
  toolbar?: ReactNode;
  /** Stays above the keyboard: the main button of a pushed screen. */
  footer?: ReactNode;
  /** Set to false for a virtualized list, which must then pad its content with `useBottomInset`. */
  isScrollable?: boolean;
  /** Uses a tablet's full width, for two columns. */
  isWide?: boolean;
  /** Shows "Not for navigational use" at the bottom. */
  hasDisclaimer?: boolean;
  refresh?: RefreshProps;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  toolbar,
  footer,
  isScrollable = true,
  isWide,
  hasDisclaimer,
  refresh,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBackButton = !isTab && navigation.canGoBack();
  const hasBottomBar = !isTab && (!!footer || hasDisclaimer);
  const columnStyle = [
    styles.column,
    { maxWidth: isWide || isTab ? CONTENT_WIDTHS.wide : CONTENT_WIDTHS.narrow },
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the bar's padding for it goes under the keyboard.
      keyboardVerticalOffset={hasBottomBar ? -insets.bottom : 0}
      style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Column gap="sm" style={[columnStyle, styles.header]}>
        <Row gap="xs" style={styles.titleRow}>
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              label="Back"
              color={colors.text}
              onPress={() => navigation.goBack()}
              style={styles.backButton}
            />
          )}
          {/* Wrapping moves the connection status under a title that leaves it no room. */}
          <Row fill wrap gap="xs">
            <Column style={styles.titles}>
              <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Column>
            <ConnectionStatus />
          </Row>
          {actions}
        </Row>
        {toolbar}
      </Column>
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: hasBottomBar ? spacing.xl : bottomInset },
          ]}
          refreshControl={refresh && <RefreshControl {...refresh} />}
        >
          {children}
          {isTab && hasDisclaimer && <NavigationDisclaimer />}
        </FormScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      {hasBottomBar && (
        <View style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
          {footer && (
            <Column gap="sm" style={[styles.column, styles.footer]}>
              {footer}
            </Column>
          )}
          {hasDisclaimer && <NavigationDisclaimer />}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  header: { paddingVertical: spacing.sm },
  titleRow: { minHeight: 48 },
  titles: { flexGrow: 1, flexShrink: 1 },
  backButton: { marginLeft: -spacing.md },
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  bottomBar: { borderTopWidth: 1, borderColor: colors.separator },
  footer: { maxWidth: CONTENT_WIDTHS.narrow, paddingVertical: spacing.md },
});
