import { SECOND } from '@livewind/core';
import { render, screen, within } from '@testing-library/react-native';

import { launch } from '../../src/launch';
import { pass } from './phone';

/** Starts the whole app, and waits for the saved state, the first answer and the markers' first drawing. */
export const openApp = async () => {
  const Root = launch();
  render(<Root />);
  for (const step of [0, 0, SECOND]) await pass(step);
};

export const markerOf = ({ id }: { id: string }) =>
  within(screen.getByTestId(`marker-${id}`));

export const mountedStationIds = () =>
  screen
    .queryAllByTestId(/^marker-/)
    .map(({ props }) => props.testID.replace('marker-', ''));

/** The native marker, whose label starts with its station's name. */
export const pinOf = ({ name }: { name: string }) => {
  const pin = screen
    .getAllByTestId('map-pin')
    .find(({ props }) => props.accessibilityLabel.startsWith(name));
  if (!pin) throw new Error(`${name} has no marker.`);
  return pin;
};
