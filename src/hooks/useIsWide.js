// Whether there is room for controls beside a canvas.
import { useWindowDimensions } from 'react-native';

const WIDE = 700;

export const useIsWide = () => useWindowDimensions().width >= WIDE;
