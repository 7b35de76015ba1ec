// Copies a text, and says so.
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { showToast } from '../../stores/toastStore.js';
import { IconButton } from '../IconButton.js';

export function CopyButton({ text, label }) {
  const { t } = useTranslation();
  const [copy] = useAction(async () => {
    await Clipboard.setStringAsync(text);
    showToast(t('common.copied'));
  });
  return <IconButton icon="copy-outline" size={18} variant="soft" label={label} onPress={copy} />;
}
