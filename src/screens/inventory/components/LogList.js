// The log of an inventory, or of one bead in it, newest first.
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { history } from '../../../../core/stock/ledger.js';
import { CardSlice, SliceList } from '../../../components/CardSlice.js';
import { ListRow } from '../../../components/ListRow.js';
import { EmptyState, ErrorState, LoadingState } from '../../../components/States.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useStockroom } from '../../../stores/inventoryStore.js';
import { Change } from './Change.js';
import { EntrySheet } from './EntrySheet.js';
import { useEntryWords } from './useEntryWords.js';

const ICONS = {
  add: 'add-circle-outline',
  adjust: 'create-outline',
  deduct: 'remove-circle-outline',
  restore: 'bandage-outline',
  undo: 'arrow-undo-outline',
};

function useLog({ id, log }) {
  const stockroom = useStockroom();
  const [state, setState] = useState({});
  useEffect(() => {
    let isCurrent = true;
    stockroom.readLog(id).then(
      (entries) => isCurrent && setState({ entries }),
      (error) => isCurrent && setState({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [stockroom, id, log]);
  return state;
}

function LogRow({ step, namesBeads, onPress }) {
  const { title, beads, when } = useEntryWords(step);
  return (
    <ListRow
      icon={ICONS[step.entry.reason]}
      title={title}
      subtitle={namesBeads ? `${beads} · ${when}` : when}
      right={<Change {...step} />}
      onPress={onPress}
    />
  );
}

export function LogList({ inventory, bead, header }) {
  const { t } = useTranslation();
  const { entries, error } = useLog(inventory);
  const sheet = useSheet();
  const [openId, setOpenId] = useState(null);
  const steps = useMemo(() => (entries ? history(entries, bead) : []), [entries, bead]);
  // The sheet shows the whole entry, since taking it back returns every color in it.
  const openStep = useMemo(() => {
    if (!openId || !entries) return undefined;
    return (bead ? history(entries) : steps).find((step) => step.entry.id === openId);
  }, [bead, entries, openId, steps]);

  const open = ({ entry }) => {
    setOpenId(entry.id);
    sheet.open();
  };
  const waiting = error ? <ErrorState error={error} /> : <LoadingState />;
  const empty = (
    <EmptyState
      icon="time-outline"
      title={t('inventory.log.emptyTitle')}
      message={t('inventory.log.emptyMessage')}
    />
  );

  return (
    <>
      <SliceList
        data={steps}
        keyExtractor={(step) => step.entry.id}
        ListHeaderComponent={header}
        ListEmptyComponent={entries ? empty : waiting}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === steps.length - 1}>
            <LogRow step={item} namesBeads={!bead} onPress={() => open(item)} />
          </CardSlice>
        )}
      />
      {openStep && <EntrySheet inventoryId={inventory.id} step={openStep} {...sheet.props} />}
    </>
  );
}
