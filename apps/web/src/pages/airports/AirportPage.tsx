import { type Airport, findAirport, formatAirportCodes } from '@downroute/aviation';
import {
  AIRPORT_TABS,
  FREE_FAVORITE_LIMIT,
  parseAirportTabKey,
  useFavorites,
  useSavedStatus,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { IoDownloadOutline, IoSearchOutline, IoStar, IoStarOutline } from 'react-icons/io5';
import { Link, useParams, useSearchParams } from 'react-router';

import styles from '../../components/airports/Airports.module.css';
import { AIRPORT_TAB_CONTENTS } from '../../components/airports/airportTabContents';
import { SubscriptionStatus } from '../../components/settings/SubscriptionStatus';
import { Badge, Button, Dialog, EmptyState, Page, showErrorToast, Text } from '../../components/ui';

function AirportActions({ airport: { icao, isMilitary } }: { airport: Airport }): ReactElement {
  const savedStatus = useSavedStatus(icao);
  const { icaos, setFavorite } = useFavorites();
  const [isLimitReached, setIsLimitReached] = useState(false);
  const isFavorite = icaos.includes(icao);
  const toggleFavorite = async (): Promise<void> =>
    setIsLimitReached((await setFavorite(icao, !isFavorite)) === 'limitReached');
  return (
    <>
      {savedStatus && (
        <Badge
          label={savedStatus.label}
          icon={IoDownloadOutline}
          color={savedStatus.isSavedCopy ? colors.gold : colors.textSoft}
        />
      )}
      {!isMilitary && (
        <Button
          label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
          icon={isFavorite ? IoStar : IoStarOutline}
          variant="secondary"
          isIconOnly
          onClick={() => toggleFavorite().catch(showErrorToast)}
        />
      )}
      {isLimitReached && (
        <Dialog title="Favorites are full" onClose={() => setIsLimitReached(false)}>
          <Text as="p">
            A free account keeps {FREE_FAVORITE_LIMIT} favorites. Remove one, or subscribe for more.
          </Text>
          <SubscriptionStatus />
        </Dialog>
      )}
    </>
  );
}

export function AirportPage(): ReactElement {
  const airport = findAirport(useParams().icao ?? '');
  const [searchParams] = useSearchParams();
  if (!airport) {
    return (
      <Page title="Airport" backTo="/airports">
        <EmptyState icon={IoSearchOutline} title="Airport not found" message="No airport has this code.">
          <Button label="Search airports" variant="secondary" to="/airports" />
        </EmptyState>
      </Page>
    );
  }

  const selectedKey = parseAirportTabKey(searchParams.get('tab'));
  const Content = AIRPORT_TAB_CONTENTS[selectedKey];
  return (
    <Page
      title={formatAirportCodes(airport)}
      subtitle={airport.name}
      backTo="/airports"
      actions={<AirportActions airport={airport} />}
      hasDisclaimer
    >
      <nav aria-label="Airport" className={styles.tabs} data-screen-only>
        {AIRPORT_TABS.map(({ key, label }) => (
          <Link key={key} to={`?tab=${key}`} replace aria-current={key === selectedKey ? 'page' : undefined}>
            {label}
          </Link>
        ))}
      </nav>
      <Content key={airport.icao} airport={airport} />
    </Page>
  );
}
