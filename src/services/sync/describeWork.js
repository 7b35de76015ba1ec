// "3 patterns and 1 inventory", in the user's language.
import i18next from 'i18next';

/** Takes two of the three counts, and leaves out one that is zero. */
export function describeWork({ patterns, inventories, stockChanges }) {
  const [first = '', second] = [
    patterns && i18next.t('patterns.count', { count: patterns }),
    inventories && i18next.t('inventory.list.count', { count: inventories }),
    stockChanges && i18next.t('sync.stockChanges', { count: stockChanges }),
  ].filter(Boolean);
  return second ? i18next.t('sync.both', { first, second }) : first;
}
