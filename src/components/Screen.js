// The frame of every screen: header, body and footer, clear of the system bars and the keyboard.
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, GUTTER, makeStyles, PAGE_WIDTH, space } from '../theme/index.js';
import { Header } from './Header.js';

const WIDTHS = { form: FORM_WIDTH + 2 * GUTTER, page: PAGE_WIDTH };

/**
 * With `scroll` the body scrolls and is padded and spaced; without, it is bare, for a list or a
 * canvas. `width` is "form", "page" or "full". `tab` marks a tab's own screen, and
 * `aboveTabs` one that is stacked inside a tab.
 */
export function Screen({
  children,
  footer,
  scroll,
  width = 'page',
  refreshControl,
  aboveTabs,
  ...header
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = WIDTHS[width];
  const column = [styles.column, { maxWidth }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header maxWidth={maxWidth} {...header} />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[column, styles.scrolled]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.body]}>{children}</View>
      )}
      {footer && <View style={[column, styles.footer]}>{footer}</View>}
      {!header.tab && !aboveTabs && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  column: { width: '100%', alignSelf: 'center' },
  body: { flex: 1 },
  scrolled: { flexGrow: 1, padding: GUTTER, gap: GUTTER },
  footer: { padding: GUTTER, paddingTop: space.sm, gap: space.sm },
}));
