// Stands where a signed-in user would see their own things.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './States.js';

export function SignInPrompt({ icon = 'person-circle-outline', message }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t('account.signInNeeded')}
      message={message}
      action={{
        label: t('account.signIn'),
        icon: 'log-in-outline',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
