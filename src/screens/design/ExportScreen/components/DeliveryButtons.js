// Save and Share, which give way to a progress bar while the files are made.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { ProgressBar } from '../../../../components/ProgressBar.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { space } from '../../../../theme/index.js';

export function DeliveryButtons({ delivery: { progress, busy, save, share, cancel }, disabled }) {
  const { t } = useTranslation();
  if (progress !== null) {
    return (
      <Row gap={space.lg}>
        <Fill style={styles.progress}>
          <Text variant="label">{t('export.working')}</Text>
          <ProgressBar label={t('export.working')} progress={progress} />
        </Fill>
        <Button label={t('common.cancel')} onPress={cancel} />
      </Row>
    );
  }
  const shared = { disabled: disabled || busy, style: styles.button };
  return (
    <Row>
      <Button icon="download-outline" label={t('export.save')} onPress={save} {...shared} />
      <Button
        variant="filled"
        icon="share-outline"
        label={t('export.share')}
        onPress={share}
        {...shared}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 }, button: { flexGrow: 1, flexShrink: 1 } });
