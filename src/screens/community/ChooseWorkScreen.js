// Publishing from the feed starts here, with the choice of a pattern.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PatternThumbnail } from '../../components/beads/PatternThumbnail.js';
import { Card } from '../../components/Card.js';
import { MasonryGrid } from '../../components/MasonryGrid.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { usePatterns } from '../../stores/patternStore.js';
import { space } from '../../theme/index.js';

export function ChooseWorkScreen({ navigation }) {
  const { t } = useTranslation();
  const byId = usePatterns((state) => state.patterns);
  const patterns = useMemo(
    () => Object.values(byId).sort((a, b) => b.updatedAt - a.updatedAt),
    [byId],
  );
  const design = {
    label: t('community.publish.goDesign'),
    icon: 'color-palette-outline',
    onPress: () => navigation.popTo('Home', { screen: 'Design' }),
  };

  return (
    <Screen width="full" title={t('community.publish.choose')}>
      <MasonryGrid
        data={patterns}
        ListEmptyComponent={
          <EmptyState
            icon="grid-outline"
            title={t('community.publish.noPatterns')}
            message={t('community.publish.noPatternsHint')}
            action={design}
          />
        }
        renderItem={({ item }) => (
          <Card
            flush
            label={item.title}
            onPress={() => navigation.replace('Publish', { patternId: item.id })}
          >
            <PatternThumbnail pattern={item} strip />
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {item.title}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { padding: space.md } });
