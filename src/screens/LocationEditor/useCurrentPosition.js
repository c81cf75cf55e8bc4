import { useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Reads the device's position for `onPosition`. `failureStatus` is from the latest request. */
export function useCurrentPosition(onPosition) {
  const { positionProvider } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failureStatus, setFailureStatus] = useState(null);
  const activeRequestRef = useRef(null);

  async function requestPosition() {
    const request = positionProvider.getCurrentPosition();
    activeRequestRef.current = request;
    setIsLocating(true);
    setFailureStatus(null);

    const { status, latitude, longitude } = await request;
    if (activeRequestRef.current !== request) {
      return;
    }
    setIsLocating(false);
    if (status === 'ok') {
      onPosition({ latitude, longitude });
    } else {
      setFailureStatus(status);
    }
  }

  function cancelRequest() {
    activeRequestRef.current = null;
    setIsLocating(false);
  }

  return { isLocating, failureStatus, requestPosition, cancelRequest };
}
