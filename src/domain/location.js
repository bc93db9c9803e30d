/** @type {(position: {lat?: number, lng?: number}) => string | null} To about a metre; null without coordinates. */
export function formatCoordinates({lat, lng}) {
  return lat === undefined ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
