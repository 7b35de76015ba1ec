// A person's round picture, or their initial on a tint that is always theirs.
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { RemoteImage } from './RemoteImage.js';
import { Text } from './Text.js';

const TONES = ['info', 'success', 'warning', 'danger'];

export function Avatar({ person, size = 40, style }) {
  const theme = useTheme();
  const [initial] = person?.displayName ?? '';
  const tone = initial ? TONES[parseInt(person.id.slice(0, 2), 16) % TONES.length] : 'muted';
  const disc = { width: size, height: size, backgroundColor: theme[`${tone}Soft`] ?? theme.chip };
  const letter = { fontSize: size * 0.42, lineHeight: size * 0.56 };
  return (
    <View aria-hidden style={[styles.avatar, disc, style]}>
      {initial ? (
        <Text variant="heading" tone={tone} allowFontScaling={false} style={letter}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone={tone} />
      )}
      {person?.avatarUrl && (
        <RemoteImage small url={person.avatarUrl} style={[StyleSheet.absoluteFill, disc]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
