import { type Post, splitBody } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Text } from '../ui';

type StoredText = Pick<Post, 'body' | 'mentions'>;

export function PostBody({ post }: { post: StoredText }): ReactElement | null {
  const navigation = useNavigation();
  if (post.body === '') return null;
  return (
    <Text selectable>
      {splitBody(post).map(({ text, pilot }, index) =>
        pilot ? (
          <Text
            key={index}
            role="link"
            variant="strong"
            color={colors.accent}
            onPress={() => navigation.navigate('Pilot', { id: pilot.id })}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** The start of a post, for a card that opens it. */
export function PostExcerpt({ post }: { post: StoredText }): ReactElement | null {
  if (post.body === '') return null;
  return (
    <Text variant="small" numberOfLines={2}>
      {splitBody(post).map(({ text }) => text)}
    </Text>
  );
}
