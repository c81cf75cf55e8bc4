import { hasSameCoordinates } from '../domain/location';
import { connectivityChanged } from './deviceSlice';
import { locationDeleted, locationSaved, selectLocationById } from './locationsSlice';
import { riderDataLoaded } from './riderDataLoaded';
import { fetchLocationForecast, refreshOutdatedForecasts } from './weatherSlice';

/** Starts and aborts forecast requests in response to the other slices' actions. */
export function addWeatherListeners(startListening) {
  for (const actionCreator of [riderDataLoaded, connectivityChanged]) {
    startListening({
      actionCreator,
      effect: (_, { dispatch }) => dispatch(refreshOutdatedForecasts()),
    });
  }

  startListening({
    actionCreator: locationSaved,
    effect({ payload: location }, { dispatch, getOriginalState }) {
      const previousLocation = selectLocationById(getOriginalState(), location.id);
      if (!previousLocation || !hasSameCoordinates(previousLocation, location)) {
        dispatch(fetchLocationForecast(location));
      }
    },
  });

  startListening({
    actionCreator: locationDeleted,
    effect({ payload: locationId }, { extra: { forecastAbortControllers } }) {
      forecastAbortControllers.get(locationId)?.abort();
      forecastAbortControllers.delete(locationId);
    },
  });
}
