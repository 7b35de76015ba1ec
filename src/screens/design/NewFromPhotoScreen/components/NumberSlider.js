// A whole number set by a slider or by typing.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readNumber } from '../../../../../core/text/readNumber.js';
import { Field, FieldFrame } from '../../../../components/Field.js';
import { Row } from '../../../../components/Row.js';
import { Slider } from '../../../../components/Slider.js';
import { describeError } from '../../../../services/describeError.js';
import { space } from '../../../../theme/index.js';

// "5" may be on its way to "52", so these wait until the typing ends.
const UNFINISHED = ['common.required', 'common.tooSmall'];

export function NumberSlider({ label, value, min, max, hint, onChange }) {
  const { i18n } = useTranslation();
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);

  function accept(number) {
    setProblem(null);
    onChange(number);
  }

  function type(text) {
    setTyped(text);
    try {
      accept(readNumber(text, { language: i18n.language, min, max }));
    } catch (error) {
      setProblem(error);
    }
  }

  function slide(number) {
    setTyped(null);
    accept(number);
  }

  const isShown = problem && (typed === null || !UNFINISHED.includes(problem.code));
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={isShown ? describeError(problem) : null}
      style={styles.tight}
    >
      <Row gap={space.md}>
        <Slider
          label={label}
          value={value}
          min={min}
          max={max}

          onChange={slide}
          style={styles.slider}
        />
        <Field
          hideLabel
          label={label}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={typed ?? String(value)}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={styles.field}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ tight: { gap: 2 }, slider: { flex: 1 }, field: { width: 64 } });
