// Anything that can be pressed: it dims under the finger and is named for a screen reader.
import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.38 };

export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
