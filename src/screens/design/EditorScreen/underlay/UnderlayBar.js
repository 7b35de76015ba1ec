// Floats at the foot of the canvas: offers a picture to trace, then holds its everyday controls.
import { useTranslation } from 'react-i18next';
import { revealUnderlay } from '../../../../../core/underlay/place.js';
import { CanvasBar } from '../../../../components/BeadCanvas/CanvasBar.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { usePicturePicker } from '../../../../hooks/usePicturePicker.js';
import { OpacitySlider } from './OpacitySlider.js';
import { UnderlaySheet } from './UnderlaySheet.js';

function Offer({ underlay: { missing, open }, busy }) {
  const { t } = useTranslation();
  return (
    <CanvasBar compact>
      <Button
        compact
        variant="plain"
        icon={missing ? 'alert-circle-outline' : 'image-outline'}
        label={t(missing ? 'underlay.missing' : 'underlay.offer')}
        busy={busy}
        onPress={open}
      />
    </CanvasBar>
  );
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
        icon={value.visible ? 'eye-outline' : 'eye-off-outline'}
        label={t(value.visible ? 'underlay.hide' : 'underlay.show')}
        onPress={() =>
          underlay.change(value.visible ? { ...value, visible: false } : revealUnderlay(value))
        }
      />
    </CanvasBar>
  );
}

export function UnderlayBar({ underlay }) {
  const picker = usePicturePicker(underlay.take);
  const hasPicture = Boolean(underlay.value) && !underlay.missing && !picker.busy;
  return (
    <>
      {hasPicture ? (
        <Controls underlay={underlay} />
      ) : (
        <Offer underlay={underlay} busy={picker.busy} />
      )}
      <UnderlaySheet underlay={underlay} pickFrom={picker.pickFrom} />
    </>
  );
}
