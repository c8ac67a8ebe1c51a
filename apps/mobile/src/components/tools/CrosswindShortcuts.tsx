import type { Airport, CrosswindInput } from '@downroute/aviation';
import { useCrosswindShortcuts } from '@downroute/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Column, Row, Text } from '../ui';

interface CrosswindShortcutsProps {
  airport: Airport;
  input: CrosswindInput;
  onChange: (input: CrosswindInput) => void;
}

export function CrosswindShortcuts({ airport, input, onChange }: CrosswindShortcutsProps): ReactElement {
  const { shortcuts, caption } = useCrosswindShortcuts(airport, input);
  return (
    <Column>
      <Row gap="xs" wrap style={styles.chips}>
        {shortcuts.map((shortcut, index) => (
          <Chip key={index} label={shortcut.label} onPress={() => onChange(shortcut.input)} />
        ))}
      </Row>
      <Text variant="caption">{caption}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
