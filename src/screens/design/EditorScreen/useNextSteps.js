// Where a pattern goes from the editor. Each screen reads the stored pattern, so it is saved first.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEditor } from './editorContext.js';

const NEXT_STEPS = [
  { route: 'CheckStock', name: 'checkStock', icon: 'file-tray-stacked-outline' },
  { route: 'Export', name: 'export', icon: 'download-outline' },
  { route: 'ShareCode', name: 'shareCode', icon: 'qr-code-outline' },
  { route: 'BuildView', name: 'buildView', icon: 'apps-outline' },
  { route: 'LedPreview', name: 'ledPreview', icon: 'bluetooth-outline' },
  { route: 'Publish', name: 'publish', icon: 'people-outline' },
];

export function useSaveAndOpen() {
  const editor = useEditor();
  const navigation = useNavigation();
  return async (route) => {
    await editor.save();
    navigation.navigate(route, { patternId: editor.id });
  };
}

export function useNextSteps() {
  const saveAndOpen = useSaveAndOpen();
  const { t } = useTranslation();
  return NEXT_STEPS.map(({ route, name, icon }) => ({
    icon,
    label: t(`editor.next.${name}`),
    subtitle: t(`editor.nextHints.${name}`),
    onPress: () => saveAndOpen(route),
  }));
}
