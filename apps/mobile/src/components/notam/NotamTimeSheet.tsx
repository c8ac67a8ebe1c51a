import { type NotamListState, useNotamTimeForm } from '@downroute/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, DateField, Row, Sheet, TimeField } from '../ui';

interface NotamTimeSheetProps {
  state: NotamListState;
  onClose: () => void;
}

/** Opens when it is mounted. */
export function NotamTimeSheet({ state, onClose }: NotamTimeSheetProps): ReactElement {
  const { shortcuts, dateField, timeField, submit } = useNotamTimeForm(state, onClose);
  return (
    <Sheet isVisible title="In force at" onClose={onClose}>
      <Row wrap gap="xs" style={styles.shortcuts}>
        {shortcuts.map(({ label, select }) => (
          <Chip key={label} label={label} onPress={select} />
        ))}
      </Row>
      <DateField {...dateField} />
      <TimeField {...timeField} />
      <Button label="Show NOTAMs in force" onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ shortcuts: { rowGap: 0 } });
