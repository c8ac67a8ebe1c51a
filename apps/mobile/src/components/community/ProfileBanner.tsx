import { describePilot, type Pilot, useClient } from '@downroute/client';
import { colors, heroGradient, radii, spacing } from '@downroute/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Column, Text } from '../ui';
import { Avatar } from './Avatar';

const AVATAR_SIZE = 76;
const MAX_TITLE_LENGTH = 24;

/** The cover, avatar and name, for the top of a flush card. */
export function ProfileBanner({ pilot, coverUrl }: { pilot: Pilot; coverUrl: string | null }): ReactElement {
  const { apiUrl } = useClient();
  return (
    <View>
      <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.cover}>
        <Text variant="code" color={colors.textSoft} aria-hidden>
          {pilot.homeBase}
        </Text>
        {coverUrl !== null && (
          <Image
            aria-label="Cover photo"
            source={{ uri: apiUrl + coverUrl }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </LinearGradient>
      <Column gap="xxs" style={styles.identity}>
        <View style={styles.avatar}>
          <Avatar pilot={pilot} size={AVATAR_SIZE} />
        </View>
        <Text variant={pilot.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {pilot.displayName}
        </Text>
        <Text variant="small">{describePilot(pilot)}</Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: 116, alignItems: 'flex-end', padding: spacing.md },
  identity: { paddingHorizontal: 14, paddingBottom: spacing.md, marginTop: -AVATAR_SIZE / 2 },
  avatar: { alignSelf: 'flex-start', padding: 3, borderRadius: radii.round, backgroundColor: colors.card },
});
