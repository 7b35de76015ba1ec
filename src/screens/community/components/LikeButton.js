// The heart and its count.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useSignInFirst } from '../../../hooks/useSignInFirst.js';
import { feelPick } from '../../../services/haptics.js';
import { setLiked, useReaction } from '../../../stores/reactionStore.js';
import { space, TOUCH_SIZE } from '../../../theme/index.js';

const BEAT = { duration: 100 };

export function LikeButton({ work, large, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const signInFirst = useSignInFirst();
  const [liked, count] = useReaction(work.id, work.liked, work.likeCount);
  const scale = useSharedValue(1);
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function turnOver() {
    feelPick();
    if (!liked) scale.set(withSequence(withTiming(1.35, BEAT), withTiming(1, BEAT)));
    setLiked(work.id, !liked);
  }

  const tone = liked ? 'accent' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      label={`${t('community.like', { title: work.title })}, ${t('community.likes', { count })}`}
      onPress={() => signInFirst(turnOver)}
      style={[styles.button, style]}
    >
      <Animated.View style={beating}>
        <Icon name={liked ? 'heart' : 'heart-outline'} size={large ? 26 : 18} tone={tone} />
      </Animated.View>
      <Text variant={large ? 'strong' : 'note'} tone={tone}>
        {format.number(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
