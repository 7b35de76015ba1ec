// The shopping list as it will be exported.
import { useTranslation } from 'react-i18next';
import { colorLabel } from '../../../../../core/palettes/index.js';
import { summarize } from '../../../../../core/stock/rows.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { EmptyState } from '../../../../components/States.js';
import { Quantity } from '../../../../components/stock/Quantity.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';

export function ListPreview({ list }) {
  const { t } = useTranslation();
  const words = useStockWords();
  if (list.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('export.list.nothingTitle')}
        message={t('inventory.check.enough')}
      />
    );
  }
  return (
    <Section>
      <ListRow title={words.totals(summarize(list))} />
      {list.map(({ bead: { key, color, palette }, count }) => (
        <ListRow
          key={key}
          left={<Bead hex={color.hex} size={32} />}
          title={colorLabel(color)}
          subtitle={words.range(palette)}
          right={<Quantity count={count} palette={palette} />}
        />
      ))}
    </Section>
  );
}
