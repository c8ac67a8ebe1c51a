import { usePendingWrites, useSession, useSignOut } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProfileCard } from '../../components/community/ProfileCard';
import { SubscriptionCard } from '../../components/subscription/SubscriptionCard';
import {
  Badge,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SplitColumns,
  showErrorToast,
} from '../../components/ui';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const writeCount = usePendingWrites().length;
  const signOut = useSignOut(showErrorToast);

  return (
    <Screen title="More">
      <SplitColumns
        first={
          <>
            <ProfileCard />
            <Section title="Flight bag">
              <ListGroup>
                <ListRow
                  title="Tools"
                  subtitle="Abbreviations, NOTAM decoder, calculators"
                  icon="construct-outline"
                  onPress={() => navigation.navigate('Tools')}
                />
                <ListRow
                  title="Roster"
                  subtitle="Duties, leave and calendar import"
                  icon="calendar-outline"
                  iconColor={colors.night}
                  onPress={() => navigation.navigate('Roster')}
                />
                <ListRow
                  title="Documents"
                  subtitle="Licence, medical and expiry reminders"
                  icon="id-card-outline"
                  iconColor={colors.success}
                  onPress={() => navigation.navigate('Documents')}
                />
              </ListGroup>
            </Section>
            <SubscriptionCard />
          </>
        }
        second={
          <>
            <Section title="App">
              <ListGroup>
                <ListRow
                  title="Settings"
                  subtitle="Reminders, duty limits, units and PIN"
                  icon="options-outline"
                  onPress={() => navigation.navigate('Settings')}
                />
                <ListRow
                  title="Unsent changes"
                  icon="cloud-upload-outline"
                  trailing={writeCount > 0 && <Badge label={String(writeCount)} color={colors.gold} />}
                  onPress={() => navigation.navigate('UnsentChanges')}
                />
                {user?.isModerator && (
                  <ListRow
                    title="Reports"
                    icon="flag-outline"
                    iconColor={colors.gold}
                    onPress={() => navigation.navigate('Reports')}
                  />
                )}
                <ListRow
                  title="About"
                  icon="information-circle-outline"
                  onPress={() => navigation.navigate('About')}
                />
              </ListGroup>
            </Section>
            <Section title="Account">
              <ListGroup>
                <ListRow
                  title="Sign out"
                  subtitle={user?.email}
                  icon="log-out-outline"
                  iconColor={colors.textSecondary}
                  onPress={signOut}
                />
                <ListRow
                  title="Delete account"
                  icon="trash-outline"
                  iconColor={colors.danger}
                  onPress={() => navigation.navigate('DeleteAccount')}
                />
              </ListGroup>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
