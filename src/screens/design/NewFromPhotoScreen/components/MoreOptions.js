// The converter's finer settings, a card for each subject.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../../../core/convert/index.js';
import { getPalette } from '../../../../../core/palettes/index.js';
import { getBoard, usualBoards } from '../../../../../core/pattern/boards.js';
import { Banner } from '../../../../components/Banner.js';
import { Card } from '../../../../components/Card.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { FieldFrame } from '../../../../components/Field.js';
import { SectionTitle } from '../../../../components/ListRow.js';
import { PlainSlider } from '../../../../components/Slider.js';
import { SwitchRow } from '../../../../components/SwitchRow.js';
import { space } from '../../../../theme/index.js';
import { FinishChoices, LimitField } from './AllowedColors.js';
import { GridShiftFields } from './GridFields.js';
import { ResultColors } from './ResultColors.js';

const BOARD_COUNTS = [1, 2, 3, 4, 6, 9, 12];

function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <SectionTitle>{title}</SectionTitle>
      <Card form style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

function BoardFields({ choices, change }) {
  const { t } = useTranslation();
  const boards = usualBoards(getPalette(choices.paletteId));
  const counts = [
    { value: null, label: t('convert.anyBoards') },
    ...BOARD_COUNTS.map((value) => ({ value, label: String(value) })),
  ];
  return (
    <>
      <FieldFrame
        label={t('convert.boardCount')}
        hint={t('convert.boardCountHint', { pegs: getBoard(choices.boardId).pegs })}
      >
        <ChipGroup
          label={t('convert.boardCount')}
          options={counts}
          value={choices.boardCount}
          onChange={(boardCount) => change({ boardCount })}
        />
      </FieldFrame>
      {boards.length > 1 && (
        <FieldFrame label={t('convert.boardSize')}>
          <ChipGroup
            label={t('convert.boardSize')}
            options={boards.map(({ id, pegs }) => ({ value: id, label: `${pegs}×${pegs}` }))}
            value={choices.boardId}
            onChange={(boardId) => change({ boardId })}
          />
        </FieldFrame>
      )}
    </>
  );
}

export function MoreOptions(form) {
  const { choices, change, result } = form;
  const { t } = useTranslation();
  const bind = (name) => ({ value: choices[name], onChange: (value) => change({ [name]: value }) });
  const toggle = (name) => (
    <SwitchRow
      flush
      title={t(`convert.${name}`)}
      subtitle={t(`convert.${name}Hint`)}
      {...bind(name)}
    />
  );
  const slider = (name, step = 1) => (
    <PlainSlider label={t(`convert.${name}`)} step={step} {...LIMITS[name]} {...bind(name)} />
  );
  const undoTap = choices.backgroundPoints.length > 0 && {
    label: t('common.undo'),
    onPress: () => change({ backgroundPoints: choices.backgroundPoints.slice(0, -1) }),
  };
  const hasGrid = result?.widthSetBy === 'grid';

  return (
    <>
      <Group title={t('convert.groups.background')}>
        {toggle('removeBackground')}
        {choices.removeBackground && (
          <>
            <Banner
              icon="hand-left-outline"
              message={t('convert.tapBackground')}
              action={undoTap}
            />
            {slider('tolerance')}
            {toggle('trim')}
          </>
        )}
      </Group>
      <Group title={t('convert.groups.colors')}>
        {result?.paletteId === choices.paletteId && <ResultColors {...form} />}
        {toggle('autoColors')}
        <LimitField {...form} />
        <FinishChoices {...form} />
      </Group>
      <Group title={t('convert.groups.picture')}>
        {slider('brightness', 5)}
        {slider('contrast', 5)}
        {slider('saturation', 5)}
        {choices.dither && slider('ditherStrength', 5)}
        {toggle('removeStrays')}
      </Group>
      <Group title={t(hasGrid ? 'convert.grid.title' : 'convert.groups.boards')}>
        {hasGrid ? <GridShiftFields {...form} /> : <BoardFields {...form} />}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: space.sm },
  card: { paddingVertical: space.md, gap: space.sm },
});
