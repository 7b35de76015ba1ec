// Font files as Skia typefaces, each read once.
import { loadData, Skia } from '@shopify/react-native-skia';

const typefaces = new Map();

export const loadedTypeface = (source) => typefaces.get(source) ?? null;

export async function loadTypeface(source) {
  if (!typefaces.has(source)) {
    const typeface = await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
    typefaces.set(source, typeface);
  }
  return typefaces.get(source);
}
