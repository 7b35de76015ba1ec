// A work's whole picture, over the strip of its colors.
import { StyleSheet, View } from 'react-native';

import { cardAspect } from '../../../../../core/community/framing.js';
import { ColorStrip } from '../../../../components/beads/ColorStrip.js';
import { RemoteImage } from '../../../../components/RemoteImage.js';
import { useTheme } from '../../../../theme/index.js';

export function WorkPicture({ work: { title, picture, facts } }) {
  const theme = useTheme();
  const layer = { url: picture.url, contentFit: 'contain', style: StyleSheet.absoluteFill };
  return (
    <>
      <View
        style={[styles.frame, { aspectRatio: cardAspect(picture), backgroundColor: theme.chip }]}
      >
        {/* The card's small picture is on the device already: it shows at once, and offline. */}
        <RemoteImage small {...layer} />
        <RemoteImage label={title} {...layer} />
      </View>
      <ColorStrip paletteId={facts.paletteId} legend={facts.legend} />
    </>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', flexShrink: 1 } });
