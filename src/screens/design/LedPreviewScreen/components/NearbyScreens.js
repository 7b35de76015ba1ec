// Searches for LED screens and lists those found.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../../../components/Banner.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { EmptyState } from '../../../../components/States.js';
import { Text } from '../../../../components/Text.js';
import { describeError } from '../../../../services/describeError.js';
import { connectLed, useLed } from '../../../../stores/led/ledStore.js';
import { useTheme } from '../../../../theme/index.js';
import { useNearbyScreens } from '../useBluetooth.js';

export function NearbyScreens() {
  const { t } = useTranslation();
  const theme = useTheme();
  const { screens, isSearching, error: searchError, searchAgain } = useNearbyScreens();
  const connectError = useLed((led) => led.error);
  const error = searchError ?? connectError;
  const again = { label: t('led.searchAgain'), icon: 'refresh', onPress: searchAgain };
  return (
    <>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Section title={t('led.nearby')}>
        {screens.map((screen) => (
          <ListRow
            key={screen.id}
            icon="mci:dots-grid"
            title={screen.name}
            subtitle={screen.family}
            label={t('led.connectTo', { name: screen.name })}
            onPress={() => connectLed(screen)}
          />
        ))}
        {isSearching && (
          <ListRow
            left={<ActivityIndicator color={theme.muted} aria-hidden />}
            tone="muted"
            title={t('led.searching')}
            subtitle={t(screens.length > 0 ? 'led.tapToConnect' : 'led.searchHint')}
          />
        )}
        {!isSearching && screens.length > 0 && (
          <ListRow {...again} title={again.label} right={null} />
        )}
        {!isSearching && screens.length === 0 && (
          <EmptyState
            icon="mci:dots-grid"
            title={t('led.noneFound')}
            message={t('led.searchHint')}
            action={{ ...again, variant: 'filled' }}
          />
        )}
      </Section>
      <Text variant="note" tone="muted" align="center">
        {t('led.worksWith')}
      </Text>
    </>
  );
}
