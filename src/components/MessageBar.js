// A box that grows with what is typed, and its Send button. Children stand before the box.
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { makeStyles, space, TOUCH_SIZE, useTheme } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';

export function MessageBar({ label, canSend, onSend, children, ...input }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  return (
    <Row gap={6} style={styles.bar}>
      {children}
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.muted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        style={styles.input}
        {...input}
      />
      <IconButton
        selected
        icon="arrow-up"
        label={t('common.send')}
        aria-selected={undefined}
        disabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { alignItems: 'flex-end' },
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
