// A box for each digit, under one unseen input, so that paste and the system's autofill work.
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../../../../core/account/signInCode.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { makeStyles, radius } from '../../../../theme/index.js';

export function CodeBoxes({ label, value, invalid, onChangeText }) {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap={6}>
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[styles.box, invalid && styles.invalid, place === value.length && styles.next]}
          >
            <Text variant="title">{value[place]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.chip,
  },
  invalid: { borderColor: theme.danger },
  next: { borderColor: theme.primary, backgroundColor: theme.card },
  // iOS gives no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
}));
