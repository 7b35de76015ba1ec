// The name, picture and bio that others see.
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readBio, readDisplayName } from '../../../core/account/profile.js';
import { Avatar } from '../../components/Avatar.js';
import { OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePicturePicker } from '../../hooks/usePicturePicker.js';
import { uploadPicture } from '../../services/pictures/uploadPicture.js';
import { queryClient } from '../../services/api/queryClient.js';
import { updateAccount, useAccount } from '../../stores/sessionStore.js';
import { showToast } from '../../stores/toastStore.js';
import { radius, space } from '../../theme/index.js';

const PICTURE_SIZE = 96;
const READERS = { displayName: readDisplayName, bio: readBio };

function ProfileForm({ account, navigation }) {
  const { t } = useTranslation();
  const { id, displayName, bio, avatarUrl } = account;
  const form = useForm({ displayName, bio, avatarUrl, picked: null }, READERS);
  const release = useLeaveGuard(form.isDirty);
  const picker = usePicturePicker((picture) => form.set('picked', picture));
  const { picked } = form.values;
  const hasPicture = Boolean(picked ?? form.values.avatarUrl);

  function removePicture() {
    form.set('picked', null);
    form.set('avatarUrl', null);
  }

  const save = form.submit(async (clean) => {
    const changes = { displayName: clean.displayName, bio: clean.bio };
    if (picked) changes.avatarId = (await uploadPicture(picked)).id;
    else if (!hasPicture) changes.avatarId = null;
    await updateAccount(changes);
    queryClient.invalidateQueries();
    showToast(t('account.profileSaved'));
    release();
    navigation.goBack();
  });

  return (
    <Screen
      scroll
      width="form"
      title={t('account.editProfile')}
      footer={
        <Button
          variant="filled"
          icon="checkmark"
          label={t('common.save')}
          busy={form.busy}
          onPress={save}
        />
      }
    >
      <OfflineBanner />
      <Card form>
        <View style={styles.pictureBlock}>
          {picked ? (
            <Image source={picked.uri} accessibilityLabel="" style={styles.picked} />
          ) : (
            <Avatar person={{ id, ...form.values }} size={PICTURE_SIZE} />
          )}
          <Row wrap style={styles.pictureButtons}>
            <Button
              compact
              icon="camera-outline"
              label={t(hasPicture ? 'account.changePhoto' : 'account.addPhoto')}
              busy={picker.busy}
              onPress={picker.open}
            />
            {hasPicture && (
              <Button compact variant="plain" label={t('common.remove')} onPress={removePicture} />
            )}
          </Row>
        </View>
        <Field
          label={t('account.name')}
          hint={t('account.nameHint')}
          autoComplete="nickname"
          {...form.field('displayName')}
        />
        <Field
          multiline
          label={t('account.bio')}
          placeholder={t('account.bioPlaceholder')}
          {...form.field('bio')}
        />
      </Card>
      {picker.sheet}
    </Screen>
  );
}

export function EditProfileScreen({ navigation }) {
  const account = useAccount();
  return account && <ProfileForm key={account.id} account={account} navigation={navigation} />;
}

const styles = StyleSheet.create({
  pictureBlock: { alignItems: 'center', gap: space.md, paddingTop: space.sm },
  pictureButtons: { justifyContent: 'center', alignSelf: 'stretch' },
  picked: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.round },
});
