import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, renderApp } from '../../../test/renderApp';

async function openEditor() {
  const services = await renderApp();
  await pressButton('Add location');
  await fillField('Name', 'Home');
  return services;
}

/** Types one character at a time and leaves the focus in the field. */
async function typeText(label, text) {
  await userEvent.type(screen.getByLabelText(label), text, { skipBlur: true });
  await advanceTime();
}

async function fireFieldEvent(label, eventName, ...eventArguments) {
  fireEvent(screen.getByLabelText(label), eventName, ...eventArguments);
  await advanceTime();
}

function getFieldTexts() {
  return ['Latitude', 'Longitude'].map(label => screen.getByLabelText(label).props.value);
}

test('acceptance 3: latitude 95 shows an inline error and disables Save', async () => {
  await openEditor();
  await fillField('Longitude', '11.5');

  await typeText('Latitude', '95');

  expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('errors', () => {
  test.each([
    ['Latitude', '', 'Enter a latitude.'],
    ['Latitude', '12abc', 'Latitude must be a number, such as 47.27.'],
    ['Latitude', '23.13 E', /^Latitude is north \(N\) or south \(S\)/],
    ['Latitude', '-23.13 S', /^Latitude has both a sign and a letter/],
    ['Latitude', '47,11,5', /^The numbers in Latitude can be read in more than one way/],
    ['Longitude', '1e2', 'Longitude must be a number, such as 11.40.'],
    ['Longitude', '181', 'Longitude must be between −180 and 180.'],
    ['Longitude', '11,5 O', /^The letter O means east in some languages and west in others/],
  ])('%s "%s" names its cause', async (label, text, expectedMessage) => {
    await openEditor();

    await fillField(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a narrow screen shows an error once', async () => {
    await openEditor();
    fireEvent(screen.getByTestId('coordinate-fields'), 'layout', {
      nativeEvent: { layout: { width: 288 } },
    });

    await fillField('Latitude', '95');

    expect(screen.getAllByText('Latitude must be between −90 and 90.')).toHaveLength(1);
  });

  test('a lone minus sign is no error while the rider types', async () => {
    await openEditor();

    await typeText('Latitude', '-');

    expect(screen.queryByText(/must be a number/)).not.toBeOnTheScreen();
  });

  test('a lone minus sign is an error after a blur', async () => {
    await openEditor();

    await fillField('Latitude', '-');

    expect(screen.getByText(/must be a number/)).toBeOnTheScreen();
  });
});

describe.each(['Latitude', 'Longitude'])('a pair in the %s field', label => {
  test('fills both fields as soon as it is pasted', async () => {
    await openEditor();

    await fireFieldEvent(label, 'changeText', '47.0037, 11.5064');

    expect(getFieldTexts()).toEqual(['47.0037', '11.5064']);
  });

  test('fills both fields on blur when it is typed', async () => {
    await openEditor();

    await typeText(label, '47.0037, 11.5064');
    await fireFieldEvent(label, 'blur');

    expect(getFieldTexts()).toEqual(['47.0037', '11.5064']);
  });

  test('is saved while the field still has the focus', async () => {
    const { storage } = await openEditor();

    await typeText(label, '47,0037,11,5064');
    await pressButton('Save');

    expect(storage.readStoredValue('locations')).toMatchObject([
      { latitude: 47.0037, longitude: 11.5064 },
    ]);
  });
});

test('a typed decimal comma is not read as a pair', async () => {
  const { storage } = await openEditor();
  await fillField('Longitude', '5');

  await typeText('Latitude', '-23,13');
  await pressButton('Save');

  expect(storage.readStoredValue('locations')).toMatchObject([{ latitude: -23.13, longitude: 5 }]);
});

describe('the sign button', () => {
  test('negates an entered value', async () => {
    await openEditor();
    await fillField('Longitude', '46.63');

    await pressButton('Switch plus or minus: Longitude');

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-46.63');
  });

  test('starts a negative value in an empty field', async () => {
    await openEditor();

    await pressButton('Switch plus or minus: Latitude');
    await typeText('Latitude', '23.13');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-23.13');
  });
});
