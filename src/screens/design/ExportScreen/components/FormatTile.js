// One kind of export to choose: what it is for, over its file type.
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { feelPick } from '../../../../services/haptics.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

const ICONS = { png: 'image', pdf: 'print', csv: 'cart' };

export function FormatTile({ format, selected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = selected ? 'onPrimary' : 'text';
  const [name, type] = [t(`export.formats.${format}`), format.toUpperCase()];
  const press = () => {
    feelPick();
    onPress();
  };
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={`${name}, ${type}`}
      onPress={press}
      style={[styles.tile, selected && styles.selected]}
    >
      <Row gap={space.xs}>
        <Icon name={selected ? ICONS[format] : `${ICONS[format]}-outline`} size={18} tone={tone} />
        <Text variant="label" tone={tone}>
          {type}
        </Text>
      </Row>
      <Text variant="note" tone={tone} align="center">
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  tile: {
    flex: 1,
    minHeight: 58,
    padding: space.xs,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: theme.chip,
  },
  selected: { backgroundColor: theme.primary },
}));
