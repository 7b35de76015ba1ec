// Pixel art has one bead to a pixel, so its size is set by correcting the grid that was found.
import { useTranslation } from 'react-i18next';
import { MAX_HEIGHT, MAX_WIDTH } from '../../../../../core/pattern/limits.js';
import { Button } from '../../../../components/Button.js';
import { FieldFrame } from '../../../../components/Field.js';
import { Fill, Row } from '../../../../components/Row.js';
import { PlainSlider } from '../../../../components/Slider.js';
import { Stepper } from '../../../../components/Stepper.js';
import { Text } from '../../../../components/Text.js';

const COUNTS = { columns: MAX_WIDTH, rows: MAX_HEIGHT };

function gridControls({ choices, change, result }) {
  const { columns, rows, shiftX, shiftY } = choices.grid ?? result.grid;
  const grid = { columns, rows, shiftX, shiftY };
  return { grid, set: (name, value) => change({ grid: { ...grid, [name]: value } }) };
}

export function GridFields(form) {
  const { t } = useTranslation();
  const { grid, set } = gridControls(form);
  return (
    <FieldFrame label={`1. ${t('convert.grid.title')}`} hint={t('convert.grid.hint')}>
      {Object.entries(COUNTS).map(([name, max]) => (
        <Row key={name}>
          <Fill>
            <Text>{t(`convert.grid.${name}`)}</Text>
          </Fill>
          <Stepper
            label={t(`convert.grid.${name}`)}
            value={grid[name]}
            min={1}
            max={max}
            onChange={(count) => set(name, count)}
          />
        </Row>
      ))}
      {form.choices.grid && (
        <Button
          compact
          variant="soft"
          icon="refresh"
          label={t('convert.grid.findAgain')}
          onPress={() => form.change({ grid: null })}
        />
      )}
    </FieldFrame>
  );
}

export function GridShiftFields(form) {
  const { t } = useTranslation();
  const { grid, set } = gridControls(form);
  return ['shiftX', 'shiftY'].map((name) => {
    const percent = Math.round(grid[name] * 100);
    return (
      <PlainSlider
        key={name}
        label={t(`convert.grid.${name}`)}
        value={percent}
        text={`${percent}%`}
        min={-50}
        max={50}
        step={5}
        onChange={(shift) => set(name, shift / 100)}
      />
    );
  });
}
