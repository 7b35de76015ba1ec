// A step of the log in words.
import { useTranslation } from 'react-i18next';
import { getBead } from '../../../../core/stock/beads.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useStockWords } from '../../../hooks/useStockWords.js';

export function useEntryWords({ entry, moves, original }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useStockWords();
  const { reason, patternTitle, note } = original ?? entry;
  const onlyBead = moves.length === 1 && getBead(moves[0].bead);
  return {
    title: t(`inventory.log.${original ? 'undid' : 'did'}.${reason}`, {
      title: patternTitle,
      note,
    }),
    beads: onlyBead ? words.bead(onlyBead) : t('common.colors', { count: moves.length }),
    when: format.dateTime(entry.at),
  };
}
