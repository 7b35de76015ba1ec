// A sheet of things to do: `{ label, icon, subtitle, destructive, disabled, onPress }`. Falsy entries are skipped.
import { useRef } from 'react';
import { ListRow } from '../ListRow.js';
import { Sheet } from './Sheet.js';

export function ActionSheet({ actions, children, ...sheet }) {
  // The action waits for the sheet to go: iOS cannot open a picker over a closing modal.
  const chosen = useRef(null);
  const runChosen = () => {
    chosen.current?.();
    chosen.current = null;
  };
  return (
    <Sheet flush onHidden={runChosen} {...sheet}>
      {children}
      {actions.filter(Boolean).map(({ label, destructive, onPress, ...row }) => (
        <ListRow
          key={label}
          label={label}
          title={label}
          tone={destructive ? 'danger' : 'text'}
          right={null}
          onPress={() => {
            chosen.current = onPress;
            sheet.onClose();
          }}
          {...row}
        />
      ))}
    </Sheet>
  );
}
