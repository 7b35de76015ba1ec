// Chooses the bead to use for one of a pattern's colors, each shown beside the original.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { rankSubstitutes } from '../../../../../core/stock/substitutes.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { ChoiceRow } from '../../../../components/overlays/ChoiceSheet.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';
import { space } from '../../../../theme/index.js';

export function SubstituteSheet({ row, counts, onChange, ...sheet }) {
  const { t } = useTranslation();
  const words = useStockWords();
  const { wanted } = row;
  const options = useMemo(
    () => [{ bead: wanted }, ...rankSubstitutes(wanted, counts)],
    [counts, wanted],
  );

  function renderOption({ item: { bead, isPoor } }) {
    const match = isPoor ? 'poor' : 'close';
    const quality = t(`inventory.check.${bead === wanted ? 'original' : match}`);
    return (
      <ChoiceRow
        label={words.bead(bead)}
        subtitle={`${quality} · ${words.beads(counts[bead.key] ?? 0)}`}
        checked={bead === row.bead}
        left={
          <Row gap={0}>
            <Bead hex={wanted.color.hex} size={32} />
            <Bead hex={bead.color.hex} size={32} />
          </Row>
        }
        onPress={() => {
          sheet.onClose();
          onChange(bead.key);
        }}
      />
    );
  }

  const noOthers = (
    <Text tone="muted" style={styles.note}>
      {t('inventory.check.noOthers', { size: wanted.palette.beadSizeMm })}
    </Text>
  );
  return (
    <Sheet
      flush
      scroll={false}
      title={t('inventory.check.chooseBead')}
      subtitle={t('inventory.check.forBead', { bead: words.bead(wanted) })}
      {...sheet}
    >
      <FlatList
        data={options}
        extraData={row.bead.key}
        keyExtractor={({ bead }) => bead.key}
        renderItem={renderOption}
        ListFooterComponent={options.length === 1 ? noOthers : null}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });
