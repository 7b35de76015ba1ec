// The first step: the gallery or the camera, with a way to settings if the camera is refused.
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Banner } from '../../../../components/Banner.js';
import { Button } from '../../../../components/Button.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { Screen } from '../../../../components/Screen.js';
import { EmptyState, LoadingState } from '../../../../components/States.js';
import { device } from '../../../../services/device.js';

const KINDS = { photo: 'image-outline', cartoon: 'happy-outline', pixel: 'grid-outline' };

function CameraRefusal() {
  const { t } = useTranslation();
  const [permission, , checkAgain] = useCameraPermissions();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => checkAgain());
    return () => subscription.remove();
  }, [checkAgain]);
  if (permission?.status !== 'denied') return null;
  const action = { label: t('common.openSettings'), onPress: () => device.system.openSettings() };
  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      message={t('pictures.errors.cameraDenied')}
      action={action}
    />
  );
}

export function ChoosePicture({ busy, onPick }) {
  const { t } = useTranslation();
  if (busy) {
    return (
      <Screen title={t('convert.title')}>
        <LoadingState message={t('convert.opening')} />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button
        variant="filled"
        icon="images-outline"
        label={t('pictures.gallery')}
        onPress={() => onPick('gallery')}
      />
      <Button icon="camera-outline" label={t('pictures.camera')} onPress={() => onPick('camera')} />
    </>
  );
  return (
    <Screen scroll width="form" title={t('convert.title')} footer={footer}>
      <CameraRefusal />
      <EmptyState
        icon="sparkles-outline"
        title={t('convert.chooseTitle')}
        message={t('convert.chooseMessage')}
      />
      <Section title={t('convert.worksWith')}>
        {Object.entries(KINDS).map(([style, icon]) => (
          <ListRow
            key={style}
            icon={icon}
            title={t(`convert.styles.${style}`)}
            subtitle={t(`convert.styleHints.${style}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
