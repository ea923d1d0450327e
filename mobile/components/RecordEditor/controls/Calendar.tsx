import type { Control } from '@rowpad/protocol/form';
import { getLocalDatetimeParts } from '@rowpad/protocol/values/temporal';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/context/ServicesContext';
import { useStyles } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';
import { fontFamilies, typography } from '@/styles/typography';

/** Hermes has no Intl.Locale week data. Elsewhere the week starts on Monday. */
const SUNDAY_FIRST_REGIONS = ['BR', 'CA', 'IL', 'IN', 'JP', 'KR', 'MX', 'PH', 'TW', 'US', 'ZA'];
const WEEKDAYS_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;
const COMPONENTS = {
  IconPrev: <Icon name="chevron-back" color="text" />,
  IconNext: <Icon name="chevron-forward" color="text" />,
};

interface CalendarProps {
  control: Control;
  /** YYYY-MM-DD */
  date: string;
  onSelect(date: string): void;
}

function formatBound(bound: Control['min'], time: string): string | undefined {
  return bound === undefined ? undefined : `${String(bound).slice(0, 10)}T${time}`;
}

export function Calendar({ control, date, onSelect }: CalendarProps) {
  const styles = useStyles(createStyles);
  const { languageTag, regionCode } = useServices().system.getLocale();
  return (
    <DateTimePicker
      mode="single"
      // Noon exists on every day, also where DST starts at midnight.
      date={`${date}T12:00`}
      minDate={formatBound(control.min, '00:00')}
      maxDate={formatBound(control.max, '23:59')}
      onChange={(change) => {
        if (change.date instanceof Date) onSelect(getLocalDatetimeParts(change.date).date);
      }}
      locale={languageTag.split('-')[0]}
      firstDayOfWeek={SUNDAY_FIRST_REGIONS.includes(regionCode ?? '') ? 0 : 1}
      monthCaptionFormat="short"
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget}
      components={COMPONENTS}
      styles={styles}
    />
  );
}

function createStyles({ colors }: Theme) {
  const target = {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  } as const;
  const label = { ...typography.body, color: colors.text };
  const selector = { ...target, paddingHorizontal: spacing.xs };
  const selectorLabel = { ...typography.cardTitle, color: colors.accent };
  const selected = { backgroundColor: colors.accent };
  const selectedLabel = { fontFamily: fontFamilies.bold, color: colors.onAccent };
  return StyleSheet.create({
    button_prev: { ...target, backgroundColor: colors.fill },
    button_next: { ...target, backgroundColor: colors.fill },
    month_selector: selector,
    month_selector_label: selectorLabel,
    year_selector: selector,
    year_selector_label: selectorLabel,
    weekday_label: { ...typography.tag, color: colors.secondaryText },
    day: { borderRadius: radii.input },
    day_label: label,
    today: { borderWidth: 1, borderColor: colors.accent },
    disabled: { opacity: 0.35 },
    selected,
    selected_label: selectedLabel,
    month: target,
    month_label: label,
    selected_month: selected,
    selected_month_label: selectedLabel,
    year: target,
    year_label: label,
    selected_year: selected,
    selected_year_label: selectedLabel,
  });
}
