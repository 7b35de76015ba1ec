// The live preview with its settings, beside it on a tablet and below it on a phone.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WHOLE_PICTURE } from '../../../../../core/picture/crop.js';
import { Button } from '../../../../components/Button.js';
import { Screen } from '../../../../components/Screen.js';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { feelSuccess } from '../../../../services/haptics.js';
import { hideToast, showError, showToast } from '../../../../stores/toastStore.js';
import { GUTTER } from '../../../../theme/index.js';
import { useFreeTitle } from '../../useFreeTitle.js';
import { saveConversion } from '../saveConversion.js';
import { useConversion } from '../useConversion.js';
import { useConvertSettings } from '../useConvertSettings.js';
import { CropStep } from './CropStep.js';
import { Preview } from './Preview.js';
import { SettingsForm } from './SettingsForm.js';

export function Converter({ image, source }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const title = useFreeTitle();
  const [crop, setCrop] = useState(WHOLE_PICTURE);
  const [isCropping, setIsCropping] = useState(false);
  const [isGenerating, setIsGenerating] = useState(false);
  const { choices, change, settings, isChanged } = useConvertSettings();
  const conversion = useConversion(image, crop, settings);
  const { result, error, isCurrent } = conversion;
  const hasNoBeads = isCurrent && (Boolean(error) || result.legend.length === 0);
  const allowLeaving = useLeaveGuard(!isCropping && (isChanged || crop !== WHOLE_PICTURE));

  // Generate may be pressed in the middle of a run; what is saved is always the finished one.
  const generate = useEffectEvent(async () => {
    if (hasNoBeads) return;
    const patternId = await saveConversion(result, { title, source });
    feelSuccess();
    hideToast();
    allowLeaving();
    navigation.replace('Editor', { patternId });
  });
  useEffect(() => {
    if (isGenerating && isCurrent)
      generate()
        .catch(showError)
        .finally(() => setIsGenerating(false));
  }, [isCurrent, isGenerating]);

  function finishCrop(chosen) {
    setIsCropping(false);
    if (chosen === crop) return;
    setCrop(chosen);
    change({ grid: null, backgroundPoints: [] });
  }

  function removeBackground() {
    change({ removeBackground: true });
    const undo = { label: t('common.undo'), onPress: () => change({ removeBackground: false }) };
    showToast(t('convert.backgroundRemoved'), { action: undo });
  }

  if (isCropping) return <CropStep image={image} initialCrop={crop} onDone={finishCrop} />;

  const addBackground = (point) =>
    change({ backgroundPoints: [...choices.backgroundPoints, point] });
  const cropButton = (
    <Button
      compact
      variant="soft"
      icon="crop"
      label={t('convert.crop')}
      onPress={() => setIsCropping(true)}
    />
  );
  return (
    <Screen width="full" title={t('convert.title')} actions={cropButton}>
      <View style={[styles.body, isWide && styles.sideBySide, isGenerating && styles.inert]}>
        <Preview
          {...conversion}
          grows={isWide}
          onRemoveBackground={choices.removeBackground ? null : removeBackground}
          onPickPoint={choices.removeBackground ? addBackground : null}
        />
        <View style={[styles.controls, isWide ? styles.beside : styles.below]}>
          <SettingsForm choices={choices} change={change} result={result} />

          <Button
            variant="filled"
            icon="sparkles-outline"
            label={t('convert.generate')}
            busy={isGenerating}
            disabled={hasNoBeads}
            onPress={() => setIsGenerating(true)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: GUTTER, gap: GUTTER },
  sideBySide: { flexDirection: 'row' },
  inert: { pointerEvents: 'none' },
  controls: { gap: GUTTER },
  beside: { width: 360 },
  below: { flex: 1, minHeight: 200 },
});
