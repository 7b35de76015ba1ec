// A palette's colors by hue, searchable by code and name, to pick one or several.
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { groupByHue } from '../../../core/palettes/hueFamilies.js';
import { searchColors } from '../../../core/palettes/search.js';
import { foldText } from '../../../core/text/foldText.js';
import { space } from '../../theme/index.js';
import { SearchField } from '../Field.js';
import { SectionTitle } from '../ListRow.js';
import { Sheet } from '../overlays/Sheet.js';
import { Fill } from '../Row.js';
import { EmptyState } from '../States.js';
import { BeadButton } from './BeadButton.js';
import { HueShortcuts } from './HueShortcuts.js';

const itemsOf = ({ family, heading, colors }) => [
  ...(heading && colors.length > 0 ? [{ key: family, heading }] : []),
  ...colors.map((color) => ({ key: `${family}/${color.code}`, color })),
];

// Many brands have codes but no names, and none has them in every language, so a hue's name counts.
function useItems(colors, groups, recent, query) {
  const { t } = useTranslation();
  const headed = (group) => ({ ...group, heading: t(`editor.hues.${group.family}`) });
  const words = foldText(query);
  if (!words) return [{ family: 'recent', colors: recent }, ...groups].map(headed).flatMap(itemsOf);
  const found = searchColors(colors, query);
  const namedHues = groups
    .map(headed)
    .filter(({ heading }) => !/^[a-z]{1,2}$/.test(words) && foldText(heading).includes(words))
    .map((hue) => ({ ...hue, colors: hue.colors.filter((color) => !found.includes(color)) }));
  return [{ family: 'found', colors: found }, ...namedHues].flatMap(itemsOf);
}

function ColorGrid({ colors, recent, selected, onPick }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const narrowest = colors.some((color) => color.name) ? 74 : 60;
  const columns = Math.floor(Math.min(540, useWindowDimensions().width) / narrowest);
  const groups = useMemo(() => groupByHue(colors), [colors]);
  const items = useItems(colors, groups, recent, query);
  const list = useRef(null);
  const jumpTo = (family) =>
    list.current.scrollToIndex({ index: items.findIndex(({ key }) => key === family) });
  return (
    <>
      <SearchField placeholder={t('patterns.searchColors')} value={query} onChangeText={setQuery} />
      {!query && <HueShortcuts groups={groups} onPick={jumpTo} />}
      <Fill>
        <FlashList
          key={query}
          ref={list}
          data={items}
          numColumns={columns}
          keyExtractor={(item) => item.key}
          getItemType={(item) => (item.heading ? 'heading' : 'color')}
          overrideItemLayout={(layout, item) => (layout.span = item.heading ? columns : 1)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('common.noMatches')}
              message={t('common.noMatchesHint')}
            />
          }
          renderItem={({ item: { heading, color } }) =>
            heading ? (
              <SectionTitle style={styles.heading}>{heading}</SectionTitle>
            ) : (
              <BeadButton
                color={color}
                note={color.name}
                selected={selected.includes(color.index)}
                onPress={() => onPick(color)}
              />
            )
          }
        />
      </Fill>
    </>
  );
}

/** `selected` lists color indexes, and `recent` colors come first. It stays open after `onPick(color)`. */
export function ColorPickerSheet({ colors, recent = [], selected = [], onPick, ...sheet }) {
  return (
    <Sheet tall scroll={false} {...sheet}>
      <ColorGrid {...{ colors, recent, selected, onPick }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.xs } });
