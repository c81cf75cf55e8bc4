import { useCallback, useEffect, useRef } from 'react';

/**
 * Keeps the name field of `form` equal to `placeName`, or empty while that is null, until the
 * rider types a name. Only `applyPlaceName` replaces a typed or saved name.
 */
export function useNameAutofill({ clearErrors, getValues, setValue }, placeName) {
  const isAutofilledRef = useRef(false);

  const applyPlaceName = useCallback(() => {
    isAutofilledRef.current = true;
    setValue('name', placeName, { shouldDirty: true, shouldValidate: true });
  }, [placeName, setValue]);

  useEffect(() => {
    if (isAutofilledRef.current) {
      // Not validated, so that no error shows for a field that the rider did not empty.
      setValue('name', '', { shouldDirty: true });
      clearErrors('name');
    }
    if (placeName !== null && getValues('name').trim() === '') {
      applyPlaceName();
    }
  }, [placeName, applyPlaceName, clearErrors, getValues, setValue]);

  function markNameAsTyped() {
    isAutofilledRef.current = false;
  }

  return { applyPlaceName, markNameAsTyped };
}
