// A themed slider over whole numbers.
import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../theme/index.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export function Slider({ label, value, min, max, step = 1, onChange, onRelease, style, ...props }) {
  const theme = useTheme();
  // The library takes a value of 0 for no value at all, so the range is moved to start at 1.
  const offset = 1 - min;
  return (
    <NativeSlider
      aria-label={label}
      aria-valuenow={value}
      aria-valuemin={min}
      aria-valuemax={max}
      value={value + offset}
      minimumValue={min + offset}
      maximumValue={Math.max(max, min + step) + offset}
      disabled={max <= min}
      step={step}
      onValueChange={(moved) => onChange?.(moved - offset)}
      onSlidingComplete={(moved) => onRelease?.(moved - offset)}
      tapToSeek
      minimumTrackTintColor={theme.primary}
      maximumTrackTintColor={theme.track}
      thumbTintColor={theme.primary}
      style={[{ height: TOUCH_SIZE, minHeight: TOUCH_SIZE }, style]}
      {...props}
    />
  );
}

/** A slider under its label and its value. */
export function PlainSlider({ label, value, text = value, ...slider }) {
  return (
    <View>
      <Row spread>
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="muted">
          {text}
        </Text>
      </Row>
      <Slider label={label} value={value} {...slider} />
    </View>
  );
}
