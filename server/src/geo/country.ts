import { COUNTRIES, type Country, type Position } from '@livewind/core';
import { iso1A2Code } from '@rapideditor/country-coder';

/**
 * The covered country that a position lies in, its coastal waters included.
 * Overseas France, Greenland and the Faroes are territories of their own.
 */
export const countryAt = ({ lat, lon }: Position): Country | null => {
  const code = iso1A2Code([lon, lat], { level: 'territory' });
  // FX is France in Europe.
  const country = code === 'FX' ? 'FR' : code;
  return COUNTRIES.find((covered) => covered === country) ?? null;
};
