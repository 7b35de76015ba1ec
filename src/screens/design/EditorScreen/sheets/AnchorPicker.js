// Chooses the corner, edge or middle that the beads keep to in a resize.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton.js';
import { radius, space, TOUCH_SIZE } from '../../../../theme/index.js';

const ICONS = {
  topLeft: 'arrow-top-left',
  top: 'arrow-up',
  topRight: 'arrow-top-right',
  left: 'arrow-left',
  middle: 'circle-medium',
  right: 'arrow-right',
  bottomLeft: 'arrow-bottom-left',
  bottom: 'arrow-down',
  bottomRight: 'arrow-bottom-right',
};

export function AnchorPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.resize.anchor')} style={styles.grid}>
      {Object.entries(ICONS).map(([name, icon], place) => {
        const anchor = { x: (place % 3) / 2, y: Math.floor(place / 3) / 2 };
        const isChosen = anchor.x === value.x && anchor.y === value.y;
        return (
          <IconButton
            key={name}
            role="radio"
            aria-checked={isChosen}
            variant="soft"
            icon={`mci:${icon}`}
            size={18}
            label={t(`editor.anchors.${name}`)}
            selected={isChosen}
            onPress={() => onChange(anchor)}
            style={styles.cell}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: 3 * TOUCH_SIZE + 2 * space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
  cell: { borderRadius: radius.small },
});
