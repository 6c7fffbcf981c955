import { detail } from './detail';
import { map } from './map';
import { startWith } from './startWith';
import { wind } from './wind';

export const TEXTS = { wind, map, detail };

export const startTranslations = (): void => startWith(TEXTS);
