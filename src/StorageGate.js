import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadStoredData, selectLoadStatus } from './data/storageSlice';
import { FaultScreen } from './screens/FaultScreen';

/** Renders `children` only after the stored data has loaded, so that nothing overwrites it. */
export function StorageGate({ children }) {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectLoadStatus);

  useEffect(() => {
    dispatch(loadStoredData());
  }, [dispatch]);

  // The native window, which has the screen background color, shows while the data loads.
  if (loadStatus === 'loading') {
    return null;
  }

  if (loadStatus !== 'ready') {
    return (
      <FaultScreen
        translationKey={`storage.${loadStatus}`}
        onRetry={() => dispatch(loadStoredData())}
      />
    );
  }

  return children;
}
