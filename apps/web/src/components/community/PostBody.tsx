import { type Post, splitBody } from '@downroute/client';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Text } from '../ui';
import styles from './Post.module.css';

interface PostTextProps {
  post: Pick<Post, 'body' | 'mentions'>;
}

export function PostBody({ post }: PostTextProps): ReactElement | null {
  if (post.body === '') return null;
  return (
    <Text as="p" className={styles.body}>
      {splitBody(post).map(({ text, pilot }, index) =>
        pilot ? (
          <Link key={index} to={`/community/pilots/${pilot.id}`} className={styles.mention}>
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** The start of a post, for a card that opens it. */
export function PostExcerpt({ post }: PostTextProps): ReactElement {
  return (
    <div className={styles.excerpt}>
      <Text variant="small">{splitBody(post).map(({ text }) => text)}</Text>
    </div>
  );
}
