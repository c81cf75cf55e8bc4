import { AppState } from 'react-native';

import { MINUTE_MS } from '../domain/time';
import { clockTicked, connectivityChanged, getCurrentMinute, localeChanged } from './deviceSlice';
import { refreshOutdatedForecasts } from './weatherSlice';

/** Feeds the clock, foreground and network events to the store. Returns the unsubscribe. */
export function watchDevice() {
  return (dispatch, _, { localeProvider, networkMonitor }) => {
    let tickTimeoutId;

    function tickClock() {
      clearTimeout(tickTimeoutId);
      dispatch(clockTicked(getCurrentMinute()));
      tickTimeoutId = setTimeout(tickClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    tickClock();
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        tickClock();
        dispatch(localeChanged(localeProvider.getLocale()));
        dispatch(refreshOutdatedForecasts());
      }
    });
    const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline =>
      dispatch(connectivityChanged(isOnline)),
    );

    return () => {
      clearTimeout(tickTimeoutId);
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  };
}
