// A work's picture, fitted into its parent. The card's small one lies underneath: it is on the
// device already, so it shows at once, and offline.
import { StyleSheet } from 'react-native';

import { RemoteImage } from '../../../components/RemoteImage.js';

export function WholePicture({ url, label }) {
  const layer = { url, contentFit: 'contain', style: StyleSheet.absoluteFill };
  return (
    <>
      <RemoteImage small {...layer} />
      <RemoteImage label={label} {...layer} />
    </>
  );
}
