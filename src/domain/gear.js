import { z } from 'zod/v3';

import { roundTo } from './numbers';
import { createOptionalTextSchema, createRequiredTextSchema } from './textSchema';

export const GEAR_CATEGORIES = [
  'jacket',
  'pants',
  'gloves',
  'base',
  'midlayer',
  'boots',
  'neck',
  'rainsuit',
];
/** The categories that are worn on every ride. The others are optional layers. */
export const ESSENTIAL_CATEGORIES = ['jacket', 'pants', 'gloves', 'boots'];
export const WIND_PROTECTION_LEVELS = ['none', 'partial', 'full'];
export const WATER_PROTECTION_LEVELS = ['none', 'resistant', 'waterproof'];

export const GEAR_RANGE_C = { min: -30, max: 45 };
export const LINER_EXTENSION_RANGE_C = { min: 0, max: 15 };
export const MAX_GEAR_COUNT = 200;
export const MAX_GEAR_NAME_LENGTH = 60;
export const MAX_GEAR_NOTES_LENGTH = 1000;

const temperatureSchema = z.number().min(GEAR_RANGE_C.min).max(GEAR_RANGE_C.max);

export const gearItemSchema = z
  .object({
    id: z.string().min(1),
    name: createRequiredTextSchema(MAX_GEAR_NAME_LENGTH),
    category: z.enum(GEAR_CATEGORIES),
    minC: temperatureSchema,
    maxC: temperatureSchema,
    wind: z.enum(WIND_PROTECTION_LEVELS),
    water: z.enum(WATER_PROTECTION_LEVELS),
    hasLiner: z.boolean(),
    linerName: createOptionalTextSchema(MAX_GEAR_NAME_LENGTH),
    linerExtendC: z.number().min(LINER_EXTENSION_RANGE_C.min).max(LINER_EXTENSION_RANGE_C.max),
    // A file name, not a URI: the path of the iOS app container changes on update.
    photoFileName: z
      .string()
      .regex(/^[\w-]+\.\w+$/)
      .nullable(),
    notes: createOptionalTextSchema(MAX_GEAR_NOTES_LENGTH),
    updatedAt: z.string().datetime(),
  })
  .refine(item => item.minC < item.maxC, 'minC must be less than maxC');

/** The lowest riding temperature that `item` covers, with its liner if it has one. */
export function getLowestCoveredC(item) {
  return item.hasLiner ? roundTo(item.minC - item.linerExtendC, 2) : item.minC;
}

export function isWaterproof(item) {
  return item.water === 'waterproof';
}

/** Returns `{ [category]: items }` with an array, possibly empty, for every category. */
export function groupGearByCategory(gearItems) {
  const itemsByCategory = Object.fromEntries(GEAR_CATEGORIES.map(category => [category, []]));
  gearItems.forEach(item => itemsByCategory[item.category].push(item));
  return itemsByCategory;
}
