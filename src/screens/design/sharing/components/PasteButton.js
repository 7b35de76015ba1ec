// Hands over the clipboard's text. It is read only on this tap, never on opening a screen.
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../../../../core/Problem.js';
import { Button } from '../../../../components/Button.js';
import { useAction } from '../../../../hooks/useAction.js';

export function PasteButton({ onPaste, ...button }) {
  const { t } = useTranslation();
  const [paste] = useAction(async () => {
    // A refusal is an empty text on iOS and an error elsewhere.
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (!text.trim()) throw new Problem('share.emptyClipboard');
    onPaste(text);
  });
  return <Button icon="clipboard-outline" label={t('share.paste')} onPress={paste} {...button} />;
}
