// Who made a work, what they say of it, what it takes to build, and the way to import it.
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fromSnapshot } from '../../../../../core/share/snapshot.js';
import { Button } from '../../../../components/Button.js';
import { Icon } from '../../../../components/Icon.js';
import { PersonLink } from '../../../../components/PersonLink.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useSignInFirst } from '../../../../hooks/useSignInFirst.js';
import { communityApi } from '../../../../services/api/communityApi.js';
import { profileQuery } from '../../../../services/community/queries.js';
import { feelSuccess } from '../../../../services/haptics.js';
import { createPattern } from '../../../../stores/patternStore.js';
import { useUser } from '../../../../stores/sessionStore.js';
import { showToast } from '../../../../stores/toastStore.js';
import { space } from '../../../../theme/index.js';
import { FollowButton } from '../../components/FollowButton.js';
import { LikeButton } from '../../components/LikeButton.js';
import { WorkBeads } from './WorkBeads.js';

function ImportButton({ workId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const signInFirst = useSignInFirst();
  const [save, busy] = useAction(async () => {
    const pattern = fromSnapshot(await communityApi.pattern(workId));
    const patternId = await createPattern({ ...pattern, source: 'import' });
    feelSuccess();
    showToast(t('community.work.imported'));
    navigation.push('Editor', { patternId });
  });
  return (
    <Button
      variant="filled"
      icon="download-outline"
      label={t('community.work.import')}
      busy={busy}
      onPress={() => signInFirst(save)}
      style={styles.fill}
    />
  );
}

export function WorkStory({ work }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useUser()?.id === work.author.id;
  const profile = useQuery(profileQuery(work.author.id)).data;
  return (
    <View style={styles.story}>
      <PersonLink person={work.author} note={format.ago(work.createdAt)}>
        {profile && <FollowButton person={profile} />}
      </PersonLink>
      {Boolean(work.caption) && <Text selectable>{work.caption}</Text>}
      <Row gap={space.lg}>
        {work.allowImport ? (
          <ImportButton workId={work.id} />
        ) : (
          <Row style={styles.fill}>
            <Icon name="lock-closed-outline" size={18} tone="muted" />
            <Text variant="subtitle" tone="muted" style={styles.fill}>
              {t(isOwn ? 'community.work.onlyYours' : 'community.errors.importNotAllowed')}
            </Text>
          </Row>
        )}
        <LikeButton large work={work} />
      </Row>
      <WorkBeads facts={work.facts} />
    </View>
  );
}

const styles = StyleSheet.create({
  story: { padding: space.lg, paddingTop: space.md, gap: space.md },
  fill: { flex: 1 },
});
