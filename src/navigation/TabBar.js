// The tab bar. Each tab is as wide as its label needs, so six fit a small phone in every language.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { useUnreadMessages } from '../hooks/useUnreadMessages.js';
import { makeStyles, PAGE_WIDTH, TOUCH_SIZE } from '../theme/index.js';

const ICONS = {
  Design: 'color-palette',
  Inventory: 'file-tray-stacked',
  Community: 'compass',
  Orders: 'receipt',
  Shop: 'bag-handle',
  Me: 'person',
};

function Tab({ route, isActive, hasNews, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`common.tabs.${route.name.toLowerCase()}`);
  const tone = isActive ? 'accent' : 'muted';
  const open = () => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={label}
      accessibilityHint={hasNews ? t('common.hasNews') : undefined}
      onPress={open}
      style={styles.tab}
    >
      <View>
        <Icon name={ICONS[route.name] + (isActive ? '' : '-outline')} size={24} tone={tone} />
        {hasNews && <View style={styles.dot} />}
      </View>
      <Text tone={tone} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const unread = useUnreadMessages().total;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, position) => (
          <Tab
            key={route.key}
            route={route}
            isActive={position === state.index}
            hasNews={route.name === 'Orders' && unread > 0}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: theme.card,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  tabs: { width: '100%', maxWidth: PAGE_WIDTH, flexDirection: 'row' },
  tab: { flexGrow: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 1 },
  dot: {
    position: 'absolute',
    top: -1,
    right: -5,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: theme.accent,
  },
  label: {
    minWidth: TOUCH_SIZE,
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    textAlign: 'center',
  },
}));
