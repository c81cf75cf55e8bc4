import { useEffect, useRef } from 'react';

/**
 * Keeps an empty name field equal to `placeName`, which may be null, until the rider types in it.
 * Only `applyPlaceName` replaces a typed or saved name.
 */
export function useNameAutofill({ values, changeValues }, placeName) {
  const isAutomaticRef = useRef(values.name === '');

  useEffect(() => {
    if (isAutomaticRef.current) {
      changeValues({ name: placeName ?? '' });
    }
  }, [placeName, changeValues]);

  function applyPlaceName() {
    isAutomaticRef.current = true;
    changeValues({ name: placeName });
  }

  function recordTypedName(text) {
    isAutomaticRef.current = text.trim() === '';
  }

  return { applyPlaceName, recordTypedName };
}
