import { formatCoordinateFields, isSingleKeystroke, locationFormSchema } from './locationForm';

describe('locationFormSchema', () => {
  test('converts the texts to location fields', () => {
    const values = { name: ' Home ', latitude: '-23,13', longitude: '46.63 W' };

    expect(locationFormSchema.parse(values)).toEqual({
      name: 'Home',
      latitude: -23.13,
      longitude: -46.63,
    });
  });

  test.each(['latitude', 'longitude'])('reads both values from a pair in %s', axis => {
    const values = { name: 'Home', latitude: '1', longitude: '2', [axis]: '47.1, 11.5' };

    expect(locationFormSchema.parse(values)).toMatchObject({ latitude: 47.1, longitude: 11.5 });
  });

  test('reports an error code for each invalid field', () => {
    const { error } = locationFormSchema.safeParse({ name: '', latitude: '95', longitude: 'x' });

    expect(error.flatten().fieldErrors).toEqual({
      name: ['required'],
      latitude: ['outOfRange'],
      longitude: ['notANumber'],
    });
  });
});

describe('formatCoordinateFields', () => {
  test('keeps every decimal, after the given separator', () => {
    expect(formatCoordinateFields({ latitude: 47.123456789, longitude: -11 }, ',')).toEqual({
      latitude: '47,123456789',
      longitude: '-11',
    });
  });

  test('writes no exponent', () => {
    expect(formatCoordinateFields({ latitude: 1e-7, longitude: 1e-6 }, '.')).toEqual({
      latitude: '0',
      longitude: '0.000001',
    });
  });
});

describe('isSingleKeystroke', () => {
  test.each([
    ['47.1, ', '47.1, 1', true],
    ['47.1, 11', '47.1, 1', true],
    ['47.1, 11', '-47.1, 11', true],
    ['', '47.1, 11', false],
    ['46.1234', '47.1, 11', false],
  ])('from "%s" to "%s" is %s', (previousText, text, expectedResult) => {
    expect(isSingleKeystroke(previousText, text)).toBe(expectedResult);
  });
});
