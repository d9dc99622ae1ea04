import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, IconButton, ScalePressable, Text } from '@/components/design-system';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import {
  addCalendarDays,
  formatIsoDate,
  formatTime,
  getDayOffset,
  parseLocalDateTime,
} from '@/lib/dates';
import type { DateTimePicker, InlinePickerProps } from '@/services/device/date-time-picker';

const createNumberLabels = (count: number, step: number) =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = createNumberLabels(24, 1);
const MINUTES = createNumberLabels(12, 5);

type CellProps = {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
};

function Cell({ text, label, columnCount, isSelected, disabled, onPress }: CellProps) {
  const styles = useStyles();
  const idleColor = disabled ? 'controlBorder' : 'text';
  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, { width: `${100 / columnCount}%` }, isSelected && styles.selected]}
    >
      <Text variant={disabled ? 'body' : 'bodyStrong'} color={isSelected ? 'onPrimary' : idleColor}>
        {text}
      </Text>
    </ScalePressable>
  );
}

function TimeGrid({ value, onChange }: InlinePickerProps) {
  const styles = useStyles();
  const [hour, minute] = formatTime(value).split(':');
  const units = [
    { unit: 'h', options: HOURS, getTime: (option: string) => `${option}:${minute}` },
    { unit: 'min', options: MINUTES, getTime: (option: string) => `${hour}:${option}` },
  ];
  return (
    <>
      <Text variant="code" align="center">
        {formatTime(value)}
      </Text>
      {units.map(({ unit, options, getTime }) => (
        <View key={unit} role="radiogroup" aria-label={unit} style={styles.grid}>
          {options.map((option) => (
            <Cell
              key={option}
              text={unit === 'h' ? `${option} h` : `:${option}`}
              label={`${option} ${unit}`}
              columnCount={6}
              isSelected={getTime(option) === formatTime(value)}
              onPress={() => onChange(parseLocalDateTime(formatIsoDate(value), getTime(option)))}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const getMonthStart = (day: Date) => parseLocalDateTime(`${formatIsoDate(day).slice(0, 7)}-01`);

function MonthGrid({ value, minimumDate, maximumDate, onChange }: InlinePickerProps) {
  const styles = useStyles();
  const { formatDatePattern } = useFormatters();
  const [month, setMonth] = useState(getMonthStart(value));
  const previousMonth = getMonthStart(addCalendarDays(month, -1));
  const nextMonth = getMonthStart(addCalendarDays(month, 31));
  const blankCellCount = Number(formatDatePattern(month, 'i')) - 1;
  const listDays = (length: number, offset = 0) =>
    Array.from({ length }, (_, index) => addCalendarDays(month, index + offset));
  const formatMonth = (day: Date) => formatDatePattern(day, 'MMMM yyyy');

  return (
    <>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-back"
          label={formatMonth(previousMonth)}
          onPress={() => setMonth(previousMonth)}
        />
        <Text variant="heading">{formatMonth(month)}</Text>
        <IconButton
          icon="chevron-forward"
          label={formatMonth(nextMonth)}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
        {listDays(7, -blankCellCount).map((day) => (
          <Text
            key={day.getTime()}
            variant="caption"
            color="secondaryText"
            align="center"
            style={styles.weekday}
          >
            {formatDatePattern(day, 'EEE')}
          </Text>
        ))}
        <View style={{ width: `${(100 / 7) * blankCellCount}%` }} />
        {listDays(getDayOffset(nextMonth, month)).map((day) => (
          <Cell
            key={day.getTime()}
            text={formatDatePattern(day, 'd')}
            label={formatDatePattern(day, 'EEEE d MMMM')}
            columnCount={7}
            isSelected={getDayOffset(day, value) === 0}
            disabled={day < (minimumDate ?? day) || day > (maximumDate ?? day)}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </>
  );
}

function FakeInlinePicker(props: InlinePickerProps) {
  return props.mode === 'date' ? <MonthGrid {...props} /> : <TimeGrid {...props} />;
}

export class FakeDateTimePicker implements DateTimePicker {
  readonly InlinePicker = FakeInlinePicker;
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mutedSurface,
  },
  cell: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.primary },
  monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekday: { width: `${100 / 7}%`, paddingVertical: spacing.sm },
}));
