import { account } from './account';
import { detail } from './detail';
import { gear } from './gear';
import { map } from './map';
import { radar } from './radar';
import { replay } from './replay';
import { startWith } from './startWith';
import { watch } from './watch';
import { wind } from './wind';

export const TEXTS = { wind, map, detail, replay, radar, account, gear, watch };

export const startTranslations = (): void => startWith(TEXTS);
