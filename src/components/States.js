// What a screen shows when it has nothing yet: empty, loading or failed.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeError } from '../services/describeError.js';
import { makeStyles, radius, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** `art` takes the icon's place; `action` holds a Button's props. */
export function EmptyState({ icon, art, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {art ?? (
        <View style={styles.disc}>
          <Icon name={icon} size={32} tone="muted" />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function LoadingState({ message }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={theme.muted} aria-label={t('common.loading')} />
      {Boolean(message) && <Text tone="muted">{message}</Text>}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error?.code === 'common.offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offline' : 'common.failed')}
      message={isOffline ? t('common.offlineHint') : describeError(error)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    paddingVertical: space.xxl,
    gap: space.sm,
  },
  disc: {
    width: 76,
    height: 76,
    marginBottom: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: theme.line,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.card,
  },
  message: { maxWidth: 340 },
  action: { marginTop: space.sm },
}));
