import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

// The spinner has no 24-hour option; iOS applies the device's setting itself.
function TimeSpinner({ value, onChange }) {
  const { isDark } = useTheme();

  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
      onValueChange={(_, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

function TimeDialog({ value, uses24HourClock, onChange, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: uses24HourClock,
      onValueChange(_, date) {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

/** An inline spinner on iOS. On Android, a dialog that opens on mount and then calls `onClose`. */
export function TimePicker(props) {
  return Platform.OS === 'ios' ? <TimeSpinner {...props} /> : <TimeDialog {...props} />;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
