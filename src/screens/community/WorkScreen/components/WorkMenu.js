// What can be done with a work: its author edits, pins or deletes it, and others report or block.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../../hooks/useAction.js';
import { useSafetyActions } from '../../../../hooks/useSafetyActions.js';
import { deleteWork, pinWork } from '../../../../services/community/actions.js';
import { useUser } from '../../../../stores/sessionStore.js';
import { showToast } from '../../../../stores/toastStore.js';
import { MenuButton } from '../../components/MenuButton.js';
import { useDeleteAction } from '../useDeleteAction.js';

export function WorkMenu({ work }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isOwn = useUser()?.id === work.author.id;
  const { reportAction, blockAction } = useSafetyActions();
  const leave = () => navigation.isFocused() && navigation.goBack();

  const [turnPin] = useAction(async () => {
    await pinWork(work, !work.pinned);
    showToast(t(work.pinned ? 'community.work.unpinned' : 'community.work.pinned'));
  });
  const deleteAction = useDeleteAction(
    { title: t('community.work.deleteTitle'), message: t('community.work.deleteMessage') },
    () => deleteWork(work).then(leave),
  );

  const ownActions = [
    {
      label: t('community.work.editCaption'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditCaption', { workId: work.id, caption: work.caption }),
    },
    work.author.isArtist && {
      label: t(work.pinned ? 'community.work.unpin' : 'community.work.pin'),
      icon: work.pinned ? 'mci:pin-off-outline' : 'mci:pin-outline',
      onPress: turnPin,
    },
    deleteAction,
  ];

  return (
    <MenuButton
      label={t('common.more')}
      title={work.title}
      actions={
        isOwn ? ownActions : [reportAction('work', work.id), blockAction(work.author, leave)]
      }
    />
  );
}
