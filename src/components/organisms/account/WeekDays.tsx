import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekDaySheet } from '@components/dialogs/WeekDaySheet';
import type { CalendarDate } from '@domain/calendarDates';
import type { WeekDay } from '@hooks/useWeek';

import { WeekDayCell } from './WeekDayCell';

interface WeekDaysProps {
  days: WeekDay[];
  today: CalendarDate;
}

/** A day opens its remake, or a list when it has several. */
export function WeekDays({ days, today }: WeekDaysProps): ReactElement {
  const navigation = useNavigation();
  const [listedDate, setListedDate] = useState<CalendarDate | null>(null);
  const listedDay = days.find(day => day.date === listedDate);

  function openRemake(remakeId: string): void {
    setListedDate(null);
    navigation.navigate('TwinFrame', { remakeId });
  }

  function openDay({ date, entries }: WeekDay): void {
    if (entries[0] && entries.length === 1) {
      openRemake(entries[0].remake.id);
    } else {
      setListedDate(date);
    }
  }

  return (
    <View style={styles.days}>
      {days.map(day => (
        <WeekDayCell key={day.date} day={day} today={today} onPress={() => openDay(day)} />
      ))}
      {listedDay && (
        <WeekDaySheet
          day={listedDay}
          today={today}
          onSelect={openRemake}
          onClose={() => setListedDate(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginHorizontal: -2 },
});
