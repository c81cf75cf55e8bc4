import CircleArrowUpIcon from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseIcon from 'lucide-react-native/icons/database';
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

  if (loadStatus === 'readFailed') {
    return (
      <FaultScreen
        icon={DatabaseIcon}
        translationKey="storage.readFailed"
        onRetry={() => dispatch(loadStoredData())}
      />
    );
  }

  if (loadStatus === 'newerFormat') {
    return <FaultScreen icon={CircleArrowUpIcon} translationKey="storage.newerFormat" />;
  }

  return children;
}
