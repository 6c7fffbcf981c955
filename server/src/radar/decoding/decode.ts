import type { RadarPicture } from '../picture';
import { readArsoPng } from './arsoPng';
import { readOdim } from './odim';
import { pictureOf } from './placedGrid';
import type { RadarFile } from './radarFile';

export const decode = async (file: RadarFile): Promise<RadarPicture> =>
  pictureOf(
    await (file.format === 'odim' ? readOdim(file) : readArsoPng(file))
  );
