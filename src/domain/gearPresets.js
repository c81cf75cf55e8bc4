import { GEAR_RANGE_C } from './gear';

// A rain suit is worn over other gear, so the temperature never rules it out.
const FULL_RANGE = { minC: GEAR_RANGE_C.min, maxC: GEAR_RANGE_C.max };

/** Common gear types by category. The ranges are estimates of the riding temperature. */
export const GEAR_PRESETS = {
  jacket: [
    { id: 'meshJacket', minC: 18, maxC: 40, wind: 'none', water: 'none' },
    { id: 'leatherJacket', minC: 10, maxC: 24, wind: 'full', water: 'none' },
    { id: 'touringJacket', minC: 4, maxC: 22, wind: 'full', water: 'resistant', linerExtendC: 10 },
    {
      id: 'laminatedJacket',
      minC: 0,
      maxC: 20,
      wind: 'full',
      water: 'waterproof',
      linerExtendC: 8,
    },
    { id: 'winterJacket', minC: -10, maxC: 8, wind: 'full', water: 'waterproof', linerExtendC: 8 },
  ],
  pants: [
    { id: 'meshPants', minC: 18, maxC: 40, wind: 'none', water: 'none' },
    { id: 'ridingJeans', minC: 10, maxC: 30, wind: 'partial', water: 'none' },
    { id: 'leatherPants', minC: 8, maxC: 26, wind: 'full', water: 'none' },
    { id: 'touringPants', minC: 4, maxC: 24, wind: 'full', water: 'resistant', linerExtendC: 10 },
    { id: 'winterPants', minC: -10, maxC: 10, wind: 'full', water: 'waterproof', linerExtendC: 8 },
  ],
  gloves: [
    { id: 'summerGloves', minC: 14, maxC: 42, wind: 'none', water: 'none' },
    { id: 'midSeasonGloves', minC: 3, maxC: 18, wind: 'full', water: 'resistant' },
    { id: 'winterGloves', minC: -8, maxC: 8, wind: 'full', water: 'waterproof' },
    { id: 'heatedGloves', minC: -20, maxC: 3, wind: 'full', water: 'waterproof' },
  ],
  base: [
    { id: 'coolingBase', minC: 20, maxC: 45, wind: 'none', water: 'none' },
    { id: 'merinoBase', minC: 2, maxC: 22, wind: 'none', water: 'none' },
    { id: 'thermalBase', minC: -20, maxC: 6, wind: 'none', water: 'none' },
  ],
  midlayer: [
    { id: 'fleeceMidlayer', minC: -4, maxC: 10, wind: 'none', water: 'none' },
    { id: 'downMidlayer', minC: -14, maxC: 4, wind: 'partial', water: 'none' },
    { id: 'heatedVest', minC: -25, maxC: 2, wind: 'partial', water: 'none' },
  ],
  boots: [
    { id: 'ventedBoots', minC: 16, maxC: 42, wind: 'none', water: 'none' },
    { id: 'ridingSneakers', minC: 10, maxC: 34, wind: 'partial', water: 'none' },
    { id: 'touringBoots', minC: -2, maxC: 26, wind: 'full', water: 'waterproof' },
    { id: 'winterBoots', minC: -18, maxC: 10, wind: 'full', water: 'waterproof' },
  ],
  neck: [
    { id: 'lightNeckTube', minC: 8, maxC: 24, wind: 'partial', water: 'none' },
    { id: 'fleeceNeckWarmer', minC: -6, maxC: 12, wind: 'partial', water: 'none' },
    { id: 'balaclava', minC: -25, maxC: 4, wind: 'full', water: 'resistant' },
  ],
  rainsuit: [
    { id: 'onePieceRainSuit', ...FULL_RANGE, wind: 'full', water: 'waterproof' },
    { id: 'twoPieceRainSuit', ...FULL_RANGE, wind: 'full', water: 'waterproof' },
  ],
};
