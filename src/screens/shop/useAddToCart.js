// Puts a product in the cart from a button, and offers the way there.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { feelPick } from '../../services/haptics.js';
import { addToCart } from '../../stores/cartStore.js';
import { showToast } from '../../stores/toastStore.js';

export function useAddToCart() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [add] = useAction((product, quantity) => {
    addToCart(product, quantity);
    feelPick();
    const action = {
      label: t('shop.viewCart'),
      onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
    };
    showToast(t('shop.added'), { action });
  });
  return add;
}
