// Says that a product is sold out or nearly so; with `always`, also that it is in stock.
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';

const FEW = 5;

export function StockBadge({ stock, always, style }) {
  const { t } = useTranslation();
  if (stock === 0) return <Badge tone="danger" label={t('shop.soldOut')} style={style} />;
  if (stock <= FEW)
    return <Badge tone="warning" label={t('shop.fewLeft', { stock })} style={style} />;
  return always ? <Badge tone="success" label={t('shop.inStock')} style={style} /> : null;
}
