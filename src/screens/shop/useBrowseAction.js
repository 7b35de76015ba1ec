// The props of a button that leads back to the Shop tab.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function useBrowseAction() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return {
    label: t('shop.browse'),
    icon: 'bag-handle-outline',
    onPress: () => navigation.popTo('Home', { screen: 'Shop' }),
  };
}
