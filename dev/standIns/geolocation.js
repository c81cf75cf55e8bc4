import { findMinBy } from '../../src/domain/collections';

const RESPONSE_DELAY_MS = 400;
const TOWN_RADIUS_DEGREES = 0.2;
const REGION_RADIUS_DEGREES = 1.5;

const TOWNS = [
  { name: 'Munich', latitude: 48.1372, longitude: 11.5756 },
  { name: 'Garmisch-Partenkirchen', latitude: 47.4917, longitude: 11.0955 },
  { name: 'Innsbruck', latitude: 47.2692, longitude: 11.4041 },
  { name: 'Mayrhofen', latitude: 47.1667, longitude: 11.8667 },
  { name: 'Brenner Pass', latitude: 47.0037, longitude: 11.5064 },
  { name: 'Sölden', latitude: 46.9655, longitude: 11.0076 },
  { name: 'Brunico', latitude: 46.7966, longitude: 11.9368 },
  { name: 'Merano', latitude: 46.6713, longitude: 11.1594 },
  { name: 'Bolzano', latitude: 46.4983, longitude: 11.3548 },
  { name: 'Berlin', latitude: 52.52, longitude: 13.405 },
  { name: 'London', latitude: 51.5074, longitude: -0.1278 },
  { name: 'Denver', latitude: 39.7392, longitude: -104.9903 },
  { name: 'São Paulo', latitude: -23.5505, longitude: -46.6333 },
  { name: 'Tokyo', latitude: 35.6762, longitude: 139.6503 },
];

function simulateLatency() {
  return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
}

export const positionProvider = {
  async getCurrentPosition() {
    await simulateLatency();
    const [{ latitude, longitude }] = TOWNS;
    return { status: 'ok', latitude, longitude };
  },
};

export const placeNamer = {
  async getPlaceName({ latitude, longitude }) {
    await simulateLatency();
    const towns = TOWNS.map(town => ({
      name: town.name,
      distance: Math.hypot(town.latitude - latitude, town.longitude - longitude),
    }));
    const { name, distance } = findMinBy(towns, town => town.distance);

    if (distance > REGION_RADIUS_DEGREES) {
      return null;
    }
    return distance > TOWN_RADIUS_DEGREES ? `Near ${name}` : name;
  },
};
