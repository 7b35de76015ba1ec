// Shows a pattern on a Bluetooth LED screen: find one, connect, and set how the pattern fills it.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { drawFrame } from '../../../../core/led/frame.js';
import { Card } from '../../../components/Card.js';
import { Screen } from '../../../components/Screen.js';
import { ErrorState, LoadingState } from '../../../components/States.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useLedStatus } from '../../../hooks/useLedStatus.js';
import { usePattern } from '../../../hooks/usePattern.js';
import { useLedSettings } from '../../../stores/led/ledSettings.js';
import { useLed } from '../../../stores/led/ledStore.js';
import { GUTTER } from '../../../theme/index.js';
import { Connection } from './components/Connection.js';
import { LedPanel } from './components/LedPanel.js';
import { NearbyScreens } from './components/NearbyScreens.js';
import { NoBluetooth } from './components/NoBluetooth.js';
import { useAvailability } from './useBluetooth.js';

// Drawn until a screen says its own size.
const COMMONEST_SIZE = { width: 32, height: 32 };

export function LedPreviewScreen({ route }) {
  const { t } = useTranslation();
  const { pattern, error } = usePattern(route.params.patternId);
  return (
    <Screen title={t('led.title')} subtitle={pattern?.title} width="full">
      {error ? <ErrorState error={error} /> : <Preview pattern={pattern} />}
    </Screen>
  );
}

function Preview({ pattern }) {
  const isWide = useIsWide();
  const { mode, brightness } = useLedSettings();
  const size = useLed((led) => led.size) ?? COMMONEST_SIZE;
  const corner = useLed((led) => led.corner);
  const frame = useMemo(
    () => drawFrame(pattern, size, { mode, corner }),
    [pattern, size, mode, corner],
  );
  return (
    <View style={[styles.body, isWide && styles.sideBySide]}>
      <LedPanel frame={frame} brightness={brightness} style={isWide ? styles.body : styles.above} />
      <ScrollView style={isWide ? styles.beside : styles.body} contentContainerStyle={styles.cards}>
        <Controls pattern={pattern} />
      </ScrollView>
    </View>
  );
}

function Controls({ pattern }) {
  const { t } = useTranslation();
  const availability = useAvailability();
  const status = useLedStatus(pattern.id);
  if (availability !== 'ready' && availability !== 'waiting')
    return <NoBluetooth reason={availability} />;
  if (status) return <Connection pattern={pattern} badge={status} />;
  if (availability === 'ready') return <NearbyScreens />;
  return (
    <Card flush>
      <LoadingState message={t('led.waiting')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  above: { height: '40%' },
  beside: { width: 360, flexGrow: 0 },
  cards: { padding: GUTTER, gap: GUTTER },
});
