// The frame of every screen: header, body and footer, clear of the system bars and the keyboard.
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, GUTTER, makeStyles, PAGE_WIDTH, space } from '../theme/index.js';
import { FormScroll } from './FormScroll.js';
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
  const homeBar = header.tab || aboveTabs ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header maxWidth={maxWidth} {...header} />
      {scroll ? (
        <FormScroll
          refreshControl={refreshControl}
          contentContainerStyle={[column, styles.scrolled]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[column, styles.body]}>{children}</View>
      )}
      {footer && <View style={[column, styles.footer]}>{footer}</View>}
      <View style={{ height: homeBar }} />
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
