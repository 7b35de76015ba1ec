// The day by which a piece is needed, picked from a calendar of the coming year.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addDays,
  localDay,
  monthStart,
  noonOf,
  weeksOf,
} from '../../../../../core/commissions/days.js';
import { MAX_DAYS_AHEAD } from '../../../../../core/commissions/fields.js';
import { SelectField } from '../../../../components/Field.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { feelPick } from '../../../../services/haptics.js';
import { makeStyles, radius, space, TOUCH_SIZE } from '../../../../theme/index.js';
import { useWords } from '../../useWords.js';

const MOST_WEEKS = 6;

function useDayFormat(options) {
  const { language } = useTranslation().i18n;
  const format = useMemo(() => new Intl.DateTimeFormat(language, options), [language, options]);
  return (day) => format.format(noonOf(day));
}

const MONTH = { month: 'long', year: 'numeric' };
const WEEKDAY = { weekday: 'short' };

function Calendar({ value, onPick }) {
  const styles = useStyles();
  const { t, dayOf } = useWords();
  const monthName = useDayFormat(MONTH);
  const weekdayName = useDayFormat(WEEKDAY);
  const [today] = useState(localDay);
  const [month, setMonth] = useState(monthStart(value));
  const lastDay = addDays(today, MAX_DAYS_AHEAD);
  const weeks = weeksOf(month);

  const renderDay = (day, place) =>
    day ? (
      <Touchable
        key={day}
        label={dayOf(day)}
        aria-selected={day === value}
        disabled={day < today || day > lastDay}
        onPress={() => onPick(day)}
        style={styles.cell}
      >
        <View style={[styles.disc, day === today && styles.today, day === value && styles.chosen]}>
          <Text
            variant="strong"
            tone={day === value ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {noonOf(day).getDate()}
          </Text>
        </View>
      </Touchable>
    ) : (
      <View key={place} style={styles.cell} />
    );

  return (
    <View style={styles.calendar}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('commissions.form.earlier')}
          disabled={month <= today}
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {monthName(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('commissions.form.later')}
          disabled={monthStart(month, 1) > lastDay}
          onPress={() => setMonth(monthStart(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {weeks[1].map((day) => (
          <Text key={day} variant="note" tone="muted" align="center" style={styles.weekday}>
            {weekdayName(day)}
          </Text>
        ))}
      </Row>
      <View style={styles.weeks}>
        {weeks.map((week, row) => (
          <Row key={row} gap={0}>
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
    </View>
  );
}

export function DeadlineField({ value, error, onChange }) {
  const { t, dayOf } = useWords();
  const sheet = useSheet();
  function pick(day) {
    feelPick();
    onChange(day);
    sheet.close();
  }
  return (
    <>
      <SelectField
        label={t('commissions.form.deadline')}
        value={dayOf(value)}
        error={error}
        onPress={sheet.open}
      />
      <Sheet flush title={t('commissions.deadline')} {...sheet.props}>
        <Calendar value={value} onPick={pick} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  calendar: { paddingHorizontal: 6, gap: space.xs },
  weekday: { flex: 1 },
  weeks: { height: MOST_WEEKS * TOUCH_SIZE },
  cell: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: theme.chip },
  chosen: { backgroundColor: theme.primary },
}));
