import { z } from 'zod/v3';

import {
  GEAR_CATEGORIES,
  GEAR_RANGE_C,
  LINER_EXTENSION_RANGE_C,
  MAX_GEAR_NAME_LENGTH,
  MAX_GEAR_NOTES_LENGTH,
  WATER_PROTECTION_LEVELS,
  WIND_PROTECTION_LEVELS,
} from './gear';
import { parseDecimal } from './numberInput';
import { roundTo } from './numbers';
import { createOptionalTextSchema, createRequiredTextSchema } from './textSchema';
import {
  convertDeltaFromCelsius,
  convertDeltaToCelsius,
  convertFromCelsius,
  convertToCelsius,
} from './units';

const FIELD_DECIMAL_COUNT = 1;

const TEMPERATURE = {
  rangeC: GEAR_RANGE_C,
  fromCelsius: convertFromCelsius,
  toCelsius: convertToCelsius,
};
const LINER_EXTENSION = {
  rangeC: LINER_EXTENSION_RANGE_C,
  fromCelsius: convertDeltaFromCelsius,
  toCelsius: convertDeltaToCelsius,
};

function getFieldNumber(quantity, valueC, tempUnit) {
  return roundTo(quantity.fromCelsius(valueC, tempUnit), FIELD_DECIMAL_COUNT);
}

/** `minimum`, `maximum` and `linerExtension` are text in the rider's temperature unit. */
export function getEmptyFormValues(category = GEAR_CATEGORIES[0]) {
  return {
    name: '',
    category,
    presetId: null,
    minimum: '',
    maximum: '',
    wind: 'none',
    water: 'none',
    hasLiner: false,
    linerName: '',
    linerExtension: '',
    photoFileName: null,
    pickedPhotoUri: null,
    notes: '',
  };
}

export function getItemFormValues(item, { tempUnit, decimalSeparator }) {
  const formatField = (quantity, valueC) =>
    String(getFieldNumber(quantity, valueC, tempUnit)).replace('.', decimalSeparator);

  return {
    ...getEmptyFormValues(item.category),
    name: item.name,
    minimum: formatField(TEMPERATURE, item.minC),
    maximum: formatField(TEMPERATURE, item.maxC),
    wind: item.wind,
    water: item.water,
    hasLiner: item.hasLiner,
    linerName: item.linerName,
    linerExtension: item.hasLiner ? formatField(LINER_EXTENSION, item.linerExtendC) : '',
    photoFileName: item.photoFileName,
    notes: item.notes,
  };
}

/** Parses text in `tempUnit` to °C. `storedC` is undefined for a new item. */
function createDegreesSchema(quantity, storedC, tempUnit) {
  function parseDegreesC(text) {
    const number = parseDecimal(text);
    if (number === null) {
      return null;
    }
    // The field shows `storedC` rounded, so converting an unchanged number back would alter it.
    const isUnchanged =
      storedC !== undefined && number === getFieldNumber(quantity, storedC, tempUnit);
    return isUnchanged ? storedC : quantity.toCelsius(number, tempUnit);
  }

  const { min, max } = quantity.rangeC;
  return z
    .string()
    .transform(parseDegreesC)
    .pipe(z.number({ message: 'notANumber' }).min(min, 'outOfRange').max(max, 'outOfRange'));
}

/** Without a liner its fields are hidden, so they are cleared instead of validated. */
function clearUnusedLiner(values) {
  return values.hasLiner ? values : { ...values, linerName: '', linerExtension: '0' };
}

/** A `minimum` above the limit has its own error, which no `maximum` could correct. */
function isRangeOrdered({ minimum, maximum }) {
  return minimum < maximum || minimum > GEAR_RANGE_C.max;
}

/**
 * Parses form values to an item's fields and `pickedPhotoUri`. Issue messages are the error codes
 * `required`, `tooLong`, `notANumber`, `outOfRange` and `notAboveMinimum`.
 */
export function createGearFormSchema({ storedItem, tempUnit }) {
  const valuesSchema = z.object({
    name: createRequiredTextSchema(MAX_GEAR_NAME_LENGTH),
    category: z.enum(GEAR_CATEGORIES),
    minimum: createDegreesSchema(TEMPERATURE, storedItem?.minC, tempUnit),
    maximum: createDegreesSchema(TEMPERATURE, storedItem?.maxC, tempUnit),
    wind: z.enum(WIND_PROTECTION_LEVELS),
    water: z.enum(WATER_PROTECTION_LEVELS),
    hasLiner: z.boolean(),
    linerName: createOptionalTextSchema(MAX_GEAR_NAME_LENGTH),
    linerExtension: createDegreesSchema(LINER_EXTENSION, storedItem?.linerExtendC, tempUnit),
    photoFileName: z.string().nullable(),
    pickedPhotoUri: z.string().nullable(),
    notes: createOptionalTextSchema(MAX_GEAR_NOTES_LENGTH),
  });

  return z
    .preprocess(clearUnusedLiner, valuesSchema)
    .refine(isRangeOrdered, { path: ['maximum'], message: 'notAboveMinimum' })
    .transform(({ minimum, maximum, linerExtension, ...otherFields }) => ({
      ...otherFields,
      minC: minimum,
      maxC: maximum,
      linerExtendC: linerExtension,
    }));
}

/** The form values that `preset` sets. They are estimates, so they are whole degrees. */
export function getPresetFormValues({ id, minC, maxC, wind, water, linerExtendC }, tempUnit) {
  const formatField = (quantity, valueC) =>
    String(roundTo(quantity.fromCelsius(valueC, tempUnit), 0));
  const hasLiner = linerExtendC !== undefined;

  return {
    presetId: id,
    minimum: formatField(TEMPERATURE, minC),
    maximum: formatField(TEMPERATURE, maxC),
    wind,
    water,
    hasLiner,
    linerExtension: hasLiner ? formatField(LINER_EXTENSION, linerExtendC) : '',
  };
}
