import { useForm } from '../../components/useForm';
import { hasSameCoordinates } from '../../domain/location';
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

/**
 * The editor's `form`, and the `coordinate` in its fields, which is null while one is invalid.
 * `newCoordinate` is also null while the fields hold the coordinates of `savedLocation`.
 */
export function useLocationForm(savedLocation) {
  const { decimalSeparator } = useFormatters();
  const form = useForm({
    schema: locationFormSchema,
    initialValues: savedLocation
      ? { name: savedLocation.name, ...formatCoordinateFields(savedLocation, decimalSeparator) }
      : EMPTY_VALUES,
  });

  const coordinate = parseCoordinateFields(form.values);
  const isSavedCoordinate =
    savedLocation && coordinate && hasSameCoordinates(coordinate, savedLocation);

  function setCoordinate(pickedCoordinate) {
    const roundedCoordinate = {
      latitude: roundTo(pickedCoordinate.latitude, PICKED_DECIMAL_COUNT),
      longitude: roundTo(pickedCoordinate.longitude, PICKED_DECIMAL_COUNT),
    };
    form.changeValues(formatCoordinateFields(roundedCoordinate, decimalSeparator));
  }

  return { form, coordinate, newCoordinate: isSavedCoordinate ? null : coordinate, setCoordinate };
}
