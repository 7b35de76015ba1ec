// The Report and Block entries of a menu about somebody else's content.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { setBlocked } from '../services/community/actions.js';
import { confirm } from '../stores/dialogStore.js';
import { showToast } from '../stores/toastStore.js';
import { useAction } from './useAction.js';
import { useSignInFirst } from './useSignInFirst.js';

export function useSafetyActions() {
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const { t } = useTranslation();

  const [block] = useAction(async ({ id, displayName: name }, onBlocked) => {
    const isSure = await confirm({
      title: t('community.block.title', { name }),
      message: t('community.block.message'),
      confirmLabel: t('community.block.confirm'),
      destructive: true,
    });
    if (!isSure) return;
    await setBlocked(id, true);
    showToast(t('community.block.done', { name }));
    onBlocked?.();
  });

  return {
    reportAction: (kind, targetId) => ({
      label: t('community.report.title'),
      icon: 'flag-outline',
      onPress: () => signInFirst(() => navigation.navigate('Report', { kind, targetId })),
    }),
    blockAction: (person, onBlocked) => ({
      label: t('community.block.action', { name: person.displayName }),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => signInFirst(() => block(person, onBlocked)),
    }),
  };
}
