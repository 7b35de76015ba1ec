// Follows or unfollows a person. Nobody sees one for themselves.
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button.js';
import { useSignInFirst } from '../../../hooks/useSignInFirst.js';
import { feelPick } from '../../../services/haptics.js';
import { setFollowed, useReaction } from '../../../stores/reactionStore.js';
import { useUser } from '../../../stores/sessionStore.js';

export function FollowButton({ person, prominent }) {
  const { t } = useTranslation();
  const viewer = useUser();
  const signInFirst = useSignInFirst();
  const [followed] = useReaction(person.id, person.followed, person.followerCount);
  if (viewer?.id === person.id) return null;

  function turnOver(user) {
    // They may just have signed in as this very person.
    if (user.id === person.id) return;
    feelPick();
    setFollowed(user, person.id, !followed);
  }

  const inviting = prominent ? 'filled' : 'outlined';
  return (
    <Button
      compact={!prominent}
      variant={followed ? 'soft' : inviting}
      icon={followed ? 'checkmark' : 'add'}
      label={t(followed ? 'community.followed' : 'community.follow')}
      onPress={() => signInFirst(turnOver)}
    />
  );
}
