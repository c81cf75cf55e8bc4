import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

const DEBOUNCE_MS = 500;
const IDLE_LOOKUP = { status: 'idle', placeName: null };
const PENDING_LOOKUP = { status: 'pending', placeName: null };

/**
 * Looks up the name of `coordinate`, which may be null, once it stops changing.
 * Returns `{ status, placeName }`, where `status` is `idle`, `pending`, `found` or `notFound`.
 */
export function usePlaceNameLookup(coordinate) {
  const { placeNamer } = useServices();
  const [lookup, setLookup] = useState(IDLE_LOOKUP);

  const { latitude, longitude } = coordinate ?? {};

  useEffect(() => {
    if (latitude === undefined) {
      setLookup(IDLE_LOOKUP);
      return undefined;
    }

    let isSuperseded = false;
    setLookup(PENDING_LOOKUP);
    const timeoutId = setTimeout(async () => {
      const placeName = await placeNamer.getPlaceName({ latitude, longitude });
      if (!isSuperseded) {
        setLookup({ status: placeName === null ? 'notFound' : 'found', placeName });
      }
    }, DEBOUNCE_MS);

    return () => {
      isSuperseded = true;
      clearTimeout(timeoutId);
    };
  }, [latitude, longitude, placeNamer]);

  return lookup;
}
