// A field that chooses one of the inventories, after any `extraOptions`.
import { useSheet } from '../../hooks/useSheet.js';
import { useInventoryStore } from '../../stores/inventoryStore.js';
import { SelectField } from '../Field.js';
import { ChoiceSheet } from '../overlays/ChoiceSheet.js';
import { Fill } from '../Row.js';

export function InventoryField({
  label,
  value,
  onChange,
  extraOptions = [],
  describe = (name) => name,
}) {
  const sheet = useSheet();
  const inventories = useInventoryStore((state) => state.inventories);
  const options = [
    ...extraOptions,
    ...inventories.map(({ id, fields }) => ({
      value: id,
      label: describe(fields.name),
      icon: 'file-tray-outline',
    })),
  ];
  return (
    <Fill>
      <SelectField
        label={label}
        value={options.find((option) => option.value === value).label}
        onPress={sheet.open}
      />
      <ChoiceSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        {...sheet.props}
      />
    </Fill>
  );
}
