// The screens of share codes and link import, by route name.
import { ImportCodeScreen } from '../../screens/design/sharing/ImportCodeScreen.js';
import { ImportLinkScreen } from '../../screens/design/sharing/ImportLinkScreen.js';
import { MyCodesScreen } from '../../screens/design/sharing/MyCodesScreen.js';
import { ShareCodeScreen } from '../../screens/design/sharing/ShareCodeScreen.js';

export const shareRoutes = {
  ShareCode: ShareCodeScreen,
  MyCodes: MyCodesScreen,
  ImportCode: ImportCodeScreen,
  ImportLink: ImportLinkScreen,
};
