// Orders by status, for a buyer or the operator.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countItems } from '../../../../core/shop/cart.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { ChipGroup } from '../../../components/Chip.js';
import { Price } from '../../../components/commerce/Price.js';
import { Icon } from '../../../components/Icon.js';
import { PagedList } from '../../../components/PagedList.js';
import { Fill, Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus.js';
import { GUTTER, space } from '../../../theme/index.js';
import { STATUS_LOOKS } from '../orderLooks.js';
import { ProductPicture } from './ProductPicture.js';

const LINES_SHOWN = 3;

function OrderCard({ order, role, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, number } = order;
  const shown = lines.slice(0, LINES_SHOWN);
  const status = order.refundState === 'asked' ? 'refund_asked' : order.status;
  return (
    <Card onPress={onOpen}>
      <Row spread wrap>
        <Text variant="label">{t('shop.order.title', { number })}</Text>
        <Badge label={t(`shop.status.${status}`)} {...STATUS_LOOKS[status]} />
      </Row>
      {role === 'operator' && order.recipient && <Text>{order.recipient}</Text>}
      {shown.map(({ productId, image, title, quantity }) => (
        <Row key={productId} gap={space.md}>
          <ProductPicture url={image} size={48} />
          <Fill>
            <Text variant="subtitle" numberOfLines={2}>
              {title}
            </Text>
          </Fill>
          <Text variant="subtitle" tone="muted">{`× ${quantity}`}</Text>
        </Row>
      ))}
      {lines.length > shown.length && <Icon name="ellipsis-horizontal" tone="muted" />}
      <Row spread>
        <Text variant="note" tone="muted">
          {`${t('shop.items', { count: countItems(lines) })} · ${format.ago(order.createdAt)}`}
        </Text>
        <Price fen={order.totalFen} />
      </Row>
    </Card>
  );
}

/** `filters` are a ChipGroup's options; the list starts on the first. */
export function OrderList({ role, filters, queryFor, empty }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [filter, setFilter] = useState(filters[0].value);
  const query = usePagedQuery(queryFor({ filter }));
  useRefreshOnFocus(query.refetch);
  const open = ({ id }) => navigation.navigate('ShopOrder', { orderId: id, role });
  return (
    <>
      <ChipGroup
        scroll
        onPage
        label={t('shop.orders.filter')}
        options={filters}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      <PagedList
        key={filter}
        query={query}
        empty={{ icon: 'cube-outline', title: t('shop.orders.empty'), ...empty }}
        renderItem={({ item }) => <OrderCard order={item} role={role} onOpen={() => open(item)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingTop: space.sm } });
