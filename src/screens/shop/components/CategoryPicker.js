// The whole shop and its four categories, all in view at once.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES } from '../../../../core/shop/fields.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { feelPick } from '../../../services/haptics.js';
import { makeStyles, radius, space } from '../../../theme/index.js';

const ICONS = {
  finished: 'gift-outline',
  beads: 'mci:dots-hexagon',
  tools: 'mci:iron-outline',
  accessories: 'key-outline',
};

/** A `value` of null is the whole shop. */
export function CategoryPicker({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('shop.category')} style={styles.group}>
      {[null, ...CATEGORIES].map((category) => {
        const label = t(category ? `shop.categories.${category}` : 'common.all');
        const isChosen = category === value;
        const choose = () => {
          feelPick();
          onChange(category);
        };
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isChosen}
            label={label}
            onPress={choose}
            style={styles.choice}
          >
            <View style={[styles.tile, isChosen && styles.chosen]}>
              <Icon
                name={ICONS[category] ?? 'storefront-outline'}
                size={24}
                tone={isChosen ? 'onPrimary' : 'text'}
              />
            </View>
            <Text variant="tag" tone={isChosen ? 'text' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  choice: { flexGrow: 1, alignItems: 'center', gap: space.xs },
  tile: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.card,
  },
  chosen: { backgroundColor: theme.primary },
}));
