import { trendOf } from '@livewind/core';
import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { CartesianChart } from 'victory-native';

import { TwoHourChart } from '@components/chart/TwoHourChart';
import { startTranslations } from '@i18n/index';

import { measured, NOW } from './plotted';

const READINGS = [measured(20, 0), measured(10, 12), measured(0, 17.6, 24)];

const step = (actionName: 'increment' | 'decrement') =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

beforeAll(() => {
  jest.useFakeTimers();
  startTranslations();
  moment.tz.setDefault('Europe/Paris');
});

const showChart = () => {
  const state = {
    preferences: { unit: 'kt' },
    connection: { deviceTime: NOW, clockOffset: 0 },
  };
  render(
    <GestureHandlerRootView>
      <Provider store={configureStore({ reducer: () => state })}>
        <TwoHourChart
          live
          readings={READINGS}
          trend={trendOf(READINGS, NOW)}
          empty={{ kind: 'noReadings' }}
        />
      </Provider>
    </GestureHandlerRootView>
  );
  fireEvent(screen.getByTestId('chart-live'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 280 } },
  });
};

it('steps from the newest reading through each one, and stops at both ends', () => {
  showChart();
  expect(screen.queryByTestId('readout')).toBeNull();
  const newest = '12:40 · 18 kt · gusts 24 · from NW 315°';
  const middle = '12:30 · 12 kt · from NW 315°';
  const oldest = '12:20 · 0 kt · calm';
  for (const [action, readout] of [
    ['decrement', newest],
    ['increment', newest],
    ['decrement', middle],
    ['decrement', oldest],
    ['decrement', oldest],
    ['increment', middle],
  ] as const) {
    step(action);
    expect(screen.getByTestId('readout')).toHaveTextContent(readout);
  }
});

it('speaks the chosen reading', () => {
  showChart();
  step('decrement');
  step('decrement');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '12:30, 12 knots, from the north-west',
  });
});

it('moves without rendering the series again', () => {
  showChart();
  // Each render of the series hands its chart a new props object.
  const drawn = screen.UNSAFE_getByType(CartesianChart).props;
  step('decrement');
  expect(screen.getByTestId('crosshair')).toHaveStyle({ left: 350 });
  step('decrement');
  expect(screen.getByTestId('crosshair')).not.toHaveStyle({ left: 350 });
  expect(screen.UNSAFE_getByType(CartesianChart).props === drawn).toBe(true);
});
