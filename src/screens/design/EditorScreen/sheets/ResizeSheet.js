// Adds or takes away rows and columns of pegs, about a chosen anchor.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countBeadsCutOff, resizePattern } from '../../../../../core/pattern/reframe.js';
import { sizeReaders } from '../../../../../core/pattern/sizeReaders.js';
import { Banner } from '../../../../components/Banner.js';
import { Button } from '../../../../components/Button.js';
import { Field, FieldFrame } from '../../../../components/Field.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { Fill, Row } from '../../../../components/Row.js';
import { useForm } from '../../../../hooks/useForm.js';
import { space } from '../../../../theme/index.js';
import { useEditor, useEditorState } from '../editorContext.js';
import { AnchorPicker } from './AnchorPicker.js';

function CutOffWarning({ size }) {
  const { t } = useTranslation();
  const pattern = useEditorState((state) => state.pattern);
  const count = countBeadsCutOff(pattern, size);
  return count > 0 && <Banner tone="warning" message={t('editor.resize.cutsOff', { count })} />;
}

export function ResizeSheet(sheet) {
  const { t, i18n } = useTranslation();
  const editor = useEditor();
  const { width, height } = useEditorState((state) => state.shown);
  const readers = sizeReaders(i18n.language);
  const form = useForm(
    { width: String(width), height: String(height), anchor: { x: 0.5, y: 0.5 } },
    readers,
  );

  function sizeSoFar() {
    const { values } = form;
    try {
      return {
        ...values,
        width: readers.width(values.width),
        height: readers.height(values.height),
      };
    } catch {
      // A half-typed number is no mistake yet. Applying it shows what is wrong.
      return null;
    }
  }
  const size = sizeSoFar();

  const apply = form.submit((clean) => {
    sheet.onClose();
    editor.edit('resize', (pattern) => resizePattern(pattern, clean));
  });

  return (
    <Sheet
      title={t('editor.names.resize')}
      subtitle={t('editor.resize.hint')}
      footer={
        <Button variant="filled" icon="checkmark" label={t('common.apply')} onPress={apply} />
      }
      {...sheet}
    >
      <Row gap={space.lg} style={styles.form}>
        <Fill style={styles.sides}>
          {['width', 'height'].map((side) => (
            <Field
              key={side}
              label={t(`patterns.${side}`)}
              inputMode="numeric"
              selectTextOnFocus
              onSubmitEditing={apply}
              {...form.field(side)}
            />
          ))}
        </Fill>
        <FieldFrame label={t('editor.resize.anchor')}>
          <AnchorPicker
            value={form.values.anchor}
            onChange={(anchor) => form.set('anchor', anchor)}
          />
        </FieldFrame>
      </Row>
      {size && <CutOffWarning size={size} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'flex-start', paddingTop: space.sm },
  sides: { gap: 19 },
});
