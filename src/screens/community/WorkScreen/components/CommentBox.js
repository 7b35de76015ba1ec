// Where a comment is typed. Near the limit it counts along.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_COMMENT_LENGTH } from '../../../../../core/community/rules.js';
import { countCharacters } from '../../../../../core/text/countCharacters.js';
import { FieldFrame } from '../../../../components/Field.js';
import { MessageBar } from '../../../../components/MessageBar.js';
import { GUTTER, space } from '../../../../theme/index.js';

const COUNT_FROM = MAX_COMMENT_LENGTH * 0.8;

export function CommentBox({ field: { error, ...input }, busy, onSend }) {
  const { t } = useTranslation();
  const length = countCharacters(input.value.trim());
  return (
    <FieldFrame
      hint={length >= COUNT_FROM && `${length} / ${MAX_COMMENT_LENGTH}`}
      error={error}
      style={styles.box}
    >
      <MessageBar
        label={t('community.comments.add')}
        readOnly={busy}
        canSend={length > 0 && !busy}
        onSend={onSend}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: GUTTER, paddingVertical: space.sm } });
