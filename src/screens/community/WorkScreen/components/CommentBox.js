// Where a comment is typed. Near the limit it counts along.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_COMMENT_LENGTH } from '../../../../../core/community/rules.js';
import { countCharacters } from '../../../../../core/text/countCharacters.js';
import { Field } from '../../../../components/Field.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { GUTTER, space } from '../../../../theme/index.js';

const COUNT_FROM = MAX_COMMENT_LENGTH * 0.8;

export function CommentBox({ field, busy, onSend }) {
  const { t } = useTranslation();
  const length = countCharacters(field.value.trim());
  return (
    <Row style={styles.box}>
      <Field
        hideLabel
        label={t('community.comments.add')}
        placeholder={t('community.comments.add')}
        hint={length >= COUNT_FROM && `${length} / ${MAX_COMMENT_LENGTH}`}
        enterKeyHint="send"
        onSubmitEditing={length > 0 ? onSend : undefined}
        readOnly={busy}
        style={styles.field}
        {...field}
      />
      <IconButton
        selected
        aria-selected={undefined}
        icon="arrow-up"
        label={t('common.send')}
        disabled={busy || length === 0}
        onPress={onSend}
        style={styles.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'flex-start', paddingHorizontal: GUTTER, paddingVertical: space.sm },
  field: { flex: 1 },
  send: { marginTop: 2 },
});
