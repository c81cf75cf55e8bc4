import { z } from 'zod/v3';

import { createRequiredTextSchema } from './textSchema';

export const MAX_LOCATION_COUNT = 3;
export const MAX_LOCATION_NAME_LENGTH = 60;
export const COORDINATE_LIMITS = { latitude: 90, longitude: 180 };

export const locationSchema = z.object({
  id: z.string().min(1),
  name: createRequiredTextSchema(MAX_LOCATION_NAME_LENGTH),
  latitude: z.number().min(-COORDINATE_LIMITS.latitude).max(COORDINATE_LIMITS.latitude),
  longitude: z.number().min(-COORDINATE_LIMITS.longitude).max(COORDINATE_LIMITS.longitude),
  order: z.number().int().min(0).lt(MAX_LOCATION_COUNT),
  createdAt: z.string().datetime(),
});

export function hasSameCoordinates(first, second) {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}
