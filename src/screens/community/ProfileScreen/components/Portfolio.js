// The works that an artist has pinned, in one sliding row.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { cardAspect } from '../../../../../core/community/framing.js';
import { MAX_PINNED_WORKS } from '../../../../../core/community/rules.js';
import { Banner } from '../../../../components/Banner.js';
import { Card } from '../../../../components/Card.js';
import { SectionTitle } from '../../../../components/ListRow.js';
import { Text } from '../../../../components/Text.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { GUTTER, space } from '../../../../theme/index.js';
import { WorkTile } from '../../components/WorkTile.js';

export function Portfolio({ works, isOwn }) {
  const { t } = useTranslation();
  const pictureHeight = useIsWide() ? 280 : 170;
  if (works.length === 0) {
    return (
      isOwn && (
        <Banner
          icon="mci:pin-outline"
          message={t('community.profile.pinHint', { max: MAX_PINNED_WORKS })}
        />
      )
    );
  }
  const title = t('community.profile.portfolio');
  return (
    <View role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {works.map((work) => (
          <Card key={work.id} flush style={{ width: pictureHeight * cardAspect(work.picture) }}>
            <WorkTile work={work}>
              <Text variant="label" numberOfLines={1} style={styles.title}>
                {work.title}
              </Text>
            </WorkTile>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GUTTER },
  row: { paddingHorizontal: GUTTER, gap: GUTTER },
  title: { paddingHorizontal: space.md, paddingVertical: space.sm + 2 },
});
