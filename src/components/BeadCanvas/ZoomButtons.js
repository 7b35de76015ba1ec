// Fit to screen, shown once the view has moved, and zoom steps for one finger or a mouse.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { GUTTER } from '../../theme/index.js';
import { IconButton } from '../IconButton.js';
import { isFitted } from './camera.js';
import { Pill } from './CanvasBar.js';

const STEP = 2;

export function ZoomButtons({ camera, stage, fit, zoomBy, withSteps, bottom }) {
  const { t } = useTranslation();
  const fitted = useDerivedValue(() => isFitted(camera.get(), stage));
  const whenMoved = useAnimatedStyle(() => ({ display: fitted.get() ? 'none' : 'flex' }));
  return (
    <Pill style={[styles.buttons, { bottom }]}>
      <Animated.View style={whenMoved}>
        <IconButton icon="scan-outline" size={20} label={t('canvas.fit')} onPress={fit} />
      </Animated.View>
      {withSteps && (
        <>
          <IconButton icon="remove" label={t('canvas.zoomOut')} onPress={() => zoomBy(1 / STEP)} />
          <IconButton icon="add" label={t('canvas.zoomIn')} onPress={() => zoomBy(STEP)} />
        </>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', right: GUTTER } });
