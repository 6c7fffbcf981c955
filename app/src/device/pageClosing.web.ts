import type { Stop } from './foreground';

/** Has the browser ask before it reloads or leaves the page. */
export const askBeforeClosing = (): Stop => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
