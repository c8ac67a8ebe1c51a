import { UNIT_SETTINGS, useSettings } from '@downroute/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Section, SegmentedControl, showErrorToast } from '../ui';

export function UnitSettings(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <Section title="Units">
      <ListGroup>
        {UNIT_SETTINGS.map(({ key, label, options }) => (
          <ListRow
            key={key}
            title={label}
            trailing={
              <View style={styles.control}>
                <SegmentedControl
                  label={label}
                  options={options}
                  value={settings[key]}
                  onChange={(value) => void updateSettings({ [key]: value }).catch(showErrorToast)}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ control: { width: 152 } });
