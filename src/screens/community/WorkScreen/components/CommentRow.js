// One comment. Its author can delete it, and others can report it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card.js';
import { PersonLink } from '../../../../components/PersonLink.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useSafetyActions } from '../../../../hooks/useSafetyActions.js';
import { deleteComment } from '../../../../services/community/actions.js';
import { useUser } from '../../../../stores/sessionStore.js';
import { space } from '../../../../theme/index.js';
import { MenuButton } from '../../components/MenuButton.js';
import { useDeleteAction } from '../useDeleteAction.js';

const AVATAR_SIZE = 32;

export function CommentRow({ comment, work }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, author } = comment;
  const isOwn = useUser()?.id === author.id;
  const { reportAction, blockAction } = useSafetyActions();
  const deleteAction = useDeleteAction({ title: t('community.comments.deleteTitle') }, () =>
    deleteComment(work.id, id),
  );
  const about = t('community.comments.by', { name: author.displayName });

  return (
    <Card flush style={styles.card}>
      <PersonLink person={author} note={format.ago(comment.createdAt)} size={AVATAR_SIZE}>
        <MenuButton
          size={18}
          tone="muted"
          label={t('community.optionsFor', { subject: about })}
          title={about}
          actions={isOwn ? [deleteAction] : [reportAction('comment', id), blockAction(author)]}
        />
      </PersonLink>
      <Text selectable style={styles.text}>
        {comment.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  text: { marginLeft: AVATAR_SIZE + space.md, marginRight: space.md },
});
