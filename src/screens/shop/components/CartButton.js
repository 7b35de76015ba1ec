// Opens the cart, and shows how many items are in it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countItems } from '../../../../core/shop/cart.js';
import { IconButton } from '../../../components/IconButton.js';
import { useCartLines } from '../../../stores/cartStore.js';
import { hideToast } from '../../../stores/toastStore.js';

export function CartButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const count = countItems(useCartLines());
  function open() {
    hideToast();
    navigation.navigate('Cart', undefined, { pop: true });
  }
  return (
    <IconButton
      icon="cart-outline"
      size={24}
      count={count}
      label={t('shop.cart.title')}
      accessibilityHint={t('shop.items', { count })}
      onPress={open}
    />
  );
}
