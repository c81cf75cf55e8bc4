import { parseCoordinate, splitCoordinatePair } from './coordinateInput';

describe('parseCoordinate', () => {
  test.each(['-23,13', ' −23.13 ', '23.13 S', '23.13° s', 'S 23,13', '23.13º S', '－２３．１３'])(
    'reads the latitude "%s" as -23.13',
    text => {
      expect(parseCoordinate(text, 'latitude')).toEqual({ degrees: -23.13 });
    },
  );

  test.each([
    ['latitude', '90', 90],
    ['latitude', '47.5 n', 47.5],
    ['latitude', '0 S', 0],
    ['latitude', '-0', 0],
    ['latitude', `47°00'13.3"N`, 47.003694],
    ['longitude', '-180', -180],
    ['longitude', '46.63W', -46.63],
    ['longitude', "-0° 7.5'", -0.125],
    ['longitude', '11° 30′ 36″ E', 11.51],
  ])('reads the %s %s as %d', (axis, text, degrees) => {
    expect(parseCoordinate(text, axis)).toEqual({ degrees });
  });

  test.each([
    ['latitude', '', 'required'],
    ['latitude', '-', 'incomplete'],
    ['latitude', '47.1, -', 'incomplete'],
    ['latitude', '0x10', 'notANumber'],
    ['latitude', '12abc', 'notANumber'],
    ['latitude', '1.2.3', 'notANumber'],
    ['latitude', 'N 47 S', 'notANumber'],
    ['latitude', "47°60'", 'notANumber'],
    ['longitude', '1e2', 'notANumber'],
    ['latitude', '90.0001', 'outOfRange'],
    ['longitude', '181 W', 'outOfRange'],
    ['latitude', '23.13 E', 'wrongHemisphere'],
    ['longitude', '23.13 S', 'wrongHemisphere'],
    ['longitude', '11,5 O', 'ambiguousHemisphere'],
    ['latitude', '-23.13 S', 'signWithHemisphere'],
    ['latitude', '-23.13 N', 'signWithHemisphere'],
    ['latitude', '47,11,5', 'ambiguousNumbers'],
    ['latitude', '47 30.5 N', 'ambiguousNumbers'],
  ])('rejects the %s "%s" as %s', (axis, text, errorCode) => {
    expect(parseCoordinate(text, axis)).toEqual({ errorCode });
  });
});

describe('splitCoordinatePair', () => {
  test.each([
    ['47.0037, 11.5064', '47.0037', '11.5064'],
    ['47.0037,11.5064', '47.0037', '11.5064'],
    ['(-23.55, -46.63)', '-23.55', '-46.63'],
    ['47.0037\t11.5064\n', '47.0037', '11.5064'],
    ['47,0037, 11,5064', '47,0037', '11,5064'],
    ['47,0037,11,5064', '47,0037', '11,5064'],
    ['47,0037; 11,5064', '47,0037', '11,5064'],
    ['47, 11', '47', '11'],
    ['３５．６８，１３９．７７', '35.68', '139.77'],
    ['23.55° S 46.63° W', '23.55° S', '46.63° W'],
    ['N 47 E 11', 'N 47', 'E 11'],
    ['11.5 E, 47.1 N', '47.1 N', '11.5 E'],
    [`47°00'13.3"N 11°30'23.0"E`, `47°00'13.3"N`, `11°30'23.0"E`],
  ])('splits %j', (text, latitude, longitude) => {
    expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
  });

  test.each([
    ['a decimal comma', '47,11'],
    ['a hemisphere letter', '23.13 S'],
    ['two possible splits', '47,11,5'],
    ['possible degrees and minutes', '47 30'],
    ['three numbers', '47.1, 11.5, 12.5'],
  ])('does not split text with %s', (_, text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});
