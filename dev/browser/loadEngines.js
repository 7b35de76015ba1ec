// Loads the WebAssembly builds of Skia and the QR reader from dev/public, so that nothing asks a CDN.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { prepareZXingModule } from 'barcode-detector';

const locateFile = (file) => `/${file}`;

export function loadEngines() {
  prepareZXingModule({ overrides: { locateFile } });
  return LoadSkiaWeb({ locateFile });
}
