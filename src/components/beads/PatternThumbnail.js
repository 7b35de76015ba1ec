// A small picture of a pattern, as an image: a list cannot afford a Skia canvas for each card.
import { Image } from 'expo-image';
import { View } from 'react-native';
import { clamp } from '../../../core/clamp.js';
import { useThumbnail } from '../../hooks/useThumbnail.js';
import { makeStyles } from '../../theme/index.js';
import { ColorStrip } from './ColorStrip.js';

/** Takes `cells` or `packedCells`. It fills the width, or a square of `size`; `strip` adds its colors below. */
export function PatternThumbnail({ pattern, size, strip, style }) {
  const styles = useStyles();
  const thumbnail = useThumbnail(pattern);
  const aspectRatio = clamp(pattern.width / pattern.height, 0.7, 1.6);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={size ? { width: size, height: size } : { aspectRatio }}>
        {thumbnail && (
          <Image
            source={thumbnail.uri}
            contentFit="contain"
            cachePolicy="none"
            style={styles.picture}
          />
        )}
      </View>
      {strip && <ColorStrip paletteId={pattern.paletteId} legend={thumbnail?.legend ?? []} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: { backgroundColor: theme.board, overflow: 'hidden' },
  picture: { position: 'absolute', top: '7%', bottom: '7%', left: '7%', right: '7%' },
}));
