// Takes the place of the sending controls, and says why Bluetooth cannot be used.
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { EmptyState } from '../../../../components/States.js';
import { device } from '../../../../services/device.js';

/** `reason` is "off", "denied" or "unsupported". */
export function NoBluetooth({ reason }) {
  const { t } = useTranslation();
  const openSettings = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    variant: 'filled',
    onPress: () => device.system.openSettings(),
  };
  return (
    <Card flush>
      <EmptyState
        icon="mci:bluetooth-off"
        title={t(`led.unavailable.${reason}.title`)}
        message={t(`led.unavailable.${reason}.message`)}
        action={reason === 'denied' ? openSettings : null}
      />
    </Card>
  );
}
