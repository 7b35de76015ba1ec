// A person's picture, name, badge, bio and counts, and what the viewer can do about them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../../components/Avatar.js';
import { Badge } from '../../../../components/Badge.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { ARTIST_ICON } from '../../../../components/PersonLink.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useReaction } from '../../../../stores/reactionStore.js';
import { space, TOUCH_SIZE } from '../../../../theme/index.js';
import { FollowButton } from '../../components/FollowButton.js';
import { UnblockButton } from '../../components/UnblockButton.js';

function Figure({ count, name, onPress }) {
  const { t } = useTranslation();
  const figure = useFormat().number(count);
  const Surface = onPress ? Touchable : View;
  return (
    <Surface accessible style={styles.figure} {...(onPress && { onPress })}>
      <Text variant="heading">{figure}</Text>
      <Text variant="note" tone="muted">
        {t(`community.profile.figures.${name}`, { count })}
      </Text>
    </Surface>
  );
}

function OwnButtons({ isArtist }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Button
        compact
        icon="create-outline"
        label={t('community.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.grown}
      />
      {!isArtist && (
        <Button
          compact
          icon="ribbon-outline"
          label={t('community.artist.apply')}
          onPress={() => navigation.navigate('ApplyAsArtist')}
          style={styles.grown}
        />
      )}
    </Row>
  );
}

export function ProfileCard({ profile, isOwn }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [, followerCount] = useReaction(profile.id, profile.followed, profile.followerCount);
  const people = (list) => ({
    name: list,
    onPress: () =>
      navigation.push('People', { userId: profile.id, list, name: profile.displayName }),
  });
  const half = [styles.half, isWide && styles.beside];

  return (
    <Card style={isWide && styles.wide}>
      <View style={half}>
        <Row gap={space.lg}>
          <Avatar person={profile} size={72} />
          <Fill style={styles.name}>
            <Text variant="title">{profile.displayName}</Text>
            {profile.isArtist && (
              <Badge
                tone="info"
                icon={ARTIST_ICON}
                label={t('community.artist.badge')}
                style={styles.badge}
              />
            )}
          </Fill>
        </Row>
        {Boolean(profile.bio) && <Text selectable>{profile.bio}</Text>}
      </View>
      <View style={half}>
        <Row>
          <Figure count={profile.workCount} name="works" />
          <Figure count={followerCount} {...people('followers')} />
          <Figure count={profile.followingCount} {...people('following')} />
        </Row>
        {isOwn && <OwnButtons isArtist={profile.isArtist} />}
        {profile.blocked ? (
          <UnblockButton person={profile} />
        ) : (
          <FollowButton prominent person={profile} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.xxl, padding: space.xl },
  half: { gap: space.md },
  beside: { flex: 1 },
  name: { gap: space.xs },
  badge: { alignSelf: 'flex-start' },
  figure: { flex: 1, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  grown: { flexGrow: 1 },
});
