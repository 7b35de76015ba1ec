// Font files for Skia: the Latin face of codes and numbers, and any that an export needs besides.
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold/index.js';

// A phone has system fonts for every other script.
export const fonts = { latin: Inter_600SemiBold, extraFor: () => [] };
