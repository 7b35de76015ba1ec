// The colors in use with their counts. A tap draws with one; a second tap or a hold opens its menu.
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colorAt, colorLabel, getPalette } from '../../../../../core/palettes/index.js';
import { BeadButton } from '../../../../components/beads/BeadButton.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useEditor, useEditorState, useLaggingEditorState } from '../editorContext.js';

const NARROWEST_BEAD = 54;
const SIDE_COLUMNS = 6;
const EDGE = 5;
const ADD_BUTTON_ROOM = 56;

/** In the strip, half a bead shows at the end, to say that there are more. */
function useBeadWidth() {
  const room = useWindowDimensions().width - EDGE - ADD_BUTTON_ROOM;
  const beadsInView = Math.floor(room / NARROWEST_BEAD - 0.5) + 0.5;
  return useIsWide() ? NARROWEST_BEAD + 1 : Math.round(room / beadsInView);
}

function listedColors({ legend, color, pattern }) {
  const palette = getPalette(pattern.paletteId);
  const indexes = new Set(legend.map(({ index }) => index)).add(color);
  return [...indexes].map((index) => colorAt(palette, index));
}

/** The color that a touch would lay now, if any. */
const colorInHand = ({ color, toolId, colorToolId, erases }) =>
  toolId === colorToolId && !erases ? color : null;

// Each bead follows its own count, so that a stroke does not render the whole list.
const LegendBead = memo(function LegendBead({ color, width, onMenu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEditor();
  const { index } = color;
  const count = useLaggingEditorState(
    ({ legend }) => legend.find((entry) => entry.index === index)?.count ?? 0,
  );
  const selected = useEditorState((state) => colorInHand(state) === index);
  const openMenu = count > 0 ? () => onMenu(color) : undefined;
  const offersMenu = selected && openMenu;
  return (
    <BeadButton
      color={color}
      label={`${colorLabel(color)}, ${t('common.beads', { count })}`}
      note={format.number(count)}
      selected={selected}
      mark={offersMenu ? 'ellipsis-horizontal' : undefined}
      accessibilityHint={offersMenu ? t('editor.color.menuHint') : undefined}
      onPress={offersMenu ? openMenu : () => editor.chooseColor(index)}
      onLongPress={openMenu}
      style={{ width }}
    />
  );
});

export const LegendBeads = memo(function LegendBeads({ onMenu }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const beadWidth = useBeadWidth();
  const list = useRef(null);
  const inView = useRef({ start: 0, width: Infinity });
  const colors = useEditorState(useShallow(listedColors));
  const chosen = useEditorState(colorInHand);
  const chosenPlace = colors.findIndex(({ index }) => index === chosen);

  const revealChosen = useCallback(() => {
    const { start, width } = inView.current;
    const left = chosenPlace * beadWidth;
    if (isWide || chosenPlace < 0 || (left >= start && left + beadWidth <= start + width)) return;
    list.current.scrollToIndex({ index: chosenPlace, viewPosition: 0.5 });
  }, [beadWidth, chosenPlace, isWide]);
  useEffect(revealChosen, [revealChosen]);

  const placeInRow = (_, index) => ({ index, length: beadWidth, offset: index * beadWidth });
  const layout = isWide
    ? { numColumns: SIDE_COLUMNS, initialNumToRender: 5 }
    : { horizontal: true, initialNumToRender: 6, getItemLayout: placeInRow, style: styles.strip };
  return (
    <FlatList
      key={isWide}
      ref={list}
      role="group"
      aria-label={t('editor.legend')}
      data={colors}
      keyExtractor={(color) => color.code}
      renderItem={({ item }) => <LegendBead color={item} width={beadWidth} onMenu={onMenu} />}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.beads}
      onLayout={({ nativeEvent }) => (inView.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => (inView.current.start = nativeEvent.contentOffset.x)}
      onContentSizeChange={revealChosen}
      {...layout}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  beads: { paddingHorizontal: EDGE },
});
