import { COORDINATE_LIMITS } from './location';
import { normalizeNumberText, parseDecimal } from './numberInput';
import { roundTo } from './numbers';

// O is east in German (Ost) but west in French, Italian, Portuguese and Spanish: it has no sign.
const HEMISPHERES = {
  N: { axis: 'latitude', sign: 1 },
  S: { axis: 'latitude', sign: -1 },
  E: { axis: 'longitude', sign: 1 },
  W: { axis: 'longitude', sign: -1 },
  O: { axis: 'longitude', sign: null },
};

const HEMISPHERE_PATTERN = /^[NSEWO]|[NSEWO]$/;
const SEXAGESIMAL_PATTERN =
  /^([+-]?)(\d+) ?° ?([\d.,]+) ?['′’](?: ?([\d.,]+) ?(?:["”]|['′’]{2}))?$/;
const PAIR_SEPARATOR_PATTERN = / ?[,;/] ?| /g;
const INCOMPLETE_ENDING_PATTERN = /[ ,;/+.-]+$/;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;
const SEXAGESIMAL_DECIMAL_COUNT = 6;

function normalizeCoordinateText(text) {
  // Many keyboards offer º in place of °, and NFKC would turn it into the letter o.
  return normalizeNumberText(text.replace(/º/g, '°')).replace(/\s+/g, ' ').toUpperCase();
}

/** Parses degrees with minutes and optional seconds, such as `47°00'13.3"`, or returns null. */
function parseSexagesimal(text) {
  const match = SEXAGESIMAL_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign, ...numberTexts] = match;
  const [degrees, minutes, seconds] = numberTexts.map(number => parseDecimal(number ?? '0'));
  const hasValidMinutes = minutes !== null && minutes < MINUTES_PER_DEGREE;
  const hasValidSeconds = seconds !== null && seconds < SECONDS_PER_MINUTE;
  if (!hasValidMinutes || !hasValidSeconds) {
    return null;
  }
  const magnitude = degrees + (minutes + seconds / SECONDS_PER_MINUTE) / MINUTES_PER_DEGREE;
  return roundTo(sign === '-' ? -magnitude : magnitude, SEXAGESIMAL_DECIMAL_COUNT);
}

/** Parses normalized `text` as one angle of either axis, or returns null. */
function parseAngle(text) {
  const numberText = text.replace(HEMISPHERE_PATTERN, '').trim();
  const degrees = parseDecimal(numberText.replace(/°$/, '')) ?? parseSexagesimal(numberText);
  if (degrees === null) {
    return null;
  }
  const hemisphere = HEMISPHERES[HEMISPHERE_PATTERN.exec(text)?.[0]];
  return { text, degrees, hemisphere, hasSign: /^[+-]/.test(numberText) };
}

/** Returns every way to read normalized `text` as two angles, each `{ angles, separator }`. */
function findPairReadings(text) {
  const pairText = text.replace(/^\( ?(.*?) ?\)$/, '$1');
  return [...pairText.matchAll(PAIR_SEPARATOR_PATTERN)]
    .map(({ 0: separator, index }) => ({
      separator,
      angles: [pairText.slice(0, index), pairText.slice(index + separator.length)].map(parseAngle),
    }))
    .filter(({ angles }) => !angles.includes(null));
}

/** `47 30` and `N 47 30.5` may be degrees and minutes of one angle. */
function resemblesDegreesAndMinutes({ separator, angles: [first, second] }) {
  return separator === ' ' && /^\D*\d+°?$/.test(first.text) && /^\d/.test(second.text);
}

/**
 * Splits text such as `47.0037, 11.5064` into the texts `{ latitude, longitude }`. Latitude is
 * first unless hemisphere letters say otherwise. Returns null unless there is exactly one reading;
 * `47,11` is one number with a decimal comma.
 */
export function splitCoordinatePair(text) {
  const normalizedText = normalizeCoordinateText(text);
  const readings = parseAngle(normalizedText) ? [] : findPairReadings(normalizedText);
  if (readings.length !== 1 || resemblesDegreesAndMinutes(readings[0])) {
    return null;
  }
  const [first, second] = readings[0].angles;
  const isReversed =
    first.hemisphere?.axis === 'longitude' && second.hemisphere?.axis === 'latitude';
  return isReversed
    ? { latitude: second.text, longitude: first.text }
    : { latitude: first.text, longitude: second.text };
}

function getSyntaxErrorCode(text) {
  if (text === '') {
    return 'required';
  }
  const completeText = text.replace(INCOMPLETE_ENDING_PATTERN, '');
  if (completeText === '' || parseAngle(completeText)) {
    return 'incomplete';
  }
  return findPairReadings(text).length > 0 ? 'ambiguousNumbers' : 'notANumber';
}

function getHemisphereErrorCode({ hemisphere, hasSign }, axis) {
  if (hemisphere.axis !== axis) {
    return 'wrongHemisphere';
  }
  if (hemisphere.sign === null) {
    return 'ambiguousHemisphere';
  }
  return hasSign ? 'signWithHemisphere' : null;
}

/** Parses `text` as a value of `axis`. Returns `{ degrees }` or `{ errorCode }`. */
export function parseCoordinate(text, axis) {
  const normalizedText = normalizeCoordinateText(text);
  const angle = parseAngle(normalizedText);
  if (angle === null) {
    return { errorCode: getSyntaxErrorCode(normalizedText) };
  }
  const errorCode = angle.hemisphere ? getHemisphereErrorCode(angle, axis) : null;
  if (errorCode !== null) {
    return { errorCode };
  }
  if (Math.abs(angle.degrees) > COORDINATE_LIMITS[axis]) {
    return { errorCode: 'outOfRange' };
  }
  // `-0` and `0 S` would otherwise give negative zero.
  return { degrees: angle.degrees === 0 ? 0 : angle.degrees * (angle.hemisphere?.sign ?? 1) };
}
