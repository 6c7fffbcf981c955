export const locator: Geolocation = navigator.geolocation;

/** The browser asks by itself, when the position is first wanted. */
export const mayLocate = async (): Promise<boolean> =>
  'geolocation' in navigator;

export const openLocationSettings = null;
