// Pictures to swipe through in a square, with thumbnails that jump to each.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, space } from '../../theme/index.js';
import { RemoteImage } from '../RemoteImage.js';
import { Row } from '../Row.js';
import { Touchable } from '../Touchable.js';

export function PictureGallery({ urls, isPrivate, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const pager = useRef(null);
  const [side, setSide] = useState(0);
  const [shown, setShown] = useState(0);

  const show = (position, animated) => pager.current.scrollTo({ x: position * side, animated });
  const keepPlace = useEffectEvent(() => show(shown, false));
  // Turning a tablet changes the pages' width.
  useEffect(() => {
    keepPlace();
  }, [side]);

  return (
    <View
      style={[styles.gallery, style]}
      onLayout={({ nativeEvent }) => setSide((last) => nativeEvent.layout.width || last)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / side) || 0)
        }
      >
        {urls.map((url) => (
          <RemoteImage
            key={url}
            url={url}
            isPrivate={isPrivate}
            contentFit="contain"
            style={{ width: side, height: side }}
          />
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Row gap={2} style={styles.thumbnails}>
          {urls.map((url, position) => (
            <Touchable
              key={url}
              label={t('shop.picture', { number: position + 1, total: urls.length })}
              aria-selected={position === shown}
              onPress={() => show(position, true)}
              style={[styles.frame, position === shown && styles.shown]}
            >
              <RemoteImage small url={url} isPrivate={isPrivate} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  gallery: {
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: theme.card,
  },
  thumbnails: {
    position: 'absolute',
    bottom: space.sm,
    right: space.sm,
    padding: 2,
    borderRadius: radius.small + 4,
    backgroundColor: theme.card,
  },
  frame: { padding: 2, borderRadius: radius.small + 2 },
  shown: { backgroundColor: theme.primary },
  thumbnail: { width: 40, height: 40, borderRadius: radius.small },
}));
