// A chip for each setting that a tool can list in its `options`.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NIB_SIZES, SYMMETRIES } from '../../../../../core/tools/index.js';
import { Chip } from '../../../../components/Chip.js';
import { ChoiceSheet } from '../../../../components/overlays/ChoiceSheet.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { makeStyles, radius } from '../../../../theme/index.js';
import { useEditor, useEditorState } from '../editorContext.js';
import { SYMMETRY_ICONS, TOOL_ICONS } from '../icons.js';

function ChoiceChip({ label, icon, selected, ...choice }) {
  const sheet = useSheet();
  return (
    <>
      <Chip label={label} icon={icon} selected={selected} onPress={sheet.open} />
      <ChoiceSheet {...choice} {...sheet.props} />
    </>
  );
}

function Nib({ size }) {
  const styles = useStyles();
  const across = 3 + 3 * size;
  return (
    <View style={styles.nibFrame}>
      <View style={[styles.nib, { width: across, height: across }]} />
    </View>
  );
}

function SizeChip({ toolId }) {
  const { t } = useTranslation();
  const { store } = useEditor();
  const sizes = useEditorState((state) => state.sizes);
  return (
    <ChoiceChip
      label={t('editor.size', { size: sizes[toolId] })}
      title={t('editor.sizeTitle')}
      options={NIB_SIZES.map((size) => ({
        value: size,
        label: t('common.beads', { count: size }),
        left: <Nib size={size} />,
      }))}
      value={sizes[toolId]}
      onChange={(size) => store.setState({ sizes: { ...sizes, [toolId]: size } })}
    />
  );
}

function SymmetryChip() {
  const { t } = useTranslation();
  const { store } = useEditor();
  const chosen = useEditorState((state) => state.symmetry);
  return (
    <ChoiceChip
      label={t('editor.symmetry')}
      icon={SYMMETRY_ICONS[chosen === 'none' ? 'leftRight' : chosen]}
      selected={chosen !== 'none'}
      title={t('editor.symmetry')}
      subtitle={t('editor.symmetryHint')}
      options={SYMMETRIES.map((value) => ({
        value,
        icon: SYMMETRY_ICONS[value],
        label: t(`editor.symmetries.${value}`),
      }))}
      value={chosen}
      onChange={(symmetry) => store.setState({ symmetry })}
    />
  );
}

function SwitchChip({ setting, icon }) {
  const { t } = useTranslation();
  const { store } = useEditor();
  const isOn = useEditorState((state) => state[setting]);
  return (
    <Chip
      label={t(`editor.${setting}`)}
      icon={icon}
      selected={isOn}
      onPress={() => store.setState({ [setting]: !isOn })}
    />
  );
}

const FilledChip = ({ toolId }) => <SwitchChip setting="filled" icon={`mci:${toolId}`} />;

const ErasesChip = () => <SwitchChip setting="erases" icon={TOOL_ICONS.eraser} />;

function TraceColorsChip() {
  const { t } = useTranslation();
  const { store } = useEditor();
  const colorCount = useEditorState((state) => state.legend.length);
  const chosen = useEditorState((state) => (colorCount > 0 ? state.traceColors : 'palette'));
  return (
    <ChoiceChip
      label={t(`editor.traceColors.${chosen}`)}
      title={t('editor.traceColors.title')}
      options={[
        { value: 'palette', label: t('editor.traceColors.palette') },
        {
          value: 'inUse',
          label: t('editor.traceColors.inUse'),
          subtitle: t('common.colors', { count: colorCount }),
          disabled: colorCount === 0,
        },
      ]}
      value={chosen}
      onChange={(traceColors) => store.setState({ traceColors })}
    />
  );
}

export const OPTION_CHIPS = {
  size: SizeChip,
  symmetry: SymmetryChip,
  filled: FilledChip,
  erases: ErasesChip,
  traceColors: TraceColorsChip,
};

const useStyles = makeStyles((theme) => ({
  nibFrame: { width: 28, alignItems: 'center' },
  nib: { borderRadius: radius.round, backgroundColor: theme.text },
}));
