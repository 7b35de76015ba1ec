// The two versions of a pattern in conflict, and the three ways to settle it.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { fromSnapshot } from '../../../../core/share/snapshot.js';
import { differences } from '../../../../core/sync/differences.js';
import { feelSuccess } from '../../../services/haptics.js';
import { confirm } from '../../../stores/dialogStore.js';
import { currentOwner } from '../../../stores/ownerStore.js';
import { hasConflict, patternShelfOf, usePatterns } from '../../../stores/patternStore.js';
import { syncNow } from '../../../stores/syncStore.js';
import { showToast } from '../../../stores/toastStore.js';
import { copyTitle } from '../copyTitle.js';

const opened = (pattern) => ({ ...fromSnapshot(pattern), updatedAt: pattern.updatedAt });

function compare(record) {
  if (!record?.sync?.conflict) return null;
  const [mine, theirs] = [record, record.sync.conflict].map(opened);
  return { mine, theirs, changes: differences(mine, theirs) };
}

export function useConflict(id) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const record = usePatterns(({ records }) => records[id]);
  const current = useMemo(() => compare(record), [record]);
  // The pictures stay while the screen slides away.
  const [settled, setSettled] = useState(null);

  async function settle(choose, message) {
    const shelf = await patternShelfOf(currentOwner());
    if (!hasConflict(id)) return;
    // Nobody should give up beads that they have not seen.
    if (shelf.recordOf(id).sync.conflict.packedCells !== record.sync.conflict.packedCells) {
      showToast(t('sync.changedAgain'));
      return;
    }
    setSettled(current);
    await choose(shelf);
    syncNow();
    feelSuccess();
    showToast(message);
    navigation.goBack();
  }

  const keepOnly = (choose, message) => async () => {
    const question = { title: t('sync.keepOnlyTitle'), message, confirmLabel: t('sync.keepOnly') };
    if (await confirm(question)) await settle(choose, t('sync.kept'));
  };

  function keepBoth() {
    const title = copyTitle(record.title);
    return settle(
      (shelf) => shelf.keepBoth(id, { id: uuid(), title }),
      t('sync.keptBoth', { title }),
    );
  }

  return {
    versions: settled ?? current,
    keepMine: keepOnly((shelf) => shelf.keepMine(id), t('sync.losesTheirs')),
    keepTheirs: keepOnly((shelf) => shelf.keepTheirs(id), t('sync.losesMine')),
    keepBoth,
  };
}
