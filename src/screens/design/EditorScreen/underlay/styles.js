// Styles of the underlay's bar, sheet and adjust panel.
import { GUTTER, makeStyles, radius, space } from '../../../../theme/index.js';

export const useStyles = makeStyles((theme) => ({
  slider: { flex: 1 },
  percent: { minWidth: 46, paddingRight: space.xs },
  layers: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  panel: { padding: GUTTER, paddingTop: space.sm, gap: space.sm, backgroundColor: theme.card },
  groups: { alignItems: 'flex-end' },
  group: { flexGrow: 1, gap: space.xs },
  keys: { borderRadius: radius.round, backgroundColor: theme.chip },
  key: { flexGrow: 1 },
}));
