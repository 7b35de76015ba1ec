// The chosen screen: the state of its connection, and its controls while it is connected.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { sizeLabel } from '../../../../../core/led/families.js';
import { Badge } from '../../../../components/Badge.js';
import { Banner } from '../../../../components/Banner.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { FieldFrame } from '../../../../components/Field.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { describeError } from '../../../../services/describeError.js';
import {
  chooseLedSize,
  connectLed,
  disconnectLed,
  refreshLed,
  useLed,
} from '../../../../stores/led/ledStore.js';
import { useTheme } from '../../../../theme/index.js';
import { PictureControls } from './PictureControls.js';

export function Connection({ pattern, badge }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const { status, screen, size, sizeChoices, delivery, error } = useLed();
  const isConnected = status === 'connected';
  const retry = isConnected ? { label: t('common.retry'), onPress: refreshLed } : null;
  const leaveLabels = {
    connecting: 'common.cancel',
    connected: 'led.disconnect',
    lost: 'led.chooseAnother',
  };
  return (
    <>
      <Card>
        <Row aria-live="polite">
          <Fill>
            <Text variant="strong">{screen.name}</Text>
            <Text variant="note" tone="muted">
              {size ? `${screen.family} · ${sizeLabel(size)}` : screen.family}
            </Text>
          </Fill>
          {(status === 'connecting' || delivery === 'sending') && (
            <ActivityIndicator color={theme.muted} aria-hidden />
          )}
          <Badge {...badge} />
        </Row>
        {status === 'lost' && !error && <Text tone="muted">{t('led.errors.disconnected')}</Text>}
        {error && <Banner tone="danger" message={describeError(error)} action={retry} />}
        {isConnected && sizeChoices && <SizeChoice size={size} choices={sizeChoices} />}
      </Card>
      {isConnected && size && (
        <>
          <PictureControls pattern={pattern} size={size} />
          <Button
            variant="filled"
            icon="mci:pencil"
            label={t('led.drawLive')}
            onPress={() => navigation.goBack()}
          />
        </>
      )}
      {status === 'lost' && (
        <Button
          variant="filled"
          icon="bluetooth"
          label={t('led.reconnect')}
          onPress={() => connectLed(screen)}
        />
      )}
      <Button
        icon={status === 'lost' ? 'search' : 'close'}
        label={t(leaveLabels[status])}
        onPress={disconnectLed}
      />
    </>
  );
}

function SizeChoice({ size, choices }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('led.size')} hint={t('led.sizeHint')}>
      <ChipGroup
        label={t('led.size')}
        options={choices.map(sizeLabel).map((label) => ({ label, value: label }))}
        value={size && sizeLabel(size)}
        onChange={(label) => chooseLedSize(choices.find((each) => sizeLabel(each) === label))}
      />
    </FieldFrame>
  );
}
