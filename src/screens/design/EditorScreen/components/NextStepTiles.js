// Check stock, Export and the rest, in plain view where a tablet has room for them.
import { useWindowDimensions } from 'react-native';
import { GUTTER, makeStyles } from '../../../../theme/index.js';
import { useNextSteps } from '../useNextSteps.js';
import { Tiles } from './Tiles.js';

// A phone on its side is wide enough for the side panel, but not this tall.
const ROOM_FOR_TILES = 600;

export function NextStepTiles() {
  const styles = useStyles();
  const actions = useNextSteps();
  if (useWindowDimensions().height < ROOM_FOR_TILES) return null;
  return <Tiles actions={actions} style={styles.tiles} />;
}

const useStyles = makeStyles((theme) => ({
  tiles: { padding: GUTTER, borderTopWidth: 1, borderColor: theme.line },
}));
