// The whole pattern cut into its boards, to see which are done and to go to one.
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { nextStep } from '../../../../../core/build/plan.js';
import { clamp } from '../../../../../core/clamp.js';
import { boardGrid } from '../../../../../core/pattern/boards.js';
import { BeadCanvas } from '../../../../components/BeadCanvas/index.js';
import { Icon } from '../../../../components/Icon.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { FORM_WIDTH, space, TOUCH_SIZE } from '../../../../theme/index.js';
import { useStyles } from '../styles.js';

const LARGEST_TILE = 170;

function Tile({ board, build, style, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isEmpty = board.steps.length === 0;
  const isDone = !isEmpty && !nextStep(board, build.ticked);
  const isCurrent = board === build.board;
  return (
    <Touchable
      label={t(isDone ? 'build.boardDone' : 'build.board', { number: board.number })}
      aria-selected={isCurrent}
      disabled={isEmpty}
      onPress={onPress}
      style={[styles.tile, isCurrent && styles.currentTile, style]}
    >
      <View style={styles.tileTag}>
        <Text variant="tag" tone="onOverlay" allowFontScaling={false}>
          {board.number}
        </Text>
      </View>
      {isDone && (
        <View style={styles.tileTick}>
          <Icon name="checkmark-sharp" size={16} tone="success" />
        </View>
      )}
    </Touchable>
  );
}

export function BoardMapSheet({ pattern, build, ...sheet }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const { pegs, across, down } = boardGrid(pattern);
  const room = Math.min(FORM_WIDTH, screen.width - 2 * space.lg);
  const side = clamp(Math.floor(room / across), TOUCH_SIZE, LARGEST_TILE);
  const points = (length) => (length * side) / pegs;
  const pick = (board) => {
    sheet.onClose();
    if (board !== build.board) build.openBoard(board);
  };
  return (
    <Sheet title={t('build.chooseBoard')} {...sheet}>
      <ScrollView horizontal contentContainerStyle={styles.map}>
        <View style={{ width: side * across, height: side * down }}>
          <View style={{ width: points(pattern.width), height: points(pattern.height) }}>
            <BeadCanvas pattern={pattern} view="ironed" />
          </View>
          {build.boards.map((board) => (
            <Tile
              key={board.number}
              board={board}
              build={build}
              style={{ left: points(board.x), top: points(board.y), width: side, height: side }}
              onPress={() => pick(board)}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}
