// The top of the Me tab: who is signed in, or why to sign in.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showAddress } from '../../../core/account/address.js';
import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Logo } from '../../components/Logo.js';
import { Fill, Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useAccount } from '../../stores/sessionStore.js';
import { space } from '../../theme/index.js';

const PICTURE_SIZE = 64;

export function ProfileCard({ user }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={space.md}>
        <Avatar person={user} size={PICTURE_SIZE} />
        <Fill>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="subtitle" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {showAddress(user.email ?? user.phone)}
          </Text>
        </Fill>
        <IconButton
          variant="soft"
          icon="pencil"
          size={18}
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      <Text tone={user.bio ? 'text' : 'muted'}>{user.bio || t('account.noBio')}</Text>
      {(user.isArtist || user.followerCount > 0) && (
        <Row wrap>
          {user.isArtist && <Badge tone="warning" icon="ribbon" label={t('account.artist')} />}
          <Badge
            icon="people-outline"
            label={t('account.followers', { count: user.followerCount })}
          />
        </Row>
      )}
    </Card>
  );
}

export function SignInCard() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const lapsed = useAccount();
  return (
    <Card>
      <Row gap={space.md}>
        {lapsed ? <Avatar person={lapsed} size={PICTURE_SIZE} /> : <Logo size={PICTURE_SIZE} />}
        <Fill>
          <Text variant="heading">{lapsed?.displayName ?? t('account.notSignedIn')}</Text>
          <Text variant="subtitle" tone="muted">
            {t(lapsed ? 'account.sessionEnded' : 'account.whySignIn')}
          </Text>
        </Fill>
      </Row>
      <Button
        variant="filled"
        icon="log-in-outline"
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}
