// An Ionicons glyph, or a MaterialCommunityIcons one when its name starts with "mci:".
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../theme/index.js';

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export function Icon({ name, size = 20, tone = 'text', color, style }) {
  const theme = useTheme();
  const Family = name.startsWith('mci:') ? MaterialCommunityIcons : Ionicons;
  return (
    <Family
      aria-hidden
      name={name.replace('mci:', '')}
      size={size}
      color={color ?? theme[tone]}
      style={style}
    />
  );
}
