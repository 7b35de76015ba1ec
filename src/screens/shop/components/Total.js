// What some lines come to.
import { useTranslation } from 'react-i18next';
import { countItems, totalOf } from '../../../../core/shop/cart.js';
import { Price } from '../../../components/commerce/Price.js';
import { ListRow } from '../../../components/ListRow.js';

export function Total({ lines }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('shop.total')}
      subtitle={`${t('shop.items', { count: countItems(lines) })} · ${t('shop.shippingIncluded')}`}
      right={<Price fen={totalOf(lines)} variant="heading" />}
    />
  );
}
