/** Calls back when another tab has saved something under one of these names. */
export const watchOtherTabs = (names: string[], onSaved: () => void): void => {
  window.addEventListener('storage', ({ key }) => {
    if (names.some((name) => key?.endsWith(`:${name}`))) onSaved();
  });
  // A page that the back button brings out of the browser's memory has heard nothing meanwhile.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) onSaved();
  });
};
