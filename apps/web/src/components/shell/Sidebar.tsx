import { useConnectionSummary, useSession, useSignOut, useUnreadCount } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import {
  IoAirplaneOutline,
  IoBookOutline,
  IoCalculatorOutline,
  IoCalendarOutline,
  IoChatbubblesOutline,
  IoCloudOfflineOutline,
  IoDocumentTextOutline,
  IoHomeOutline,
  IoIdCardOutline,
  IoLogOutOutline,
  IoOptionsOutline,
  IoSearchOutline,
} from 'react-icons/io5';
import { Link, NavLink } from 'react-router';

import { Badge, Button, showErrorToast, Text, Wordmark } from '../ui';
import styles from './Sidebar.module.css';

const LINK_GROUPS = [
  [
    { path: '/', label: 'Home', Icon: IoHomeOutline },
    { path: '/roster', label: 'Roster', Icon: IoCalendarOutline },
    { path: '/airports', label: 'Airports', Icon: IoAirplaneOutline },
    { path: '/logbook', label: 'Logbook', Icon: IoBookOutline },
    { path: '/documents', label: 'Documents', Icon: IoIdCardOutline },
    { path: '/community', label: 'Community', Icon: IoChatbubblesOutline },
  ],
  [
    { path: '/tools/abbreviations', label: 'Abbreviations', Icon: IoSearchOutline },
    { path: '/tools/notam', label: 'NOTAM decoder', Icon: IoDocumentTextOutline },
    { path: '/tools', label: 'All tools', Icon: IoCalculatorOutline },
  ],
  [{ path: '/settings', label: 'Settings', Icon: IoOptionsOutline }],
];

export function Sidebar(): ReactElement {
  const { user } = useSession();
  const connection = useConnectionSummary();
  const unreadCount = useUnreadCount();
  const signOut = useSignOut(showErrorToast);

  return (
    <header className={styles.sidebar} data-screen-only>
      <Link to="/" aria-label="Downroute">
        <Wordmark />
      </Link>
      <nav aria-label="Main" className={styles.navigation}>
        {LINK_GROUPS.map((links, groupIndex) => (
          <div key={groupIndex} className={styles.group}>
            {links.map(({ path, label, Icon }) => (
              <NavLink key={path} to={path} end={path === '/tools'} className={styles.link}>
                <Icon aria-hidden size={20} />
                {label}
                {path === '/community' && unreadCount > 0 && (
                  <Badge label={`${unreadCount} new`} color={colors.gold} />
                )}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <div className={styles.account}>
        {connection && (
          <Link to="/unsent-changes" className={styles.connection}>
            <Badge
              label={connection.label}
              icon={IoCloudOfflineOutline}
              color={connection.needsAttention ? colors.danger : colors.gold}
            />
          </Link>
        )}
        <Text variant="small" className={styles.name}>
          {user?.displayName}
        </Text>
        <Button label="Sign out" icon={IoLogOutOutline} variant="text" isIconOnly onClick={signOut} />
      </div>
    </header>
  );
}
