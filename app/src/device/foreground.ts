import { AppState, type AppStateStatus } from 'react-native';

export type Stop = () => void;

/** Runs `start` whenever the app comes to the front, and its result when the app leaves. */
export const whileInForeground = (start: () => Stop): Stop => {
  let stop: Stop | null = null;
  // iOS is "inactive" under a permission dialog, with the app still in view.
  const follow = (state: AppStateStatus): void => {
    if (state !== 'background') {
      stop ??= start();
      return;
    }
    stop?.();
    stop = null;
  };
  const subscription = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    subscription.remove();
    follow('background');
  };
};
