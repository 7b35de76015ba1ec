// Where a message is written. Its text and picture stay until the server has them.
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { readMessage } from '../../../../../core/commissions/fields.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard.js';
import { usePicturePicker } from '../../../../hooks/usePicturePicker.js';
import { makeStyles, radius, space, TOUCH_SIZE, useTheme } from '../../../../theme/index.js';

export function Composer({ onSend }) {
  const styles = useStyles();
  const theme = useTheme();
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
      <Row gap={6} style={styles.bar}>
        <IconButton
          icon="image-outline"
          size={24}
          label={t('commissions.chat.addPicture')}
          disabled={picker.busy}
          onPress={picker.open}
        />
        <TextInput
          multiline
          aria-label={t('commissions.chat.message')}
          placeholder={t('commissions.chat.message')}
          placeholderTextColor={theme.muted}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          selected
          icon="arrow-up"
          label={t('common.send')}
          aria-selected={undefined}
          disabled={!hasDraft || isSending}
          onPress={send}
        />
      </Row>
      {picker.sheet}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { alignItems: 'flex-end' },
  preview: { width: 72, height: 72, borderRadius: radius.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 132,
    // Grows with its text, as it does on a phone unasked.
    fieldSizing: 'content',
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: theme.line,
    fontSize: 16,
    color: theme.text,
    backgroundColor: theme.card,
  },
}));
