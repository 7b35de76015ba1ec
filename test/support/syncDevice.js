// A device for tests and benchmarks: the app's real shelves, sync client and HTTP calls, on memory storage.
import { syncStateOf } from '../../core/sync/localChanges.js';
import { syncApiFor } from '../../src/services/api/syncApi.js';
import { provideDevice } from '../../src/services/device.js';
import { openStockroom } from '../../src/services/stock/createStockroom.js';
import { openPatternShelf } from '../../src/services/storage/patternShelf.js';
import { openSyncClient } from '../../src/services/sync/openSyncClient.js';
import { memoryFiles, memoryStorage } from './memoryDevice.js';

const uploads = { formPart: (dataUri) => new Blob([Buffer.from(dataUri.split(',')[1], 'base64')]) };

/** Sends every call on `target` through `around(call, name)`. */
const intercept = (target, around) =>
  new Proxy(target, {
    get:
      (_, name) =>
      (...args) =>
        around(() => target[name](...args), name),
  });

/** Replace `aroundRequest` or `aroundStorage` to make calls fail; add ids to `editing` to hold them. */
export async function startDevice({ apiUrl, user, now = Date.now }) {
  provideDevice({ apiUrl, uploads });
  const device = {
    storage: memoryStorage(),
    files: memoryFiles(),
    editing: new Set(),
    aroundRequest: (call) => call(),
    aroundStorage: (call) => call(),
    patterns: () => device.shelf.getState().patterns,
    stateOf: (id) => syncStateOf(device.shelf.recordOf(id)),

    async restart() {
      const storage = intercept(device.storage, (...args) => device.aroundStorage(...args));
      const server = intercept(syncApiFor({ token: user.token }), (...args) =>
        device.aroundRequest(...args),
      );
      const place = { owner: user.id, storage, now };
      const [shelf, stockroom] = [await openPatternShelf(place), await openStockroom(place)];
      const isBeingEdited = (id) => device.editing.has(id);
      const sync = await openSyncClient({
        ...place,
        files: device.files,
        shelf,
        stockroom,
        server,
        isBeingEdited,
      });
      return Object.assign(device, { shelf, stockroom, sync });
    },
  };
  return device.restart();
}
