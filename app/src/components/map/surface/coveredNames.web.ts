import type { Map as LibreMap } from 'maplibre-gl';

export const PIN_CLASS = 'map-pin';
const REARRANGED = 'rearranged';

const overlap = (a: DOMRect, b: DOMRect): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** To be called when a pin or a name has come, gone, moved or changed size. */
export const noteRearranged = (map: LibreMap): void =>
  void map.getContainer().dispatchEvent(new Event(REARRANGED));

/** A name that sticks out from under a pin reads as the station's own. Gives back the way to stop. */
export const hideCoveredNames = (
  map: LibreMap,
  currentNames: () => HTMLElement[]
): (() => void) => {
  const container = map.getContainer();
  const hide = (): void => {
    const pins = [...container.getElementsByClassName(PIN_CLASS)].map((pin) =>
      pin.getBoundingClientRect()
    );
    // Every place is read before any style is set, so that the page is laid out once.
    const places = currentNames().map(
      (name) => [name, name.getBoundingClientRect()] as const
    );
    for (const [name, place] of places) {
      const covered = pins.some((pin) => overlap(pin, place));
      name.style.visibility = covered ? 'hidden' : 'visible';
    }
  };
  let frame = 0;
  const hideAtNextFrame = (): void => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(hide);
  };
  container.addEventListener(REARRANGED, hideAtNextFrame);
  return () => {
    container.removeEventListener(REARRANGED, hideAtNextFrame);
    cancelAnimationFrame(frame);
  };
};
