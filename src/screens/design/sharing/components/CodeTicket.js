// A live share code: its QR image and letters, with copy, send and revoke.
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { codeLink, formatCode } from '../../../../../core/share/shareCode.js';
import { Button } from '../../../../components/Button.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { shareApi } from '../../../../services/api/shareApi.js';
import { device } from '../../../../services/device.js';
import { feelSuccess } from '../../../../services/haptics.js';
import { confirm } from '../../../../stores/dialogStore.js';
import { showToast } from '../../../../stores/toastStore.js';
import { makeStyles, radius, space, THEMES } from '../../../../theme/index.js';

// Scanners want dark on light, whatever the theme.
const { text: INK, card: PAPER } = THEMES.daylight;

export function CodeTicket({ shared: { code, snapshot }, onRevoked }) {
  const styles = useStyles();
  const { t } = useTranslation();

  const [copy] = useAction(async () => {
    await Clipboard.setStringAsync(code);
    feelSuccess();
    showToast(t('common.copied'));
  });
  const [send] = useAction(() => {
    const invitation = t('share.invitation', { title: snapshot.title, code: formatCode(code) });
    return device.system.shareText(`${invitation}\n${codeLink(code)}`);
  });
  const [revoke, revoking] = useAction(async () => {
    await shareApi.revoke(code);
    await onRevoked();
  });

  async function askToRevoke() {
    const question = { title: t('share.revokeTitle'), message: t('share.revokeMessage') };
    if (await confirm({ ...question, confirmLabel: t('share.revoke'), destructive: true }))
      revoke();
  }

  return (
    <View style={styles.ticket}>
      <View accessible role="img" aria-label={t('share.qrImage')} style={styles.paper}>
        <QRCode value={codeLink(code)} size={175} color={INK} backgroundColor={PAPER} />
      </View>
      <Text
        selectable
        variant="display"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {formatCode(code)}
      </Text>
      <Text variant="subtitle" tone="muted" align="center">
        {t('share.howToUse')}
      </Text>
      <Row wrap style={styles.buttons}>
        <Button icon="copy-outline" label={t('common.copy')} onPress={copy} style={styles.half} />
        <Button
          variant="filled"
          icon="share-outline"
          label={t('common.send')}
          onPress={send}
          style={styles.half}
        />
      </Row>
      <Button
        compact
        variant="plain"
        icon="ban-outline"
        label={t('share.revokeCode')}
        busy={revoking}
        onPress={askToRevoke}
      />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  ticket: { gap: space.sm },
  paper: {
    alignSelf: 'center',
    marginTop: space.sm,
    padding: space.xl,
    borderRadius: radius.form,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: PAPER,
  },
  code: { fontSize: 30, letterSpacing: 2 },
  buttons: { marginTop: space.sm },
  half: { flexGrow: 1, paddingHorizontal: space.md },
}));
