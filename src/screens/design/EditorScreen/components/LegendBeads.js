// The colors in use with their counts. A tap draws with one; a second tap or a hold opens its menu.
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { colorAt, colorLabel } from '../../../../../core/palettes/index.js';
import { BeadButton } from '../../../../components/beads/BeadButton.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useEditor, useEditorPalette, useEditorState } from '../editorContext.js';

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

const LegendBead = memo(function LegendBead({ color, count, selected, width, onMenu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEditor();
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
      onPress={offersMenu ? openMenu : () => editor.chooseColor(color.index)}
      onLongPress={openMenu}
      style={{ width }}
    />
  );
});

const BeadList = memo(function BeadList({ entries, onMenu }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const beadWidth = useBeadWidth();
  const list = useRef(null);
  const inView = useRef({ start: 0, width: Infinity });
  const chosenPlace = entries.findIndex((entry) => entry.selected);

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
    : { horizontal: true, getItemLayout: placeInRow, style: styles.strip };
  return (
    <FlatList
      key={isWide}
      ref={list}
      role="group"
      aria-label={t('editor.legend')}
      data={entries}
      keyExtractor={({ color }) => color.code}
      renderItem={({ item }) => <LegendBead {...item} width={beadWidth} onMenu={onMenu} />}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.beads}
      onLayout={({ nativeEvent }) => (inView.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => (inView.current.start = nativeEvent.contentOffset.x)}
      onContentSizeChange={revealChosen}
      {...layout}
    />
  );
});

export function LegendBeads({ onMenu }) {
  const palette = useEditorPalette();
  const legend = useEditorState((state) => state.legend);
  const chosen = useEditorState((state) => state.color);
  const laysColor = useEditorState((state) => state.toolId === state.colorToolId);
  const isInUse = legend.some(({ index }) => index === chosen);
  const entries = useMemo(
    () =>
      (isInUse ? legend : [...legend, { index: chosen, count: 0 }]).map(({ index, count }) => ({
        color: colorAt(palette, index),
        count,
        selected: laysColor && index === chosen,
      })),
    [chosen, isInUse, laysColor, legend, palette],
  );
  // The counts can wait a frame; the next stroke cannot.
  return <BeadList entries={useDeferredValue(entries)} onMenu={onMenu} />;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  beads: { paddingHorizontal: EDGE },
});
