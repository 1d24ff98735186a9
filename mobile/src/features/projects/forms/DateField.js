import dayjs from 'dayjs';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import DateTimePicker from 'react-native-ui-datepicker';

import {Button} from '../../../components/Button.js';
import {Field} from '../../../components/Field.js';
import {Icon} from '../../../components/Icon.js';
import {InputBox} from '../../../components/InputBox.js';
import {Sheet} from '../../../components/Sheet.js';
import {Text} from '../../../components/Text.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {
  createStyles,
  FONTS,
  RADII,
  SIZES,
  SPACING,
  TEXT_SIZES,
} from '../../../theme/index.js';

const WEEK_ROW_COUNT = 6;
const WEEKDAYS_HEIGHT = SPACING.xxl;

const CALENDAR_COMPONENTS = {
  IconPrev: <Icon name="chevron-back" size="large" color="link" />,
  IconNext: <Icon name="chevron-forward" size="large" color="link" />,
};

/** A calendar bound to the field `name` of `control`, which holds YYYY-MM-DD or null. */
export function DateField({control, name, label}) {
  const {t, i18n} = useTranslation('projects');
  const calendarStyles = useCalendarStyles();
  const {formatDate} = useFormatters();
  const {field} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const dateText = field.value ? formatDate(field.value) : t('date.choose');

  function selectDate(date) {
    setIsOpen(false);
    field.onChange(date && dayjs(date).format('YYYY-MM-DD'));
  }

  return (
    <Field label={label}>
      <InputBox
        label={label}
        aria-valuetext={dateText}
        isFocused={isOpen}
        onPress={() => setIsOpen(true)}>
        <Icon name="calendar-outline" color="textMuted" />
        <Text size="large" color={field.value ? 'text' : 'textMuted'}>
          {dateText}
        </Text>
      </InputBox>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            mode="single"
            locale={i18n.language}
            date={field.value ?? undefined}
            containerHeight={WEEK_ROW_COUNT * SIZES.control + WEEKDAYS_HEIGHT}
            weekdaysHeight={WEEKDAYS_HEIGHT}
            components={CALENDAR_COMPONENTS}
            styles={calendarStyles}
            onChange={({date}) => selectDate(date)}
          />
          {field.value !== null && (
            <Button
              variant="link"
              title={t('date.clear')}
              onPress={() => selectDate(null)}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
}

// The keys are those of react-native-ui-datepicker.
const useCalendarStyles = createStyles(colors => {
  const label = {
    ...TEXT_SIZES.large,
    color: colors.text,
    fontFamily: FONTS.regular,
    includeFontPadding: false,
  };
  const headerLabel = {...label, fontFamily: FONTS.bold};
  const selectedCell = {
    borderRadius: RADII.control,
    backgroundColor: colors.accent,
  };
  const selectedLabel = {...headerLabel, color: colors.onAccent};
  const headerButton = {padding: SPACING.md};
  return {
    button_prev: headerButton,
    button_next: headerButton,
    month_selector: headerButton,
    year_selector: headerButton,
    month_selector_label: headerLabel,
    year_selector_label: headerLabel,
    weekday_label: {...label, ...TEXT_SIZES.small, color: colors.textMuted},
    day_label: label,
    month_label: label,
    year_label: label,
    today: {borderRadius: RADII.control, backgroundColor: colors.accentTint},
    selected: selectedCell,
    selected_month: selectedCell,
    selected_year: selectedCell,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
  };
});
