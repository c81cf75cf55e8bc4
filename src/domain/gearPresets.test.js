import { getGearRanges } from './coverage';
import { GEAR_CATEGORIES } from './gear';
import { createGearFormSchema, getEmptyFormValues, getPresetFormValues } from './gearForm';
import { GEAR_PRESETS } from './gearPresets';

function parsePreset(preset, tempUnit) {
  const values = {
    ...getEmptyFormValues(),
    name: preset.id,
    ...getPresetFormValues(preset, tempUnit),
  };
  return createGearFormSchema({ tempUnit }).safeParse(values);
}

test.each(GEAR_CATEGORIES)('%s has two to five presets', category => {
  expect([2, 3, 4, 5]).toContain(GEAR_PRESETS[category].length);
});

test.each(['C', 'F'])('every preset passes validation in °%s', tempUnit => {
  const presets = Object.values(GEAR_PRESETS).flat();

  expect(presets.filter(preset => !parsePreset(preset, tempUnit).success)).toEqual([]);
});

test.each([
  ['jacket', -18, 40],
  ['pants', -18, 40],
  ['gloves', -20, 42],
  ['boots', -18, 42],
  ['rainsuit', -30, 45],
])('the %s presets cover %d to %d °C without a gap', (category, minC, maxC) => {
  const items = GEAR_PRESETS[category].map(preset => parsePreset(preset, 'C').data);

  expect(getGearRanges(items).coveredRanges).toEqual([{ minC, maxC }]);
});
