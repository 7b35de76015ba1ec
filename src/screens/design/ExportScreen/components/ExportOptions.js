// The kind of export, and the few choices that each kind has.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAPERS } from '../../../../../core/export/printPages.js';
import { boardGrid, pegPitchMm } from '../../../../../core/pattern/boards.js';
import { Card } from '../../../../components/Card.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { Row } from '../../../../components/Row.js';
import { InventoryField } from '../../../../components/stock/InventoryField.js';
import { WasteField } from '../../../../components/stock/WasteField.js';
import { SwitchRow } from '../../../../components/SwitchRow.js';
import { Text } from '../../../../components/Text.js';
import { FORMATS } from '../../../../stores/exportSettingsStore.js';
import { space } from '../../../../theme/index.js';
import { FormatTile } from './FormatTile.js';

export function ExportOptions({ pattern, options, sheetCount, onChange }) {
  const { t } = useTranslation();
  const { format, paper, mirrored, inventoryId } = options;
  const isSplit = format === 'png' && sheetCount > 1;
  const pitch = Math.round(pegPitchMm(pattern) * 10) / 10;
  const facts = { pegs: boardGrid(pattern).pegs, pitch, pictures: sheetCount };

  return (
    <Card style={styles.card}>
      <Row role="radiogroup" aria-label={t('export.format')} style={styles.tiles}>
        {FORMATS.map((own) => (
          <FormatTile
            key={own}
            format={own}
            selected={own === format}
            onPress={() => onChange({ format: own })}
          />
        ))}
      </Row>
      <Text variant="note" tone="muted">
        {t(isSplit ? 'export.about.split' : `export.about.${format}`, facts)}
      </Text>
      {format === 'pdf' && (
        <Row spread>
          <Text variant="strong">{t('export.paper')}</Text>
          <ChipGroup
            label={t('export.paper')}
            options={Object.keys(PAPERS).map((value) => ({
              value,
              label: t(`export.papers.${value}`),
            }))}
            value={paper}
            onChange={(chosen) => onChange({ paper: chosen })}
          />
        </Row>
      )}
      {format === 'csv' ? (
        <Row gap={space.md} style={styles.fields}>
          <InventoryField
            label={t('export.list.label')}
            extraOptions={[
              { value: null, label: t('export.list.everything'), icon: 'list-outline' },
            ]}
            describe={(name) => t('export.list.lacking', { name })}
            value={inventoryId}
            onChange={(chosen) => onChange({ inventoryId: chosen })}
          />
          <WasteField />
        </Row>
      ) : (
        <SwitchRow
          flush
          title={t('export.mirror')}
          subtitle={t('export.mirrorHint')}
          value={mirrored}
          onChange={(on) => onChange({ mirrored: on })}
          style={styles.switch}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  tiles: { alignItems: 'stretch' },
  fields: { alignItems: 'flex-start' },
  switch: { minHeight: 44, paddingVertical: 0 },
});
