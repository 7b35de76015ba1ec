// Export: a picture, a true-size print or a shopping list, previewed, then saved or shared.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shoppingList } from '../../../../core/export/shoppingList.js';
import { Fill } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState, ErrorState } from '../../../components/States.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { usePattern } from '../../../hooks/usePattern.js';
import { chartExport, listExport } from '../../../services/export/exportFiles.js';
import { useExportSettings } from '../../../stores/exportSettingsStore.js';
import { useInventory } from '../../../stores/inventoryStore.js';
import { useStockSettings } from '../../../stores/stockSettingsStore.js';
import { GUTTER } from '../../../theme/index.js';
import { DeliveryButtons } from './components/DeliveryButtons.js';
import { ExportOptions } from './components/ExportOptions.js';
import { ListPreview } from './components/ListPreview.js';
import { SheetPreview } from './components/SheetPreview.js';
import { useDelivery } from './useDelivery.js';

/** Check stock opens this on what it found `lacking`: `{ inventoryId, choices }`. */
function Exporter({ header, pattern, lacking }) {
  const { language } = useTranslation().i18n;
  const isWide = useIsWide();
  const settings = useExportSettings();
  const wastePercent = useStockSettings((stock) => stock.wastePercent);
  const [options, setOptions] = useState({
    ...settings,
    mirrored: false,
    ...(lacking && { format: 'csv', inventoryId: lacking.inventoryId }),
  });
  const inventory = useInventory(options.inventoryId);

  const job = useMemo(() => {
    if (options.format !== 'csv') return chartExport(pattern, { ...options, language });
    const choices = inventory?.id === lacking?.inventoryId ? lacking?.choices : undefined;
    const list = shoppingList(pattern, { counts: inventory?.counts, wastePercent, choices });
    return { list, ...listExport(pattern, list, { language }) };
  }, [inventory, lacking, language, options, pattern, wastePercent]);
  const delivery = useDelivery(job);

  function change(changes) {
    const next = { ...options, ...changes };
    setOptions(next);
    useExportSettings.setState({ format: next.format, paper: next.paper });
  }

  const preview = job.list ? (
    <ListPreview list={job.list} />
  ) : (
    <SheetPreview key={options.format} job={job} />
  );
  const controls = (
    <ExportOptions
      pattern={pattern}
      options={{ ...options, inventoryId: inventory?.id ?? null }}
      sheetCount={job.sheets?.length}
      onChange={change}
    />
  );
  const buttons = <DeliveryButtons delivery={delivery} disabled={job.list?.length === 0} />;

  if (!isWide) {
    return (
      <Screen scroll {...header} footer={buttons}>
        {controls}
        {preview}
      </Screen>
    );
  }
  return (
    <Screen width="full" {...header}>
      <Fill style={styles.columns}>
        <ScrollView contentContainerStyle={styles.preview}>{preview}</ScrollView>
        <View style={styles.side}>
          <ScrollView keyboardShouldPersistTaps="handled">{controls}</ScrollView>
          {buttons}
        </View>
      </Fill>
    </Screen>
  );
}

export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { pattern, error } = usePattern(route.params.patternId);
  const header = { title: t('export.title'), subtitle: pattern?.title };
  if (pattern?.cells.some(Boolean))
    return <Exporter header={header} pattern={pattern} lacking={route.params.lacking} />;
  return (
    <Screen scroll {...header}>
      {error ? (
        <ErrorState error={error} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title={t('export.blankTitle')}
          message={t('export.blankMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  preview: { flexGrow: 1, padding: GUTTER },
  side: { width: 340, padding: GUTTER, paddingLeft: 0, gap: GUTTER },
});
