import { describePilot, type Pilot, useClient } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';

import { Column, Text } from '../ui';
import { Avatar } from './Byline';
import styles from './Post.module.css';

interface ProfileBannerProps {
  pilot: Pilot;
  coverUrl: string | null;
  /** Buttons below the name. */
  children: ReactNode;
}

/** The cover, avatar and name, for the top of a flush card. */
export function ProfileBanner({ pilot, coverUrl, children }: ProfileBannerProps): ReactElement {
  const { apiUrl } = useClient();
  return (
    <div>
      <div className={styles.cover}>
        <Text variant="code" color={colors.textSoft} aria-hidden>
          {pilot.homeBase}
        </Text>
        {coverUrl && <img alt="Cover" src={apiUrl + coverUrl} className={styles.photo} />}
      </div>
      <Column gap="md" align="flex-start" className={styles.identity}>
        <div className={styles.avatarRing}>
          <Avatar pilot={pilot} size={88} />
        </div>
        <Column>
          <Text as="h2" variant="title">
            {pilot.displayName}
          </Text>
          <Text variant="small">{describePilot(pilot)}</Text>
        </Column>
        {children}
      </Column>
    </div>
  );
}
