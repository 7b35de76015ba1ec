// The four ways to start a pattern.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { Row } from '../../../../components/Row.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { usePicturePicker } from '../../../../hooks/usePicturePicker.js';
import { recoverPicture } from '../../../../services/pictures/pickPicture.js';

const OTHER_WAYS = [
  { route: 'NewBlank', label: 'patterns.blank', icon: 'add' },
  { route: 'ImportLink', label: 'patterns.fromLink', icon: 'link-outline' },
  { route: 'ImportCode', label: 'patterns.importCode', icon: 'qr-code-outline' },
];

export function StartButtons() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isWide = useIsWide();

  const picker = usePicturePicker((picture) => navigation.navigate('NewFromPhoto', { picture }));
  const resumeInterruptedPick = useEffectEvent(() => picker.receive(recoverPicture));
  useEffect(() => {
    resumeInterruptedPick();
  }, []);

  return (
    <Row wrap>
      <Button
        variant="filled"
        icon="camera-outline"
        label={t('patterns.fromPhoto')}
        busy={picker.busy}
        onPress={() => navigation.navigate('NewFromPhoto')}
        style={isWide ? styles.beside : styles.above}
      />
      {OTHER_WAYS.map(({ route, label, icon }) => (
        <Button
          key={route}
          compact={!isWide}
          icon={icon}
          label={t(label)}
          onPress={() => navigation.navigate(route)}
          style={styles.other}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  above: { width: '100%' },
  beside: { flexGrow: 2 },
  other: { flexGrow: 1, paddingHorizontal: 8 },
});
