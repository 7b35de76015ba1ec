// The few settings that a beginner needs, with the rest behind "More options".
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS, STYLES } from '../../../../../core/convert/index.js';
import { MAX_HEIGHT } from '../../../../../core/pattern/limits.js';
import { Card } from '../../../../components/Card.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { FormScroll } from '../../../../components/FormScroll.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow } from '../../../../components/ListRow.js';
import { SwitchRow } from '../../../../components/SwitchRow.js';
import { space, TOUCH_SIZE } from '../../../../theme/index.js';
import { BeadsField } from './BeadsField.js';
import { GridFields } from './GridFields.js';
import { MoreOptions } from './MoreOptions.js';
import { NumberSlider } from './NumberSlider.js';

function WidthField({ choices, change, result }) {
  const { t } = useTranslation();
  const max = result?.maxWidth ?? LIMITS.width.max;
  const width = choices.boardCount && result ? result.width : Math.min(choices.width, max);
  const isHeldDown = max < LIMITS.width.max && width === max;
  return (
    <NumberSlider
      label={`1. ${t('convert.width')}`}
      value={width}
      min={Math.min(LIMITS.width.min, max)}
      max={max}
      hint={isHeldDown ? t('convert.heldDown', { width: max, height: MAX_HEIGHT }) : null}
      onChange={(chosen) => change({ width: chosen, boardCount: null })}
    />
  );
}

// Brings newly opened options into view, leaving the row that opened them in reach.
function ScrolledTo({ scroller, children }) {
  const hasScrolled = useRef(false);
  function onLayout({ nativeEvent }) {
    if (!hasScrolled.current)
      scroller.current.scrollTo({ y: nativeEvent.layout.y - TOUCH_SIZE - space.sm });
    hasScrolled.current = true;
  }
  return <View onLayout={onLayout}>{children}</View>;
}

export function SettingsForm(form) {
  const { choices, change, result } = form;
  const { t } = useTranslation();
  const [showsMore, setShowsMore] = useState(false);
  const scroller = useRef(null);
  const SizeFields = result?.widthSetBy === 'grid' ? GridFields : WidthField;
  return (
    <FormScroll ref={scroller}>
      <Card form style={styles.card}>
        <ChipGroup
          label={t('convert.style')}
          options={STYLES.map((style) => ({ value: style, label: t(`convert.styles.${style}`) }))}
          value={choices.style ?? result?.style}
          onChange={(style) => change({ style })}
        />
        <SizeFields {...form} />
        <BeadsField label={`2. ${t('patterns.beads')}`} choices={choices} change={change} />
        <NumberSlider
          label={`3. ${t('convert.maxColors')}`}
          value={choices.maxColors}
          onChange={(maxColors) => change({ maxColors })}
          {...LIMITS.maxColors}
        />
        <View>
          <SwitchRow
            flush
            title={t('convert.dither')}
            subtitle={t('convert.ditherHint')}
            value={choices.dither}
            onChange={(dither) => change({ dither })}
            style={styles.row}
          />
          <ListRow
            flush
            title={t('convert.moreOptions')}
            aria-expanded={showsMore}
            right={<Icon name={showsMore ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
            onPress={() => setShowsMore(!showsMore)}
            style={styles.row}
          />
        </View>
      </Card>
      {showsMore && (
        <ScrolledTo scroller={scroller}>
          <MoreOptions {...form} />
        </ScrolledTo>
      )}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: space.sm },
  row: { minHeight: TOUCH_SIZE, paddingVertical: 0 },
});
