// The comment being written. It stays until the server has it.
import { Keyboard } from 'react-native';

import { readComment } from '../../../../core/community/rules.js';
import { useAction } from '../../../hooks/useAction.js';
import { useForm } from '../../../hooks/useForm.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useSignInFirst } from '../../../hooks/useSignInFirst.js';
import { addComment } from '../../../services/community/actions.js';
import { feelSuccess } from '../../../services/haptics.js';

export function useCommentDraft(workId, onSent) {
  const signInFirst = useSignInFirst();
  const form = useForm({ text: '' }, { text: readComment });
  useLeaveGuard(form.isDirty);

  const [send, busy] = useAction(async (text) => {
    const { id } = await addComment(workId, text);
    form.set('text', '');
    Keyboard.dismiss();
    feelSuccess();
    onSent(id);
  });

  return {
    field: form.field('text'),
    busy,
    onSend: form.submit(({ text }) => signInFirst(() => send(text))),
  };
}
