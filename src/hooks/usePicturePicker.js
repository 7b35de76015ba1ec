// Picks a picture, and explains a refused permission or a file that is no picture.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../components/overlays/ActionSheet.js';
import { describeError } from '../services/describeError.js';
import { device } from '../services/device.js';
import { openPicture } from '../services/pictures/openPicture.js';
import { pickPicture } from '../services/pictures/pickPicture.js';
import { confirm } from '../stores/dialogStore.js';
import { showError } from '../stores/toastStore.js';
import { useSheet } from './useSheet.js';

/**
 * Render `sheet` and call `open()`, or call `pickFrom('camera' | 'gallery')`. `busy` holds from the
 * choice until `onPicture({ uri, width, height })` has finished.
 */
export function usePicturePicker(onPicture) {
  const { t } = useTranslation();
  const sources = useSheet();
  const [busy, setBusy] = useState(false);

  async function offerSettings(error) {
    const wanted = await confirm({
      title: t('pictures.permissionTitle'),
      message: describeError(error),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (wanted) await device.system.openSettings();
  }

  async function receive(getPicked) {
    try {
      const picked = await getPicked();
      if (!picked) return;
      setBusy(true);
      await onPicture(await openPicture(picked));
    } catch (error) {
      if (error.details?.needsSettings) await offerSettings(error);
      else showError(error);
    } finally {
      setBusy(false);
    }
  }

  const pickFrom = (source) => receive(() => pickPicture(source));
  const actions = [
    { label: t('pictures.gallery'), icon: 'images-outline', onPress: () => pickFrom('gallery') },
    { label: t('pictures.camera'), icon: 'camera-outline', onPress: () => pickFrom('camera') },
  ];
  const sheet = <ActionSheet title={t('pictures.choose')} actions={actions} {...sources.props} />;

  return { open: sources.open, pickFrom, receive, busy, sheet };
}
