const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CURRENT_INTERVAL_SECONDS = 900;

// Each entry is the minimum wetness and the WMO codes above and below freezing.
const WEATHER_CODES = [
  [0.95, 95, 75],
  [0.8, 63, 73],
  [0.5, 61, 71],
  [0.3, 3, 3],
  [0.1, 2, 2],
  [0, 0, 0],
];

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** `localMs` is the location's wall-clock time, expressed as a UTC instant. */
function simulateRow({ latitude, longitude, model }, localMs) {
  const localHour = (localMs % DAY_MS) / HOUR_MS;
  const epochDay = localMs / DAY_MS;
  const { meanTempC, wetness, windKmh } = model({ latitude, longitude, localHour, epochDay });
  const tempC = meanTempC + 4 * Math.cos((2 * Math.PI * (localHour - 15)) / 24) - 4 * wetness;
  const [, rainCode, snowCode] = WEATHER_CODES.find(([minWetness]) => wetness >= minWetness);
  return {
    time: new Date(localMs).toISOString().slice(0, 16),
    temperature_2m: roundToTenth(tempC),
    apparent_temperature: roundToTenth(tempC - windKmh / 6 + Math.max(0, tempC - 24) / 3),
    precipitation: roundToTenth(Math.max(0, wetness - 0.45) * 5),
    precipitation_probability: Math.round(wetness * 20) * 5,
    wind_speed_10m: roundToTenth(windKmh),
    wind_gusts_10m: roundToTenth(windKmh * 2.1),
    weather_code: tempC > 0 ? rainCode : snowCode,
    is_day: Number(localHour >= 6 && localHour < 20),
    visibility: Math.round(24_000 * (1 - wetness) ** 2 + 400),
  };
}

export function simulateResponse({ dayCount, ...location }) {
  const offsetHours = Math.round(location.longitude / 15);
  const localNowMs = Date.now() + offsetHours * HOUR_MS;
  const localMidnightMs = localNowMs - (localNowMs % DAY_MS);
  const rows = Array.from({ length: dayCount * 24 }, (_, index) =>
    simulateRow(location, localMidnightMs + index * HOUR_MS),
  );
  const currentRow = simulateRow(location, localNowMs);

  return {
    latitude: location.latitude,
    longitude: location.longitude,
    utc_offset_seconds: offsetHours * 3600,
    // The sign of an Etc zone is the opposite of its offset.
    timezone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
    current: {
      ...currentRow,
      interval: CURRENT_INTERVAL_SECONDS,
      precipitation: roundToTenth((currentRow.precipitation * CURRENT_INTERVAL_SECONDS) / 3600),
    },
    hourly: Object.fromEntries(
      Object.keys(currentRow).map(name => [name, rows.map(row => row[name])]),
    ),
  };
}
