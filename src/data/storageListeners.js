import {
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

/** Writes each change to storage, once the stored data has been loaded. */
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
}
