// The colors in use with their counts. A tap draws with one; a second tap or a hold opens its menu.
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { colorAt, colorLabel } from '../../../../../core/palettes/index.js';
import { BeadButton } from '../../../../components/beads/BeadButton.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useEditor, useEditorPalette, useEditorState } from '../editorContext.js';

const BEAD_WIDTH = 55;
const SIDE_COLUMNS = 6;

const placeInRow = (_, index) => ({ index, length: BEAD_WIDTH, offset: index * BEAD_WIDTH });

const LegendBead = memo(function LegendBead({ color, count, selected, onMenu }) {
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
      style={styles.bead}
    />
  );
});

const BeadList = memo(function BeadList({ entries, onMenu }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const list = useRef(null);
  const inView = useRef({ start: 0, width: Infinity });
  const chosenPlace = entries.findIndex((entry) => entry.selected);

  const revealChosen = useCallback(() => {
    const { start, width } = inView.current;
    const left = chosenPlace * BEAD_WIDTH;
    if (isWide || chosenPlace < 0 || (left >= start && left + BEAD_WIDTH <= start + width)) return;
    list.current.scrollToIndex({ index: chosenPlace, viewPosition: 0.5 });
  }, [chosenPlace, isWide]);
  useEffect(revealChosen, [revealChosen]);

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
      renderItem={({ item }) => <LegendBead {...item} onMenu={onMenu} />}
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
  beads: { paddingHorizontal: 5 },
  bead: { width: BEAD_WIDTH },
});
