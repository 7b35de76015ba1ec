// The timeline of a commission.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { USUAL_PATH } from '../../../../../core/commissions/states.js';
import { Card } from '../../../../components/Card.js';
import { Timeline } from '../../../../components/commerce/Timeline.js';
import { SectionTitle } from '../../../../components/ListRow.js';

export function Progress({ request: { status, deal } }) {
  const { t } = useTranslation();
  const stepFor = (each, time) => ({
    label: t(`commissions.steps.${each}`),
    time,
    tone: USUAL_PATH.includes(each) ? 'success' : 'danger',
  });
  const toCome = USUAL_PATH.includes(status)
    ? USUAL_PATH.slice(USUAL_PATH.indexOf(status) + 1)
    : [];
  const steps = [
    ...deal.events.map((event) => stepFor(event.status, event.at)),
    ...toCome.map((each) => stepFor(each, null)),
  ];
  return (
    <View>
      <SectionTitle>{t('commissions.progress')}</SectionTitle>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </View>
  );
}
