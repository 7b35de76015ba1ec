// The bead lark on its rounded tile.
import { Image } from 'expo-image';
import logo from '../../assets/logo.png';

export function Logo({ size }) {
  return <Image aria-hidden source={logo} style={{ width: size, height: size }} />;
}
