import { type DecodedNotam, listNotamDetails } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { Fragment, type ReactElement } from 'react';

import { Text } from '../ui';
import styles from './NotamCard.module.css';

export function NotamRawText({ text }: { text: string }): ReactElement {
  return <pre className={styles.rawText}>{text}</pre>;
}

/** The validity and the Q line in words. */
export function NotamDetails({ notam }: { notam: DecodedNotam }): ReactElement {
  return (
    <dl className={styles.details}>
      {listNotamDetails(notam).map(({ label, value }) => (
        <Fragment key={label}>
          <Text as="dt" variant="label" color={colors.gold}>
            {label}
          </Text>
          <Text as="dd" variant="small">
            {value}
          </Text>
        </Fragment>
      ))}
    </dl>
  );
}
