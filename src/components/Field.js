// Form fields, each with its label above and its hint or error below.
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const INSET = 14;
// Android shows no keyboard for a field that is focused before its modal's window is.
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 250 : 0;

/** A label, and a hint or an error, around any control. */
export function FieldFrame({ label, hint, error, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text variant="note" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

function InputBox({ before, after, invalid, boxStyle, ref, autoFocus, onFocus, onBlur, ...input }) {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const field = useRef(null);
  useImperativeHandle(ref, () => field.current);
  useEffect(() => {
    if (!autoFocus || !FOCUS_DELAY_MS) return undefined;
    const timer = setTimeout(() => field.current.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);
  return (
    <Row style={[styles.box, focused && styles.focused, invalid && styles.invalid, boxStyle]}>
      {before}
      <TextInput
        ref={field}
        autoFocus={autoFocus && !FOCUS_DELAY_MS}
        scrollEnabled={!input.multiline}
        placeholderTextColor={theme.muted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        style={[
          styles.input,
          !before && styles.fromEdge,
          !after && styles.toEdge,
          input.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {after}
    </Row>
  );
}

/** `unit` follows the text; with `hideLabel` only a screen reader gets the label. */
export function Field({ label, hideLabel, hint, error, unit, style, ...input }) {
  return (
    <FieldFrame label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        after={unit ? <Text tone="muted">{unit}</Text> : null}
        {...input}
      />
    </FieldFrame>
  );
}

export function SearchField({ placeholder, value, onChangeText, style, ...input }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close-circle"
      size={18}
      tone="muted"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={[styles.search, style]}
      before={<Icon name="search-outline" size={18} tone="muted" />}
      after={value ? clear : null}
      {...input}
    />
  );
}

/** Looks like a field and opens a sheet. */
export function SelectField({ label, hideLabel, value, hint, error, left, onPress, style }) {
  const styles = useStyles();
  return (
    <FieldFrame label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <Touchable label={`${label}: ${value}`} onPress={onPress}>
        <Row style={[styles.box, error && styles.invalid]}>
          {left}
          <Text numberOfLines={1} style={styles.chosen}>
            {value}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Row>
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: { gap: 6 },
  box: {
    minHeight: 48,
    paddingHorizontal: INSET,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.primary },
  invalid: { borderColor: theme.danger },
  search: { borderRadius: radius.round, paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: 16,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The input reaches under the box's padding, so that a tap anywhere in the box lands on it.
  fromEdge: { marginLeft: -INSET, paddingLeft: INSET },
  toEdge: { marginRight: -INSET, paddingRight: INSET },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  chosen: { flex: 1, fontSize: 16 },
}));
