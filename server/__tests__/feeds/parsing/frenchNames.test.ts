import { expect, it } from 'vitest';

import { tidyFrenchName } from '../../../src/feeds/parsing/frenchNames';

it.each([
  ['CAP BEAR_SAPC', 'Cap Bear'],
  ['FEINS  SA', 'Feins'],
  ['ORVAL RAD', 'Orval'],
  ['ST JULIEN - SA', 'Saint-Julien'],
  ['SIBIRIL S A', 'Sibiril'],
  ['CHOMERAC SA_RCE', 'Chomerac'],
  ['PTE DU RAZ', 'Pointe du Raz'],
  ['L ILE D YEU', "L'Île d'Yeu"],
  ["PLOUMANAC'H", "Ploumanac'h"],
  ["ALPE-D'HUEZ", "Alpe-d'Huez"],
  ['LANNION_AERO', 'Lannion Aérodrome'],
  ['BEG_MEIL', 'Beg Meil'],
  ['HOUCHES (LES)', 'Les Houches'],
  ['CHATILLON/SEINE', 'Chatillon-sur-Seine'],
  ['GATTEVILLE LE P', 'Gatteville-le-Phare'],
  ['SEWEN - LE LAC', 'Sewen - Le Lac'],
  ['', ''],
])('writes %s as %s', (listed, name) => {
  expect(tidyFrenchName(listed)).toBe(name);
});
