import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/IconButton.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';

const WEEKDAY_NAMES = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];
// Every month gets the maximum, so that the header does not move between taps.
const WEEK_COUNT = 6;

/** Returns WEEK_COUNT rows of days, from the Sunday on or before the first of `month`. */
function listWeeks(month) {
  const firstDay = month.startOf('month').startOf('week');
  return Array.from({length: WEEK_COUNT}, (_, weekIndex) => {
    const sunday = firstDay.add(weekIndex, 'week');
    return WEEKDAY_NAMES.map((name, dayIndex) => sunday.add(dayIndex, 'day'));
  });
}

function MonthHeader({month, onChange}) {
  const {t} = useTranslation('projects', {keyPrefix: 'date'});
  const styles = useStyles();
  const getButtonProps = (name, step, unit) => ({
    color: 'link',
    label: t(name),
    onPress: () => onChange(month.add(step, unit)),
  });

  return (
    <View style={styles.row}>
      <IconButton
        icon="play-back-outline"
        {...getButtonProps('previousYear', -1, 'year')}
      />
      <IconButton
        icon="chevron-back"
        {...getButtonProps('previousMonth', -1, 'month')}
      />
      <Text aria-live="polite" isBold align="center" style={styles.column}>
        {month.format(t('monthFormat'))}
      </Text>
      <IconButton
        icon="chevron-forward"
        {...getButtonProps('nextMonth', 1, 'month')}
      />
      <IconButton
        icon="play-forward-outline"
        {...getButtonProps('nextYear', 1, 'year')}
      />
    </View>
  );
}

function DayCell({day, selectedDate, onSelect}) {
  const styles = useStyles();
  const {formatDate} = useFormatters();
  const date = day.format('YYYY-MM-DD');
  const isSelected = date === selectedDate;
  const isToday = day.isSame(dayjs(), 'day');

  return (
    <Touchable
      label={formatDate(day)}
      aria-selected={isSelected}
      style={[
        styles.cell,
        isToday && styles.todayCell,
        isSelected && styles.selectedCell,
      ]}
      onPress={() => onSelect(date)}>
      <Text
        isBold={isSelected}
        size="large"
        color={isSelected ? 'onAccent' : 'text'}>
        {day.date()}
      </Text>
    </Touchable>
  );
}

/** A month grid. Dates are YYYY-MM-DD, and `selectedDate` may be null. */
export function Calendar({selectedDate, onSelect}) {
  const {t} = useTranslation('projects', {keyPrefix: 'date'});
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    selectedDate ? dayjs(selectedDate) : dayjs(),
  );

  function renderDay(day) {
    if (!day.isSame(month, 'month')) {
      return <View key={day.day()} style={styles.cell} />;
    }
    return (
      <DayCell
        key={day.day()}
        day={day}
        selectedDate={selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View>
      <MonthHeader month={month} onChange={setMonth} />
      <View style={[styles.row, styles.weekdays]}>
        {WEEKDAY_NAMES.map(name => (
          <Text
            key={name}
            size="small"
            color="textMuted"
            align="center"
            style={styles.column}>
            {t(`weekdays.${name}`)}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((days, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
  weekdays: {paddingVertical: SPACING.sm},
  cell: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  todayCell: {backgroundColor: colors.accentTint},
  selectedCell: {backgroundColor: colors.accent},
}));
