// An inventory's rows, in a card for each brand and size.
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByRange } from '../../../../../core/stock/rows.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { CardSlice, SliceList } from '../../../../components/CardSlice.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow, SectionTitle } from '../../../../components/ListRow.js';
import { Row } from '../../../../components/Row.js';
import { Quantity } from '../../../../components/stock/Quantity.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';
import { LowBadge } from '../../components/LowBadge.js';

const itemsOf = (rows) =>
  groupByRange(rows).flatMap((group) => [
    { key: group.range, palette: group.palette },
    ...group.rows.map((row, place) => ({
      key: row.bead.key,
      row,
      isFirst: place === 0,
      isLast: place === group.rows.length - 1,
    })),
  ]);

const StockRow = memo(function StockRow({ row, onOpen }) {
  const { t } = useTranslation();
  const words = useStockWords();
  const { color, palette } = row.bead;
  const facts = [
    words.bead(row.bead),
    ...words.amount(row.count, palette),
    row.isLow && t('inventory.low'),
  ];
  return (
    <ListRow
      label={facts.filter(Boolean).join(', ')}
      left={<Bead hex={color.hex} size={38} />}
      title={color.code}
      subtitle={color.name}
      onPress={() => onOpen('StockItem', { beadKey: row.bead.key })}
      right={
        <Row>
          <LowBadge row={row} />
          <Quantity count={row.count} palette={palette} />
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
      }
    />
  );
});

export function StockList({ rows, filterKey, empty, onOpen }) {
  const words = useStockWords();
  const list = useRef(null);
  const items = useMemo(() => itemsOf(rows), [rows]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const renderItem = ({ item: { row, palette, isFirst, isLast } }) =>
    row ? (
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <StockRow row={row} onOpen={onOpen} />
      </CardSlice>
    ) : (
      <SectionTitle>{words.range(palette)}</SectionTitle>
    );

  return (
    <SliceList
      ref={list}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.row ? 'row' : 'title')}
      ListEmptyComponent={empty}
      renderItem={renderItem}
    />
  );
}
