// The underlay's opacity. The canvas follows the thumb, and letting go makes one undo step.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../../../components/Slider.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from './styles.js';

export function OpacitySlider({ underlay: { value, preview, change } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [sliding, setSliding] = useState(null);
  const isHeld = useRef(false);
  const withOpacity = (opacity) => ({ ...value, opacity: Math.round(opacity) });

  function release(opacity) {
    isHeld.current = false;
    setSliding(null);
    change(withOpacity(opacity));
  }

  function slide(opacity) {
    if (isHeld.current) {
      setSliding(Math.round(opacity));
      preview(withOpacity(opacity));
    } else if (Math.round(opacity) !== value.opacity) {
      // A screen reader steps the value without holding the thumb.
      release(opacity);
    }
  }

  return (
    <>
      <Slider
        label={t('underlay.opacity')}
        min={0}
        max={100}
        value={value.opacity}
        onSlidingStart={() => (isHeld.current = true)}
        onChange={slide}
        onRelease={release}
        style={styles.slider}
      />
      <Text variant="tag" align="right" style={styles.percent}>
        {t('underlay.percent', { percent: sliding ?? value.opacity })}
      </Text>
    </>
  );
}
