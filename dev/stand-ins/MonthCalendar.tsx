import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

import { toCalendarDate, toLocalDate, type CalendarDate } from '@domain/calendarDates';

interface MonthCalendarProps {
  selectedDate: CalendarDate;
  maximumDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const CELL_HEIGHT = 44;

export function MonthCalendar({
  selectedDate,
  maximumDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { colors } = useTheme();
  const [month, setMonth] = useState(startOfMonth(toLocalDate(selectedDate)));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  function renderDay(day: Date): ReactElement {
    const date = toCalendarDate(day);
    const isSelected = date === selectedDate;
    const isDisabled = date > maximumDate;
    return (
      <Pressable
        key={date}
        role='button'
        aria-label={format(day, 'd MMMM yyyy')}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.cell, isDisabled && styles.disabled]}
      >
        <View style={[styles.day, isSelected && { backgroundColor: colors.primary }]}>
          <Text variant='bodyLarge' style={isSelected && { color: colors.onPrimary }}>
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text variant='titleLarge' style={styles.title}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon='chevron-left'
          accessibilityLabel='Previous month'
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon='chevron-right'
          accessibilityLabel='Next month'
          disabled={toCalendarDate(addMonths(month, 1)) > maximumDate}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map(name => (
          <View key={name} style={styles.cell}>
            <Text variant='labelMedium' style={{ color: colors.onSurfaceVariant }}>
              {name}
            </Text>
          </View>
        ))}
        {WEEKDAY_NAMES.slice(0, getISODay(month) - 1).map(name => (
          <View key={`blank-${name}`} style={styles.cell} />
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 12, paddingTop: 12 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  title: { flex: 1 },
  // The weekday row and six weeks, so that the arrows stay in position between months.
  grid: { flexDirection: 'row', flexWrap: 'wrap', height: 7 * CELL_HEIGHT },
  cell: { width: '14.28%', height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  day: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
