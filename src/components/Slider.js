// A themed slider over whole numbers.
import NativeSlider from '@react-native-community/slider';
import { TOUCH_SIZE, useTheme } from '../theme/index.js';

export function Slider({ label, value, min, max, step = 1, onChange, onRelease, style, ...props }) {
  const theme = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      onSlidingComplete={onRelease}
      tapToSeek
      minimumTrackTintColor={theme.primary}
      maximumTrackTintColor={theme.track}
      thumbTintColor={theme.primary}
      style={[{ height: TOUCH_SIZE, minHeight: TOUCH_SIZE }, style]}
      {...props}
    />
  );
}
