// The board's colors with their counts and ticks. A tap lights one, or all.
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { colorAt, colorLabel, getPalette } from '../../../../../core/palettes/index.js';
import { BeadButton } from '../../../../components/beads/BeadButton.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from '../styles.js';

// The lit color is scrolled to, with this many points of those before it still in view.
const LEAD = 120;

// Memoized, so that a tick redraws two colors and not all of them.
const ColorStep = memo(function ColorStep({ color, count, isTicked, onLight, ...button }) {
  const { t } = useTranslation();
  const name = colorLabel(color);
  return (
    <BeadButton
      color={color}
      label={isTicked ? t('build.colorPlaced', { color: name }) : name}
      note={String(count)}
      mark={isTicked ? 'checkmark-sharp' : null}
      onPress={() => onLight(color.index)}
      {...button}
    />
  );
});

export function ColorSteps({ build: { board, step, ticked, light }, asGrid }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const scroller = useRef(null);
  const litButton = useRef(null);
  const palette = getPalette(board.paletteId);

  useEffect(() => {
    litButton.current?.measureLayout(scroller.current.getInnerViewRef(), (x, y) =>
      scroller.current?.scrollTo(asGrid ? { y: y - LEAD } : { x: x - LEAD }),
    );
  }, [step, asGrid]);

  return (
    <ScrollView
      ref={scroller}
      style={styles.steps}
      horizontal={!asGrid}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={asGrid ? styles.colorGrid : styles.colors}
    >
      <View ref={step ? null : litButton} collapsable={false} style={styles.all}>
        <IconButton
          icon="color-palette-outline"
          variant="soft"
          label={t('build.allColors')}
          selected={!step}
          onPress={() => light(null)}
        />
        <Text aria-hidden variant="tag">
          {t('common.all')}
        </Text>
      </View>
      {board.steps.map((each) => (
        <ColorStep
          key={each.index}
          ref={each === step ? litButton : null}
          color={colorAt(palette, each.index)}
          count={each.count}
          isTicked={ticked.has(each.key)}
          selected={each === step}
          onLight={light}
        />
      ))}
    </ScrollView>
  );
}
