// Styles of the build view.
import { PixelRatio } from 'react-native';
import { GUTTER, makeStyles, radius, space, TOUCH_SIZE } from '../../../theme/index.js';

export const useStyles = makeStyles((theme) => ({
  beside: { flexDirection: 'row' },
  atStart: { alignSelf: 'flex-start' },
  progress: { height: 4, borderRadius: 0 },
  panel: { paddingVertical: space.sm, gap: space.xs, backgroundColor: theme.card },
  panelBeside: { width: 340, borderLeftWidth: 1, borderColor: theme.line },
  heading: { marginHorizontal: GUTTER, minHeight: TOUCH_SIZE },
  // One height for the colors and for a row's runs, so that the board stays still between them.
  steps: { flexBasis: 60 + 34 * Math.min(1.6, PixelRatio.getFontScale()) },
  action: { marginHorizontal: GUTTER, marginBottom: space.xs, minHeight: 48 },
  colors: { paddingHorizontal: space.sm, gap: 2 },
  colorGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: GUTTER },
  all: { minWidth: 54, alignItems: 'center', paddingTop: 6, gap: 2 },
  runs: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
  run: {
    marginRight: space.sm,
    paddingLeft: 4,
    paddingRight: 9,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: theme.chip,
  },
  map: { flexGrow: 1, justifyContent: 'center' },
  tile: {
    position: 'absolute',
    padding: 3,
    alignItems: 'flex-start',
    borderWidth: 1,
    borderColor: theme.track,
  },
  currentTile: { padding: 1, borderWidth: 3, borderColor: theme.primary },
  tileTag: { paddingHorizontal: 6, borderRadius: radius.round, backgroundColor: theme.overlay },
  tileTick: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: theme.successSoft,
  },
}));
