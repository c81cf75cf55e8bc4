import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { darkTheme, ThemeContext } from '../../theme';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_TIME = new Date('2027-05-01T18:00Z');
const PICKED_TIME = new Date('2027-05-01T18:10Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_TIME.getTime(), utcOffset: 0 } };

const onChange = jest.fn();
const onClose = jest.fn();
const props = { value: INITIAL_TIME, uses24HourClock: true, onChange, onClose };

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('an inline spinner shows the value', () => {
    render(<TimePicker {...props} />);

    expect(screen.root.props).toMatchObject({
      mode: 'time',
      display: 'spinner',
      value: INITIAL_TIME,
    });
  });

  test('the spinner follows the dark theme', () => {
    render(
      <ThemeContext value={darkTheme}>
        <TimePicker {...props} />
      </ThemeContext>,
    );

    expect(screen.root).toHaveProp('themeVariant', 'dark');
  });

  test('a change is reported and leaves the spinner open', () => {
    render(<TimePicker {...props} />);

    fireEvent(screen.root, 'valueChange', CHANGE_EVENT, PICKED_TIME);

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  let dialogOptions;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<TimePicker {...props} />);
    [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
  });

  test('mounting opens a time dialog instead of rendering a view', () => {
    expect(dialogOptions).toMatchObject({ mode: 'time', value: INITIAL_TIME, is24Hour: true });
    expect(screen.toJSON()).toBeNull();
  });

  test('new props do not reopen the dialog', () => {
    screen.rerender(<TimePicker {...props} value={PICKED_TIME} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirming reports the time and closes', () => {
    dialogOptions.onValueChange(CHANGE_EVENT, PICKED_TIME);

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismissing closes without a change', () => {
    dialogOptions.onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
