import { type ReactElement, useEffect, useState } from 'react';

import { OpeningScreen } from './OpeningScreen.web';

type Stack = typeof import('@navigators/WindStack');

const loadAfterPaint = (): Promise<Stack | 'failed'> =>
  new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)))
    .then(() => import('@navigators/WindStack'))
    .catch(() => 'failed' as const);

/** The navigator, the map and the screens are most of the script, so they load once the pill is painted. */
export const Screens = (): ReactElement => {
  const [stack, setStack] = useState<Stack | 'failed'>();
  const [tappedId, setTappedId] = useState<string>();
  useEffect(() => void loadAfterPaint().then(setStack), []);
  return typeof stack === 'object' ? (
    <stack.WindStack firstStationId={tappedId} />
  ) : (
    <OpeningScreen failed={stack === 'failed'} onOpen={setTappedId} />
  );
};
