// The Publish form's values, and sending them.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_PAPER } from '../../../../core/community/framing.js';
import { readCaption } from '../../../../core/community/rules.js';
import { Problem } from '../../../../core/Problem.js';
import { readTitle } from '../../../../core/share/snapshot.js';
import { useAction } from '../../../hooks/useAction.js';
import { useForm } from '../../../hooks/useForm.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useSignInFirst } from '../../../hooks/useSignInFirst.js';
import { publishWork } from '../../../services/community/actions.js';
import { feelSuccess } from '../../../services/haptics.js';
import { uploadPicture } from '../../../services/pictures/uploadPicture.js';
import { showToast } from '../../../stores/toastStore.js';

function readPhoto(photo, { kind }) {
  if (kind !== 'photo') return null;
  if (!photo) throw new Problem('community.photoNeeded');
  return photo;
}

export function usePublishForm(pattern) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const signInFirst = useSignInFirst();
  const form = useForm(
    {
      kind: 'pattern',
      paper: DEFAULT_PAPER,
      photo: null,
      title: pattern.title,
      caption: '',
      allowImport: false,
    },
    { photo: readPhoto, title: readTitle, caption: readCaption },
  );
  const release = useLeaveGuard(form.isDirty);
  const uploaded = useRef({});

  // A second try must name the same upload, or the server would take it for a second work.
  const uploadOnce = async (photo) =>
    (uploaded.current[photo.uri] ??= (await uploadPicture(photo)).id);

  const [send, busy] = useAction(async ({ photo, paper, title, caption, allowImport }) => {
    const picture = photo ? { photoId: await uploadOnce(photo) } : { paper };
    const work = await publishWork({ ...pattern, title }, { ...picture, caption, allowImport });
    feelSuccess();
    showToast(t('community.publish.done'));
    release();
    if (navigation.isFocused()) navigation.replace('Work', { workId: work.id });
  });

  return { form, busy, submit: form.submit((values) => signInFirst(() => send(values))) };
}
