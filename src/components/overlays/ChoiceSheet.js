// A sheet of options (`{ value, label, subtitle, icon, left }`) with a tick on the chosen one.
import { feelPick } from '../../services/haptics.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { Sheet } from './Sheet.js';

export function ChoiceRow({ label, checked, onPress, ...row }) {
  const press = () => {
    feelPick();
    onPress();
  };
  const tick = checked ? <Icon name="checkmark" size={22} /> : null;
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      label={label}
      title={label}
      right={tick}
      onPress={press}
      {...row}
    />
  );
}

export function ChoiceSheet({ options, value, onChange, ...sheet }) {
  const pick = (picked) => {
    sheet.onClose();
    onChange(picked);
  };
  return (
    <Sheet flush {...sheet}>
      {options.map(({ value: own, ...row }) => (
        <ChoiceRow key={String(own)} checked={own === value} onPress={() => pick(own)} {...row} />
      ))}
    </Sheet>
  );
}
