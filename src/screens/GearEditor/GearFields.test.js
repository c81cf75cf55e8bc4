import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

function emitFieldEvent(label, eventName, value) {
  return act(async () => fireEvent(screen.getByLabelText(label), eventName, value));
}

/** React Native's Jest preset gives every TextInput the same `focus` mock. */
function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

beforeEach(async () => {
  await renderApp();
  await openTab('Gear');
  await pressButton('Add gear');
});

test('saving an empty form shows an error at each required field', async () => {
  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getAllByText('Enter a number.')).toHaveLength(2);
});

test('saving focuses the first invalid field', async () => {
  await pressControl('radio', 'Touring textile');
  await fillField('Lowers the minimum by, °C', '');

  await pressButton('Save');

  expect(getFocusedLabel()).toBe('Lowers the minimum by, °C');
});

test.each([
  ['1e2', 'Enter a number.'],
  ['0x10', 'Enter a number.'],
  ['12abc', 'Enter a number.'],
  ['-31', 'Enter a value from −30 °C to 45 °C.'],
])('the minimum %s is refused with "%s"', async (text, expectedError) => {
  await fillField('Minimum, °C', text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('leaving a field without editing it shows no error', async () => {
  await emitFieldEvent('Minimum, °C', 'blur');

  expect(screen.queryByText('Enter a number.')).not.toBeOnTheScreen();
});

test('the sign button makes a value negative', async () => {
  await fillField('Minimum, °C', '8');

  await pressButton('Switch plus or minus: Minimum, °C');

  expect(screen.getByLabelText('Minimum, °C')).toHaveDisplayValue('-8');
});

test('pressing the label of the liner switch shows the liner fields', async () => {
  await pressElement(screen.getByText('Has a liner', { includeHiddenElements: true }));

  expect(screen.getByLabelText('Liner name')).toBeOnTheScreen();
});

test('correcting the minimum clears the error of a reversed range', async () => {
  await fillField('Maximum, °C', '5');
  await fillField('Minimum, °C', '8');
  expect(screen.getByText('Must be above the minimum.')).toBeOnTheScreen();

  await fillField('Minimum, °C', '-8');

  expect(screen.queryByText('Must be above the minimum.')).not.toBeOnTheScreen();
});

test.each([
  ['Name', 61, 'Use 60 characters or fewer.'],
  ['Notes', 1001, 'Use 1000 characters or fewer.'],
])('%s with %d characters is refused at once and not cut', async (label, length, expectedError) => {
  const text = 'x'.repeat(length);

  await emitFieldEvent(label, 'changeText', text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test.each([
  ['Mesh', 'Name', 'Minimum, °C'],
  ['Mesh', 'Minimum, °C', 'Maximum, °C'],
  ['Mesh', 'Maximum, °C', 'Notes'],
  ['Winter', 'Maximum, °C', 'Liner name'],
  ['Winter', 'Liner name', 'Lowers the minimum by, °C'],
  ['Winter', 'Lowers the minimum by, °C', 'Notes'],
])('with the preset %s, return moves from "%s" to "%s"', async (preset, label, expectedLabel) => {
  await pressControl('radio', preset);

  await emitFieldEvent(label, 'submitEditing');
  await advanceTime();

  expect(getFocusedLabel()).toBe(expectedLabel);
});

test.each(['Name', 'Minimum, °C'])('a keystroke in "%s" does not re-render Notes', async label => {
  // TextField creates its focus handler on each render.
  const { onFocus } = screen.getByLabelText('Notes').props;

  await emitFieldEvent(label, 'changeText', '1');

  expect(screen.getByLabelText('Notes').props.onFocus).toBe(onFocus);
});
