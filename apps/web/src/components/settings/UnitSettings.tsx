import { UNIT_SETTINGS, useSettings } from '@downroute/client';
import type { ReactElement } from 'react';

import { Card, Choice, Column, ListRow, Section, showErrorToast } from '../ui';

export function UnitSettings(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <Section title="Units">
      <Card isFlush>
        {UNIT_SETTINGS.map(({ key, label, options }) => (
          <ListRow
            key={key}
            title={label}
            trailing={
              <Column style={{ width: '11rem' }}>
                <Choice
                  appearance="segments"
                  label={label}
                  options={options}
                  value={settings[key]}
                  onChange={(value) => void updateSettings({ [key]: value }).catch(showErrorToast)}
                />
              </Column>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
