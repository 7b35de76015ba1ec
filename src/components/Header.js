// The top of a screen: a large title on a tab, or a bar with a back button.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, makeStyles, space } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Fill, Row } from './Row.js';
import { Text } from './Text.js';

export function Header({ title, subtitle, actions, tab, onBack, maxWidth }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View style={[!tab && styles.bar, { paddingTop: insets.top }]}>
      <Row gap={space.xs} style={tab ? [styles.tabRow, { maxWidth }] : styles.barRow}>
        {!tab && (
          <IconButton
            icon="chevron-back"
            size={24}
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <Fill>
          <Text
            role="heading"
            variant={tab ? 'title' : 'heading'}
            numberOfLines={subtitle || tab ? 1 : 2}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant={tab ? 'subtitle' : 'note'} tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Fill>
        <Row gap={0}>{actions}</Row>
      </Row>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { backgroundColor: theme.card, borderBottomWidth: 1, borderColor: theme.line },
  barRow: { minHeight: 60, paddingLeft: 2, paddingRight: space.sm },
  tabRow: {
    width: '100%',
    alignSelf: 'center',
    minHeight: 65,
    paddingHorizontal: GUTTER,
    paddingTop: space.lg,
  },
}));
