// Says for a moment what was undone or redone, since the change may lie out of view.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BAR_ROOM } from '../../../../components/BeadCanvas/CanvasBar.js';
import { Text } from '../../../../components/Text.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';
import { useEditorState } from '../editorContext.js';

const SHOWN_MS = 1200;
// A tap of the fingers may have been an accident, so it is explained.
const EXPLAINED_MS = 4000;

export function TravelNotice() {
  const styles = useStyles();
  const { t } = useTranslation();
  const travel = useEditorState((state) => state.lastTravel);
  const [expired, setExpired] = useState(travel);

  useEffect(() => {
    const timer = setTimeout(() => setExpired(travel), travel?.byFingers ? EXPLAINED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [travel]);

  if (travel === expired) return null;
  return (
    <View style={styles.pill}>
      <Text variant="tag" tone="onOverlay" aria-live="polite">
        {t(`editor.travelled.${travel.direction}`, { name: t(`editor.names.${travel.name}`) })}
      </Text>
      {travel.byFingers && (
        <Text variant="note" tone="onOverlay" align="center">
          {t(`editor.travelledByFingers.${travel.direction}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  pill: {
    position: 'absolute',
    bottom: BAR_ROOM,
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.field,
    backgroundColor: theme.overlay,
    pointerEvents: 'none',
  },
}));
