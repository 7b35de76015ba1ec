// A pattern that was changed on two devices: both pictures, and the choice of one or both.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Section } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState } from '../../../components/States.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { Text } from '../../../components/Text.js';
import { hideToast } from '../../../stores/toastStore.js';
import { GUTTER, space } from '../../../theme/index.js';
import { VersionCard } from './components/VersionCard.js';
import { useConflict } from './useConflict.js';

export function ConflictScreen({ route }) {
  const { t } = useTranslation();
  const { versions, keepMine, keepTheirs, keepBoth } = useConflict(route.params.patternId);
  const [isLit, setLit] = useState(false);
  // The announcement that leads here has done its job.
  useEffect(() => hideToast(), []);

  if (!versions) {
    return (
      <Screen scroll title={t('sync.conflictTitle')}>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('sync.settledTitle')}
          message={t('sync.settledMessage')}
        />
      </Screen>
    );
  }

  const { mine, theirs, changes } = versions;
  const lit = isLit ? changes : null;
  const footer = (
    <>
      <Text variant="note" tone="muted" align="center">
        {t('sync.keepBothHint')}
      </Text>
      <Button variant="filled" icon="copy-outline" label={t('sync.keepBoth')} onPress={keepBoth} />
    </>
  );
  return (
    <Screen scroll title={t('sync.conflictTitle')} subtitle={mine.title} footer={footer}>
      <Text tone="muted" style={styles.intro}>
        {t('sync.conflictIntro')}
      </Text>
      <View style={styles.pair}>
        <VersionCard
          name={t('sync.thisDevice')}
          pattern={mine}
          litCells={lit?.mine}
          isNewer={mine.updatedAt > theirs.updatedAt}
          onKeep={keepMine}
        />
        <VersionCard
          name={t('sync.otherDevice')}
          pattern={theirs}
          litCells={lit?.theirs}
          isNewer={theirs.updatedAt > mine.updatedAt}
          onKeep={keepTheirs}
        />
      </View>
      {changes && (
        <Section>
          <SwitchRow
            icon="flashlight-outline"
            title={t('sync.showDifferences')}
            subtitle={t('sync.pegsDiffer', { count: changes.count })}
            value={isLit}
            onChange={setLit}
          />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: space.xs },
  pair: { flexDirection: 'row', gap: GUTTER },
});
