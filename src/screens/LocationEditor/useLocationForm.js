import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  formatCoordinateFields,
  locationFormSchema,
  parseCoordinateFields,
} from '../../domain/locationForm';
import { roundTo } from '../../domain/numbers';
import { useFormatters } from '../../i18n/useFormatters';

const EMPTY_VALUES = { name: '', latitude: '', longitude: '' };
// About 11 meters, which is far finer than any forecast grid.
const PICKED_DECIMAL_COUNT = 4;

/** The editor's `form`, and the `coordinate` in its fields, which is null while one is invalid. */
export function useLocationForm(savedLocation) {
  const { formatNumber } = useFormatters();
  // Only the separator follows the locale, because some locales have digits that no field parses.
  const decimalSeparator = formatNumber(0.5, 1).includes(',') ? ',' : '.';
  const form = useForm({
    mode: 'all',
    resolver: standardSchemaResolver(locationFormSchema),
    defaultValues: savedLocation
      ? { name: savedLocation.name, ...formatCoordinateFields(savedLocation, decimalSeparator) }
      : EMPTY_VALUES,
  });
  const values = useWatch({ control: form.control });
  const [isCoordinateEdited, setIsCoordinateEdited] = useState(false);

  /** `texts` has the new text of one coordinate field or of both. */
  function setCoordinateTexts(texts) {
    setIsCoordinateEdited(true);
    for (const [axis, text] of Object.entries(texts)) {
      form.setValue(axis, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  function setCoordinate(pickedCoordinate) {
    const roundedCoordinate = {
      latitude: roundTo(pickedCoordinate.latitude, PICKED_DECIMAL_COUNT),
      longitude: roundTo(pickedCoordinate.longitude, PICKED_DECIMAL_COUNT),
    };
    setCoordinateTexts(formatCoordinateFields(roundedCoordinate, decimalSeparator));
  }

  return {
    form,
    coordinate: parseCoordinateFields(values),
    // `formState.isValid` would miss the autofill emptying the name, which skips validation.
    isValid: locationFormSchema.safeParse(values).success,
    isCoordinateEdited,
    setCoordinate,
    setCoordinateTexts,
  };
}
