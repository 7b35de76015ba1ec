// The three dots, and the sheet of actions that they open.
import { IconButton } from '../../../components/IconButton.js';
import { ActionSheet } from '../../../components/overlays/ActionSheet.js';
import { useSheet } from '../../../hooks/useSheet.js';

export function MenuButton({ title, actions, ...button }) {
  const menu = useSheet();
  return (
    <>
      <IconButton icon="ellipsis-horizontal" onPress={menu.open} {...button} />
      <ActionSheet title={title} actions={actions} {...menu.props} />
    </>
  );
}
