// Floats at the foot of the canvas: offers a picture to trace, then holds its everyday controls.
import { useTranslation } from 'react-i18next';
import { revealUnderlay } from '../../../../../core/underlay/place.js';
import { CanvasBar } from '../../../../components/BeadCanvas/CanvasBar.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { usePicturePicker } from '../../../../hooks/usePicturePicker.js';
import { OpacitySlider } from './OpacitySlider.js';
import { UnderlaySheet } from './UnderlaySheet.js';

function Offer({ underlay: { value, missing, open, change }, busy }) {
  const { t } = useTranslation();
  const offer = (text, icon, onPress) => (
    <CanvasBar compact>
      <Button compact variant="plain" icon={icon} label={t(text)} busy={busy} onPress={onPress} />
    </CanvasBar>
  );
  if (missing) return offer('underlay.missing', 'alert-circle-outline', open);
  if (!value || busy) return offer('underlay.offer', 'image-outline', open);
  return offer('underlay.show', 'eye-outline', () => change(revealUnderlay(value)));
}

function Controls({ underlay }) {
  const { t } = useTranslation();
  const { value, adjusting } = underlay;
  return (
    <CanvasBar>
      <IconButton icon="image-outline" label={t('underlay.options')} onPress={underlay.open} />
      <OpacitySlider underlay={underlay} />
      <IconButton
        icon="move"
        label={t('underlay.adjust')}
        selected={adjusting}
        onPress={adjusting ? underlay.stopAdjusting : underlay.startAdjusting}
      />
      <IconButton
        icon="eye-outline"
        label={t('underlay.hide')}
        onPress={() => underlay.change({ ...value, visible: false })}
      />
    </CanvasBar>
  );
}

export function UnderlayBar({ underlay }) {
  const picker = usePicturePicker(underlay.take);
  const isShown = underlay.value?.visible && !underlay.missing && !picker.busy;
  return (
    <>
      {isShown ? (
        <Controls underlay={underlay} />
      ) : (
        <Offer underlay={underlay} busy={picker.busy} />
      )}
      <UnderlaySheet underlay={underlay} pickFrom={picker.pickFrom} />
    </>
  );
}
