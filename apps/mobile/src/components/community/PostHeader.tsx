import { describeWriteStatus, getPilotName, type Post, POST_NOUNS, usePostMenu } from '@downroute/client';
import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getPostEditAction } from '../../navigation/routes/communityEditors';
import {
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  showErrorToast,
  showToast,
  Text,
  Touchable,
} from '../ui';
import { Byline } from './Byline';
import { LabelBadge } from './LabelBadge';

const ACTION_ICONS = {
  edit: { icon: 'create-outline' },
  category: { icon: 'pricetag-outline' },
  delete: { icon: 'trash-outline', iconColor: colors.danger },
  report: { icon: 'flag-outline', iconColor: colors.gold },
  block: { icon: 'ban-outline', iconColor: colors.danger },
  hide: { icon: 'eye-off-outline', iconColor: colors.danger },
} as const;

interface PostHeaderProps {
  post: Post;
  /** Called after the pilot deletes or hides the post, or blocks its author. */
  onRemoved?: () => void;
}

function PostMenuSheet({
  post,
  onRemoved,
  onClose,
}: PostHeaderProps & { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { title, message, items } = usePostMenu(post, {
    onEdit: () => {
      onClose();
      navigation.dispatch(getPostEditAction(post));
    },
    onDone: (result) => {
      onClose();
      showToast(result);
    },
    onRemoved,
    onError: showErrorToast,
  });
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {message !== undefined && <Text variant="small">{message}</Text>}
      <ListGroup>
        {items.map(({ label, action, select }) => (
          <ListRow key={label} title={label} {...(action && ACTION_ICONS[action])} onPress={select} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** The author, who opens their profile, and the post's menu. */
export function PostHeader({ post, onRemoved }: PostHeaderProps): ReactElement {
  const navigation = useNavigation();
  // A list recycles this component, so the state names its post.
  const [menuPostId, setMenuPostId] = useState<string | null>(null);
  const { author } = post;
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          {author ? (
            <Touchable onPress={() => navigation.navigate('Pilot', { id: author.id })} style={styles.author}>
              <Byline post={post} />
            </Touchable>
          ) : (
            <Byline post={post} />
          )}
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${POST_NOUNS[post.type]} by ${getPilotName(author)}`}
          color={colors.textSecondary}
          onPress={() => setMenuPostId(post.id)}
          style={styles.menuButton}
        />
      </Row>
      {post.write && (
        <Column gap="xs" align="flex-start">
          <LabelBadge value={describeWriteStatus(post)} />
          {post.write.error && (
            <Text variant="small" color={colors.danger}>
              {post.write.error.message}
            </Text>
          )}
        </Column>
      )}
      {menuPostId === post.id && (
        <PostMenuSheet post={post} onRemoved={onRemoved} onClose={() => setMenuPostId(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  author: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  menuButton: { marginRight: -spacing.sm },
});
