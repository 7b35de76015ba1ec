// Rename, duplicate or delete a pattern.
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../../../../core/pattern/limits.js';
import { countCharacters } from '../../../../../core/text/countCharacters.js';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { sweepPicturesLater } from '../../../../services/pictures/keptPictures.js';
import { createPattern, deletePattern, updatePattern } from '../../../../stores/patternStore.js';
import { showToast } from '../../../../stores/toastStore.js';
import { askTitle } from '../../askTitle.js';

export function PatternMenu({ pattern, ...sheet }) {
  const { t } = useTranslation();

  async function rename() {
    const title = await askTitle(pattern.title);
    if (title) await updatePattern(pattern.id, { title });
  }

  function duplicate() {
    const title = t('patterns.copyOf', { title: pattern.title });
    createPattern({
      ...pattern,
      title: countCharacters(title) > MAX_TITLE_LENGTH ? pattern.title : title,
    });
  }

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
