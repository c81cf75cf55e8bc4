import {
  loadSucceeded,
  quarantineAcknowledged,
  saveRiderData,
  selectLoadStatus,
  selectRiderData,
} from './storageSlice';
import { selectForecasts } from './weatherSlice';

function createChangePredicate(selectValue) {
  return (_, state, previousState) =>
    selectLoadStatus(state) === 'ready' && selectValue(state) !== selectValue(previousState);
}

/** Once the stored data has loaded, writes each change and deletes the last shared backup. */
export function addStorageListeners(startListening) {
  startListening({
    predicate: createChangePredicate(selectRiderData),
    effect: (_, { dispatch }) => dispatch(saveRiderData()),
  });

  startListening({
    actionCreator: quarantineAcknowledged,
    effect: (_, { dispatch }) => dispatch(saveRiderData()),
  });

  startListening({
    predicate: createChangePredicate(selectForecasts),
    effect: (_, { getState, extra: { repository } }) =>
      // The cache is disposable, so a failed write is not reported.
      repository.writeForecasts(selectForecasts(getState())).catch(() => {}),
  });

  startListening({
    actionCreator: loadSucceeded,
    effect: (_, { extra: { fileTransfer } }) => fileTransfer.deleteOutgoingFile(),
  });
}
