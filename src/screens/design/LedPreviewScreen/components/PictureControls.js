// Brightness, fit or crop, and which part of a large pattern a crop shows.
import { useTranslation } from 'react-i18next';
import { BRIGHTNESS, layOut } from '../../../../../core/led/frame.js';
import { Card } from '../../../../components/Card.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { FieldFrame } from '../../../../components/Field.js';
import { PlainSlider } from '../../../../components/Slider.js';
import { useLedSettings } from '../../../../stores/led/ledSettings.js';
import { moveLedCrop, useLed } from '../../../../stores/led/ledStore.js';

export function PictureControls({ pattern, size }) {
  const { t } = useTranslation();
  const { brightness, mode } = useLedSettings();
  const corner = useLed((led) => led.corner);
  const { scale, across, down } = layOut(pattern, size, { mode, corner });

  let scaleHint = t('led.oneToOne');
  if (scale < 1) scaleHint = t('led.shrunk');
  if (scale > 1) scaleHint = t('led.enlarged', { scale });

  const cropSlider = (label, axis, { first, count, spare }) =>
    spare > 0 && (
      <PlainSlider
        label={label}
        text={`${first + 1}–${first + count}`}
        value={first}
        min={0}
        max={spare}
        onChange={(moved) => moveLedCrop({ [axis]: moved })}
      />
    );

  return (
    <Card>
      <PlainSlider
        label={t('led.brightness')}
        text={t('led.percent', { percent: brightness })}
        value={brightness}
        step={5}
        {...BRIGHTNESS}
        onChange={(moved) => useLedSettings.setState({ brightness: moved })}
      />
      <FieldFrame label={t('led.mode')} hint={`${scaleHint}\n${t('led.blackIsUnlit')}`}>
        <ChipGroup
          label={t('led.mode')}
          options={[
            { value: 'fit', label: t('led.fit'), icon: 'scan-outline' },
            { value: 'crop', label: t('led.crop'), icon: 'crop-outline' },
          ]}
          value={mode}
          onChange={(chosen) => useLedSettings.setState({ mode: chosen })}
        />
      </FieldFrame>
      {cropSlider(t('led.columns'), 'x', across)}
      {cropSlider(t('led.rows'), 'y', down)}
    </Card>
  );
}
