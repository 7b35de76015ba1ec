// A notice that stays on the page, with an optional `action` of `{ label, onPress }`.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../stores/networkStore.js';
import { radius, space, TOUCH_SIZE, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ message, tone = 'info', icon = ICONS[tone], action, style }) {
  const theme = useTheme();
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: theme[`${tone}Soft`] }, style]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="subtitle" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Shows while the device has no connection, or when `unreachable` says that the server is silent. */
export function OfflineBanner({ unreachable, style }) {
  const { t } = useTranslation();
  if (useOnline() && !unreachable) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('common.offline')}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md, borderRadius: radius.field },
  message: { flex: 1, paddingVertical: space.sm },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
