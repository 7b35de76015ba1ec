// The account's part of Settings: signing in and out, and deleting the account.
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { showAddress } from '../../../../../core/account/address.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { useAction } from '../../../../hooks/useAction.js';
import { accountApi } from '../../../../services/api/accountApi.js';
import { describeError } from '../../../../services/describeError.js';
import { sweepPictures } from '../../../../services/pictures/keptPictures.js';
import { choose, confirm } from '../../../../stores/dialogStore.js';
import { readyToSignOut } from '../../../../stores/readyToSignOut.js';
import { deleteAccount, signOut, useAccount, useUser } from '../../../../stores/sessionStore.js';
import { showToast } from '../../../../stores/toastStore.js';

function ActionRow({ title, action, ...row }) {
  const [run, busy] = useAction(action);
  return (
    <ListRow title={title} label={title} right={null} disabled={busy} onPress={run} {...row} />
  );
}

export function AccountSection() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();

  async function leave() {
    const isSure = await readyToSignOut({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (!isSure) return;
    await signOut();
    navigation.popToTop();
    showToast(t('account.signedOut'));
  }

  async function endOtherSessions() {
    const isSure = await confirm({
      title: t('account.signOutOthers'),
      message: t('account.signOutOthersMessage'),
      confirmLabel: t('common.confirm'),
    });
    if (!isSure) return;
    await accountApi.signOutOthers();
    showToast(t('account.othersSignedOut'));
  }

  async function remove() {
    const isSure = await confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.deleteForever'),
      destructive: true,
    });
    if (!isSure) return;
    try {
      await deleteAccount();
    } catch (error) {
      const message = describeError(error);
      await choose({
        title: t('account.notDeleted'),
        message,
        choices: [],
        cancelLabel: t('common.close'),
      });
      return;
    }
    navigation.popToTop();
    showToast(t('account.deleted'));
    await Promise.all([sweepPictures(), Image.clearDiskCache()]);
  }

  return (
    <Section title={t('account.account')}>
      {!user && (
        <ListRow
          icon="log-in-outline"
          title={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {account && (
        <ActionRow
          icon="log-out-outline"
          title={t('account.signOut')}
          subtitle={showAddress(account.email ?? account.phone)}
          action={leave}
        />
      )}
      {user && (
        <ActionRow
          icon="tablet-portrait-outline"
          title={t('account.signOutOthers')}
          action={endOtherSessions}
        />
      )}
      {user && (
        <ActionRow icon="trash-outline" tone="danger" title={t('account.delete')} action={remove} />
      )}
    </Section>
  );
}
