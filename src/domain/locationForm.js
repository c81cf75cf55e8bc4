import { z } from 'zod/v3';

import { parseCoordinate, splitCoordinatePair } from './coordinateInput';
import { locationSchema } from './location';

// `String` writes smaller magnitudes with an exponent, which a coordinate field rejects.
const MIN_PLAIN_DECIMAL = 0.000001;

function createCoordinateSchema(axis) {
  return z.string().transform((text, context) => {
    const { degrees, errorCode } = parseCoordinate(text, axis);
    if (errorCode) {
      context.addIssue({ code: z.ZodIssueCode.custom, message: errorCode });
      return z.NEVER;
    }
    return degrees;
  });
}

/** A pair that is still being typed into one field already counts as the value of both. */
function applyCoordinatePair(values) {
  const pair = splitCoordinatePair(values.latitude) ?? splitCoordinatePair(values.longitude);
  return { ...values, ...pair };
}

const coordinateSchema = z.object({
  latitude: createCoordinateSchema('latitude'),
  longitude: createCoordinateSchema('longitude'),
});

/** Parses the texts `{ name, latitude, longitude }`. Each issue message is an error code. */
export const locationFormSchema = z.preprocess(
  applyCoordinatePair,
  coordinateSchema.extend({ name: locationSchema.shape.name }),
);

/** Parses the texts `{ latitude, longitude }`. Returns null unless both are valid. */
export function parseCoordinateFields(values) {
  return coordinateSchema.safeParse(applyCoordinatePair(values)).data ?? null;
}

/** Keeps every decimal, so that saving an unedited field does not move the location. */
export function formatCoordinateFields({ latitude, longitude }, decimalSeparator) {
  const formatDegrees = degrees =>
    Math.abs(degrees) < MIN_PLAIN_DECIMAL ? '0' : String(degrees).replace('.', decimalSeparator);

  return { latitude: formatDegrees(latitude), longitude: formatDegrees(longitude) };
}

function hasOneMoreCharacter(text, otherText) {
  return (
    text.length === otherText.length + 1 &&
    text.split('').some((_, index) => text.slice(0, index) + text.slice(index + 1) === otherText)
  );
}

/** Tells typing or deleting one character from a paste, for which TextInput has no event. */
export function isSingleKeystroke(previousText, text) {
  return hasOneMoreCharacter(text, previousText) || hasOneMoreCharacter(previousText, text);
}
