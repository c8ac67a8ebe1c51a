import {
  formatDecodingProgress,
  NOTAM_DECODER_TEXT,
  type NotamDecoder,
  useNotamDecoder,
} from '@downroute/client';
import { spacing } from '@downroute/theme';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NotamInput } from '../../components/notam/NotamInput';
import { NotamResult } from '../../components/notam/NotamResult';
import { Button, Column, EmptyState, Row, Screen, Skeleton, Text } from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';

function DecoderOutput({ decoder }: { decoder: NotamDecoder }): ReactElement {
  if (decoder.progress !== undefined) {
    return (
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="label">{formatDecodingProgress(decoder.progress)}</Text>
          <Button label="Cancel" variant="text" onPress={decoder.clearResult} />
        </Row>
        <Skeleton />
      </Column>
    );
  }
  if (decoder.result) return <NotamResult result={decoder.result} />;
  return <EmptyState icon="reader-outline" {...NOTAM_DECODER_TEXT.emptyState} />;
}

/** A tablet shows the input beside the result. A phone shows one of them, and Back returns to the input. */
export function NotamDecoderScreen(): ReactElement {
  const navigation = useNavigation();
  const decoder = useNotamDecoder();
  const isTablet = useIsTablet();
  const isInputHidden = !isTablet && (decoder.progress !== undefined || decoder.result !== undefined);

  usePreventRemove(isInputHidden, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') decoder.clearResult();
    else navigation.dispatch(action);
  });

  return (
    <Screen title="NOTAM decoder" isScrollable={false} isWide hasDisclaimer>
      <Row fill gap="xl" align="stretch">
        <Column fill style={[isTablet && styles.sidebar, isInputHidden && styles.hidden]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.input}>
            <NotamInput decoder={decoder} />
          </ScrollView>
        </Column>
        {(isTablet || isInputHidden) && (
          <Column style={styles.output}>
            <DecoderOutput decoder={decoder} />
          </Column>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidebar: { maxWidth: 400 },
  // The input stays mounted, which keeps its text.
  hidden: { display: 'none' },
  input: { gap: spacing.lg, paddingBottom: spacing.xl },
  output: { flex: 1.5 },
});
