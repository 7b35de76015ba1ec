// The camera, looking for a share code's QR image. Without a camera, it says so and steps aside.
import { Camera, CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { findCodeLink } from '../../../../../core/share/shareCode.js';
import { Banner } from '../../../../components/Banner.js';
import { Card } from '../../../../components/Card.js';
import { IconButton } from '../../../../components/IconButton.js';
import { EmptyState } from '../../../../components/States.js';
import { Text } from '../../../../components/Text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { device } from '../../../../services/device.js';
import { feelSuccess } from '../../../../services/haptics.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

const QR_ONLY = { barcodeTypes: ['qr'] };

function Viewfinder({ onCode, onClose, onFailure }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [sawOther, setSawOther] = useState(false);

  function read({ data }) {
    const code = findCodeLink(data);
    if (code) onCode(code);
    else setSawOther(true);
  }

  return (
    <View style={styles.viewfinder}>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={read}
        onMountError={onFailure}
      />
      <View style={styles.target} />
      <View style={styles.hint}>
        <Text role="status" variant="label" tone="onOverlay" align="center">
          {t(sawOther ? 'share.otherQr' : 'share.aim')}
        </Text>
      </View>
      <IconButton
        icon="close"
        tone="onOverlay"
        label={t('share.stopScanning')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

export function CodeScanner({ onCode }) {
  const { t } = useTranslation();
  const [camera, setCamera] = useState('off');
  const [start] = useAction(async () => {
    Keyboard.dismiss();
    setCamera((await Camera.requestCameraPermissionsAsync()).granted ? 'on' : 'denied');
  });

  function finish(code) {
    setCamera('off');
    feelSuccess();
    onCode(code);
  }

  if (camera === 'on') {
    return (
      <Viewfinder
        onCode={finish}
        onClose={() => setCamera('off')}
        onFailure={() => setCamera('failed')}
      />
    );
  }
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => device.system.openSettings(),
  };
  return (
    <>
      {camera === 'denied' && (
        <Banner tone="warning" message={t('share.cameraDenied')} action={openSettings} />
      )}
      {camera === 'failed' && <Banner tone="warning" message={t('share.cameraFailed')} />}
      <Card form flush label={t('share.scan')} onPress={start}>
        <EmptyState icon="scan-outline" title={t('share.scan')} message={t('share.scanHint')} />
      </Card>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.form,
    overflow: 'hidden',
    backgroundColor: theme.overlay,
  },
  target: {
    width: '56%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radius.form,
    borderColor: theme.onOverlay,
    boxShadow: `0 0 0 400px ${theme.scrim}`,
  },
  hint: {
    position: 'absolute',
    bottom: space.md,
    maxWidth: '92%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radius.card,
    backgroundColor: theme.overlay,
  },
  close: { position: 'absolute', top: space.sm, right: space.sm, backgroundColor: theme.overlay },
}));
