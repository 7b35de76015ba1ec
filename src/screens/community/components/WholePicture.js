// A work's picture, fitted into its parent. The card's small one lies underneath: it is on the
// device already, so it shows at once, and offline.
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RemoteImage } from '../../../components/RemoteImage.js';
import { useTheme } from '../../../theme/index.js';

export function WholePicture({ url, label }) {
  const theme = useTheme();
  const [isLoading, setLoading] = useState(true);
  const layer = {
    url,
    onLoadEnd: () => setLoading(false),
    contentFit: 'contain',
    style: StyleSheet.absoluteFill,
  };
  return (
    <>
      {isLoading && (
        <ActivityIndicator aria-hidden color={theme.muted} style={StyleSheet.absoluteFill} />
      )}
      <RemoteImage small {...layer} />
      <RemoteImage label={label} {...layer} />
    </>
  );
}
