// Styles of the build view.
import { GUTTER, makeStyles, radius, space } from '../../../theme/index.js';

export const useStyles = makeStyles((theme) => ({
  beside: { flexDirection: 'row' },
  progress: { height: 4, borderRadius: 0 },
  panel: { paddingVertical: space.sm, gap: space.xs, backgroundColor: theme.card },
  panelBeside: { width: 340, borderLeftWidth: 1, borderColor: theme.line },
  inset: { marginHorizontal: GUTTER },
  action: { marginHorizontal: GUTTER, marginBottom: space.xs, minHeight: 48 },
  colors: { paddingHorizontal: space.sm, gap: 2 },
  colorGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: GUTTER },
  all: { minWidth: 54, alignItems: 'center', paddingTop: 6, gap: 2 },
  runs: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  rowName: { paddingHorizontal: space.xs },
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
