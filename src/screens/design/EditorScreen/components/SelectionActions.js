// What can be done with the selected beads, besides dragging them.
import { useTranslation } from 'react-i18next';
import {
  copySelection,
  deleteSelection,
  flipSelection,
  turnSelection,
} from '../../../../../core/pattern/selection.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { feelPick } from '../../../../services/haptics.js';
import { useEditor } from '../editorContext.js';

const flipping = (direction) => (pattern, box) => flipSelection(pattern, box, direction);

const ACTIONS = [
  { name: 'copy', icon: 'copy-outline', change: copySelection },
  { name: 'flipLeftRight', icon: 'mci:flip-horizontal', change: flipping('leftRight') },
  { name: 'flipUpDown', icon: 'mci:flip-vertical', change: flipping('upDown') },
  { name: 'turnRight', icon: 'mci:rotate-right', change: turnSelection },
  { name: 'delete', icon: 'trash-outline', change: deleteSelection },
];

export function SelectionActions() {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <Row gap={0}>
      {ACTIONS.map(({ name, icon, change }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`editor.names.${name}`)}
          onPress={() => {
            feelPick();
            editor.editSelection(name, change);
          }}
        />
      ))}
    </Row>
  );
}
