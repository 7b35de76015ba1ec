// The search field and the filter chips over an inventory's rows.
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByRange } from '../../../../core/stock/rows.js';
import { searchRows } from '../../../../core/stock/searchRows.js';
import { useStockWords } from '../../../hooks/useStockWords.js';

const passes = (row, filter) =>
  filter === 'low' ? row.isLow : filter === 'all' || row.bead.range === filter;

export function useStockFilter(allRows, { low }) {
  const { t } = useTranslation();
  const words = useStockWords();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState('all');
  const query = useDeferredValue(typed);

  const groups = useMemo(() => groupByRange(allRows), [allRows]);
  const ranges = groups.map(({ range, palette }) => ({
    value: range,
    label: words.range(palette),
  }));
  const options = [
    { value: 'all', label: t('common.all') },
    { value: 'low', label: t('inventory.detail.lowStock', { low }) },
    ...(ranges.length > 1 ? ranges : []),
  ];
  const filter = options.some(({ value }) => value === chosen) ? chosen : 'all';
  const rows = useMemo(() => {
    const passing = allRows.filter((row) => passes(row, filter));
    return searchRows(passing, query);
  }, [allRows, filter, query]);

  const showAll = () => {
    setTyped('');
    setChosen('all');
  };

  return {
    rows,
    key: `${filter} ${query}`,
    search: { value: typed, onChangeText: setTyped },
    chips: { options, value: filter, onChange: setChosen },
    nothingFound: {
      icon: query ? 'search-outline' : 'checkmark-circle-outline',
      title: t(query ? 'common.noMatches' : 'inventory.detail.noneLow'),
      action: { label: t('inventory.detail.showAll'), onPress: showAll },
    },
  };
}
