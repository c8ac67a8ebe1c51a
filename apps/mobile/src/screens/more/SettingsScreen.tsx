import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LogbookSettings } from '../../components/settings/LogbookSettings';
import { RosterSettings } from '../../components/settings/RosterSettings';
import { UnitSettings } from '../../components/settings/UnitSettings';
import { ListGroup, ListRow, Screen, Section, SplitColumns } from '../../components/ui';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Settings" isWide>
      <SplitColumns
        first={<RosterSettings />}
        second={
          <>
            <UnitSettings />
            <LogbookSettings />
            <Section title="Privacy">
              <ListGroup>
                <ListRow
                  title="Blocked pilots"
                  icon="ban-outline"
                  iconColor={colors.textSecondary}
                  onPress={() => navigation.navigate('BlockedPilots')}
                />
              </ListGroup>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
