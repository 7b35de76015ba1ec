// The Me tab: the profile, and the way to everything that is the user's own.
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { catchUpOnAccount } from '../../stores/keepInTouch.js';
import { useUser } from '../../stores/sessionStore.js';
import { ProfileCard, SignInCard } from './ProfileCard.js';

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  useFocusEffect(catchUpOnAccount);

  const link = (icon, title, route, params) => (
    <ListRow
      icon={icon}
      title={title}
      label={title}
      onPress={() => navigation.navigate(route, params)}
    />
  );

  return (
    <Screen tab scroll width="form" title={t('common.tabs.me')} subtitle={t('account.meSubtitle')}>
      {user ? <ProfileCard user={user} /> : <SignInCard />}
      {user && (
        <>
          <Section title={t('account.sharing')}>
            {link('images-outline', t('account.myWorks'), 'Profile', { userId: user.id })}
            {link('qr-code-outline', t('account.myCodes'), 'MyCodes')}
            {!user.isArtist && link('ribbon-outline', t('account.applyAsArtist'), 'ApplyAsArtist')}
            {link('ban-outline', t('account.blockedPeople'), 'BlockedPeople')}
          </Section>
          <Section title={t('account.money')}>
            {link('cube-outline', t('account.shopOrders'), 'ShopOrders')}
            {link('wallet-outline', t('account.earnings'), 'Earnings')}
          </Section>
        </>
      )}
      <Section title={t('account.app')}>
        {user?.isOperator && link('shield-checkmark-outline', t('account.admin'), 'Admin')}
        {link('settings-outline', t('settings.title'), 'Settings')}
        {link('chatbubble-ellipses-outline', t('settings.feedback'), 'Feedback')}
        {link('information-circle-outline', t('settings.about'), 'About')}
      </Section>
    </Screen>
  );
}
