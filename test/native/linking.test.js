/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

const nativeDependencies = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

let linkedDependencies;

beforeAll(() => {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']);
  linkedDependencies = JSON.parse(output).dependencies;
});

test.each(nativeDependencies)('%s is autolinked on both platforms', name => {
  expect(linkedDependencies[name].platforms).toMatchObject({
    android: { packageInstance: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});

test('react-native-maps declares the internal geocoder method that placeNamer calls', () => {
  const specPath = 'node_modules/react-native-maps/src/specs/NativeAirMapsModule.ts';
  const spec = readFileSync(specPath, 'utf8');

  expect(spec).toContain("'RNMapsAirModule'");
  expect(spec).toContain('getAddressFromCoordinates(tag: Double, coordinate: LatLng)');
});
