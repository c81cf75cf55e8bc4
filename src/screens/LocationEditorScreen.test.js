import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildRoute } from '../../test/builders';
import { createFakeLocaleProvider } from '../../test/fakes/createFakeServices';
import { advanceTime, fillField, pressButton, renderApp } from '../../test/renderApp';

async function openEditor(options) {
  const services = await renderApp(options);
  await pressButton('Add location');
  return services;
}

async function fillForm(name = 'Home') {
  await fillField('Name', name);
  await fillField('Latitude', '-23,13');
  await fillField('Longitude', '11.5');
}

async function pickCoordinate(coordinate) {
  fireEvent(screen.getByTestId('map-picker'), 'pick', coordinate);
  await advanceTime();
}

describe('saving', () => {
  test.each(['Home', '{{count}} $t(common.save) <b>& 🏍️'])('Save stores %s', async name => {
    const { storage } = await openEditor();
    await fillForm(name);

    await pressButton('Save');

    expect(storage.readStoredValue('locations')).toMatchObject([
      { name, latitude: -23.13, longitude: 11.5 },
    ]);
  });

  test('Save closes the editor', async () => {
    await openEditor();
    await fillForm();

    await pressButton('Save');

    expect(screen.queryByLabelText('Latitude')).not.toBeOnTheScreen();
  });

  test('a double tap on Save stores one location', async () => {
    const { storage } = await openEditor();
    await fillForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(storage.readStoredValue('locations')).toHaveLength(1);
  });

  test('the return key of the name field saves', async () => {
    const { storage } = await openEditor();
    await fillForm('Pass');

    await userEvent.type(screen.getByLabelText('Name'), ' 2', {
      submitEditing: true,
      skipBlur: true,
    });
    await advanceTime();

    expect(storage.readStoredValue('locations')).toMatchObject([{ name: 'Pass 2' }]);
  });

  test.each([
    ['a blank name', ' ', 'Enter a name for this location.'],
    ['a name of 61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('%s is refused', async (_, name, expectedMessage) => {
    await openEditor();

    await fillForm(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('leaving', () => {
  test('Back asks before it discards a pin', async () => {
    await openEditor();
    await pickCoordinate({ latitude: 47, longitude: 11 });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('Back closes an unchanged editor', async () => {
    await openEditor();

    await pressButton('Back');

    expect(screen.queryByLabelText('Latitude')).not.toBeOnTheScreen();
  });
});

describe('map', () => {
  test.each([
    ['en-GB', '47.0037', '-11.5064'],
    ['de-DE', '47,0037', '-11,5064'],
    ['ar-EG', '47.0037', '-11.5064'],
  ])('in %s a tap fills the fields with %s and %s', async (formatLocale, latitude, longitude) => {
    await openEditor({ localeProvider: createFakeLocaleProvider({ formatLocale }) });

    await pickCoordinate({ latitude: 47.00371234, longitude: -11.50638765 });

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(latitude);
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue(longitude);
  });

  test('the pin follows the fields', async () => {
    await openEditor();

    await fillForm();

    expect(screen.getByTestId('map-picker')).toHaveProp('coordinate', {
      latitude: -23.13,
      longitude: 11.5,
    });
  });

  test('the map opens at the last saved location', async () => {
    await openEditor({ storedData: { locations: buildRoute('Innsbruck', 'Bolzano') } });

    expect(screen.getByTestId('map-picker').props.initialCenter).toMatchObject({ latitude: 46 });
  });

  test('a build without a map explains the other inputs', async () => {
    await openEditor({ MapPicker: null });

    expect(screen.getByRole('heading', { name: 'The map is not available' })).toBeOnTheScreen();
  });
});
