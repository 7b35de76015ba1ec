// Takes the place of the font's module under Jest, which makes a number of every asset.
import { readFileSync } from 'node:fs';

const FILE = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

export const Inter_600SemiBold = new Uint8Array(readFileSync(FILE));
