const DEFAULT_ROW = {
  time: '2027-05-01T18:00',
  temperature_2m: 12,
  apparent_temperature: 10,
  precipitation: 0,
  precipitation_probability: 10,
  wind_speed_10m: 10,
  wind_gusts_10m: 25,
};

/** A response body in Open-Meteo's format. Each of `rows` overrides one hourly entry. */
export function buildOpenMeteoResponse({ rows = [{}], current, ...overrides } = {}) {
  const completeRows = rows.map(row => ({ ...DEFAULT_ROW, ...row }));
  const variableNames = Object.keys(completeRows[0]);

  return {
    utc_offset_seconds: 0,
    timezone: 'GMT',
    current: { ...DEFAULT_ROW, interval: 900, ...current },
    hourly: Object.fromEntries(
      variableNames.map(name => [name, completeRows.map(row => row[name])]),
    ),
    ...overrides,
  };
}
