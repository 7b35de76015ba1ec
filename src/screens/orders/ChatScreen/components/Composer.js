// Where a message is written. Its text and picture stay until the server has them.
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readMessage } from '../../../../../core/commissions/fields.js';
import { IconButton } from '../../../../components/IconButton.js';
import { MessageBar } from '../../../../components/MessageBar.js';
import { Row } from '../../../../components/Row.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard.js';
import { usePicturePicker } from '../../../../hooks/usePicturePicker.js';
import { radius } from '../../../../theme/index.js';

export function Composer({ onSend }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [picture, setPicture] = useState(null);
  const picker = usePicturePicker(setPicture);
  const hasDraft = Boolean(text.trim() || picture);
  useLeaveGuard(hasDraft);

  const [send, isSending] = useAction(async () => {
    await onSend(readMessage(text), picture);
    // What was added while it was on its way stays.
    setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
    setPicture((now) => (now === picture ? null : now));
  });

  return (
    <>
      {picture && (
        <Row gap={0}>
          <Image
            source={picture.uri}
            accessibilityLabel={t('commissions.picture')}
            style={styles.preview}
          />
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.remove')}
            disabled={isSending}
            onPress={() => setPicture(null)}
          />
        </Row>
      )}
      <MessageBar
        label={t('commissions.chat.message')}
        value={text}
        onChangeText={setText}
        canSend={hasDraft && !isSending}
        onSend={send}
      >
        <IconButton
          icon="image-outline"
          size={24}
          label={t('commissions.chat.addPicture')}
          disabled={picker.busy}
          onPress={picker.open}
        />
      </MessageBar>
      {picker.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 72, borderRadius: radius.field },
});
