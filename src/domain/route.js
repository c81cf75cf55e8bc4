function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance in radians, by the haversine formula. */
function getAngularDistance(from, to) {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/**
 * Returns each location's share of the straight-line route, from 0 at the start to 1 at the
 * destination. A single location is the destination.
 */
export function getRouteFractions(locations) {
  if (locations.length < 3) {
    return locations.map((_, index) => (index === locations.length - 1 ? 1 : 0));
  }
  const [start, waypoint, destination] = locations;
  const firstDistance = getAngularDistance(start, waypoint);
  const totalDistance = firstDistance + getAngularDistance(waypoint, destination);
  return [0, totalDistance === 0 ? 0.5 : firstDistance / totalDistance, 1];
}

/** Returns `start`, `waypoint` or `destination`. */
export function getRouteRole(index, locationCount) {
  if (index === locationCount - 1) {
    return 'destination';
  }
  return index === 0 ? 'start' : 'waypoint';
}
