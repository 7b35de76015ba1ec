// The offer to move what was made while signed out into an account.
import i18next from 'i18next';
import { describeWork } from '../services/sync/describeWork.js';
import { takeOverPatterns } from '../services/sync/takeOverPatterns.js';
import { confirm } from './dialogStore.js';
import { stockroomOf } from './inventoryStore.js';
import { LOCAL_OWNER } from './ownerStore.js';
import { patternShelfOf } from './patternStore.js';
import { showError } from './toastStore.js';

/** An empty string when there is none. */
export async function describeLocalWork() {
  const patterns = (await patternShelfOf(LOCAL_OWNER)).records().length;
  const inventories = (await stockroomOf(LOCAL_OWNER)).list().length;
  return describeWork({ patterns, inventories });
}

export async function uploadLocalWork(owner) {
  await takeOverPatterns(await patternShelfOf(owner), await patternShelfOf(LOCAL_OWNER));
  await (await stockroomOf(owner)).takeOver(await stockroomOf(LOCAL_OWNER));
}

export async function offerUpload(owner) {
  try {
    const work = await describeLocalWork();
    const isWanted =
      work &&
      (await confirm({
        title: i18next.t('sync.offerTitle'),
        message: i18next.t('sync.offerMessage', { work }),
        confirmLabel: i18next.t('sync.upload'),
        cancelLabel: i18next.t('common.notNow'),
      }));
    if (isWanted) await uploadLocalWork(owner);
  } catch (error) {
    showError(error);
  }
}
