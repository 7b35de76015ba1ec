// A palette's colors by hue, searchable by code and name, to pick one or several.
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { sortByHue } from '../../../core/palettes/hues.js';
import { searchColors } from '../../../core/palettes/search.js';
import { SearchField } from '../Field.js';
import { Sheet } from '../overlays/Sheet.js';
import { Fill } from '../Row.js';
import { EmptyState } from '../States.js';
import { BeadButton } from './BeadButton.js';

function ColorGrid({ colors, selected, onPick, noteFor = (color) => color.name, header }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const columns = Math.min(7, Math.floor(useWindowDimensions().width / 74));
  const byHue = useMemo(() => sortByHue(colors), [colors]);
  return (
    <>
      <SearchField placeholder={t('patterns.searchColors')} value={query} onChangeText={setQuery} />
      <Fill>
        <FlashList
          data={searchColors(byHue, query)}
          numColumns={columns}
          keyExtractor={(color) => color.code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={query ? null : header}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('common.noMatches')}
              message={t('common.noMatchesHint')}
            />
          }
          renderItem={({ item }) => (
            <BeadButton
              color={item}
              note={noteFor(item)}
              selected={selected.includes(item.index)}
              onPress={() => onPick(item)}
            />
          )}
        />
      </Fill>
    </>
  );
}

/** `selected` lists color indexes. It stays open after `onPick(color)`; `header` scrolls above the grid. */
export function ColorPickerSheet({ colors, selected = [], onPick, noteFor, header, ...sheet }) {
  return (
    <Sheet tall scroll={false} {...sheet}>
      <ColorGrid
        colors={colors}
        selected={selected}
        onPick={onPick}
        noteFor={noteFor}
        header={header}
      />
    </Sheet>
  );
}
