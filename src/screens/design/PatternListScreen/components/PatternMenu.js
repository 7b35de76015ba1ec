// Rename, duplicate or delete a pattern.
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { sweepPicturesLater } from '../../../../services/pictures/keptPictures.js';
import { createPattern, deletePattern, updatePattern } from '../../../../stores/patternStore.js';
import { showToast } from '../../../../stores/toastStore.js';
import { askTitle } from '../../askTitle.js';
import { copyTitle } from '../../copyTitle.js';

export function PatternMenu({ pattern, ...sheet }) {
  const { t } = useTranslation();

  async function rename() {
    const title = await askTitle(pattern.title);
    if (title) await updatePattern(pattern.id, { title });
  }

  const duplicate = () => createPattern({ ...pattern, title: copyTitle(pattern.title) });

  async function remove() {
    const restore = await deletePattern(pattern.id);
    showToast(t('patterns.deleted', { title: pattern.title }), {
      action: { label: t('common.undo'), onPress: restore },
    });
    sweepPicturesLater();
  }

  const actions = [
    { label: t('common.rename'), icon: 'create-outline', onPress: rename },
    { label: t('patterns.duplicate'), icon: 'copy-outline', onPress: duplicate },
    { label: t('common.delete'), icon: 'trash-outline', destructive: true, onPress: remove },
  ];
  return <ActionSheet title={pattern.title} actions={actions} {...sheet} />;
}
