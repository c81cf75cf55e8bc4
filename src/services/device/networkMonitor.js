import NetInfo from '@react-native-community/netinfo';

// An undetermined state counts as online, so that it never blocks a forecast request.
function isOnline({ type, isConnected }) {
  return type === 'unknown' || isConnected !== false;
}

export function createNetworkMonitor() {
  // By default NetInfo on iOS polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
