import { formatDay } from '@eqi/core/periods';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/ui/Button.js';

// The picker deals in instants. Read in the phone's zone both ways, a day can't shift.
const instantOn = (day, time) => new Date(`${day}T${time}`);
const dayShown = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

/** The platform's own picker for one day from `min` to `max`, all as YYYY-MM-DD. */
export function DayPicker({ label, day, min, max, onChange }) {
  const picker = {
    mode: 'date',
    value: instantOn(day, '12:00:00'),
    minimumDate: instantOn(min, '00:00:00'),
    maximumDate: instantOn(max, '23:59:59'),
    onValueChange: (event, date) => onChange(dayShown(date)),
  };
  return Platform.OS === 'android' ? (
    <Button
      label={formatDay(day)}
      aria-label={`${label}: ${formatDay(day)}`}
      icon="calendar-outline"
      variant="outline"
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker {...picker} accessibilityLabel={label} themeVariant="light" style={styles.compact} />
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
