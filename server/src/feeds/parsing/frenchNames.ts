import { tidyName } from './names';

/** They name the network or the kind of instrument, not the place. */
const NETWORK_SUFFIXES =
  /([ _-]+(SAPC|SA|S A|RAD|RADOME|RA|RCE|SYN|STNA|OARA|CLIM|OBS|DFCI|CG\d+))+$/;
const TRAILING_ARTICLE = /^(.+?) ?\((LE|LA|LES)\)$/;
const ELISION_WITHOUT_APOSTROPHE = /\b([DL])[ _-](?=[AEIOUYH])/g;
const SMALL_WORDS = new Set(
  'au aux d de des du en et l la le les sous sur'.split(' ')
);

/** Abbreviations, and the accents of common words and of places on the water: the list has none. */
const SPELLINGS = new Map(
  Object.entries({
    aero: 'Aérodrome',
    aerodrome: 'Aérodrome',
    aeroport: 'Aéroport',
    chateau: 'Château',
    beziers: 'Béziers',
    brehat: 'Bréhat',
    cepet: 'Cépet',
    chambery: 'Chambéry',
    crete: 'Crête',
    etang: 'Étang',
    evian: 'Évian',
    fecamp: 'Fécamp',
    frejus: 'Fréjus',
    heve: 'Hève',
    hyeres: 'Hyères',
    ile: 'Île',
    mt: 'Mont',
    pte: 'Pointe',
    sete: 'Sète',
    ss: 'sous',
    st: 'Saint',
    ste: 'Sainte',
  })
);

/** Names on the coast that the list cuts off or that no rule can mend. */
const MENDED_NAMES = new Map(
  Object.entries({
    'BARNEVILLE CART': 'Barneville-Carteret',
    'BELLE ILE-LE TALUT': 'Belle-Île, Le Talut',
    'BOULOGNE-SEM': 'Boulogne Sémaphore',
    'GATTEVILLE LE P': 'Gatteville-le-Phare',
    'LA ROCHELLE-ILE DE RE': 'La Rochelle-Île de Ré',
    'LE-TOUQUET': 'Le Touquet',
    'NOIRMOUTIER EN': "Noirmoutier-en-l'Île",
    'SAINT-CAST-LE-G': 'Saint-Cast-le-Guildo',
    'ST GATIEN DES B': 'Saint-Gatien-des-Bois',
    'STE MARIE DU MO': 'Sainte-Marie-du-Mont',
    'VENDAYS-MONTALIVE': 'Vendays-Montalivet',
  })
);

const spell = (word: string, offset: number, name: string): string => {
  const startsAPart = offset === 0 || name.endsWith(' - ', offset);
  if (SMALL_WORDS.has(word) && !startsAPart) return word;
  return SPELLINGS.get(word) ?? word[0].toUpperCase() + word.slice(1);
};

/** Turns a name of Météo-France's list into one that a rider would write: `PTE DU RAZ_SAPC` is "Pointe du Raz". */
export const tidyFrenchName = (listed: string): string => {
  const place = tidyName(listed).toUpperCase().replace(NETWORK_SUFFIXES, '');
  return (
    MENDED_NAMES.get(place) ??
    tidyName(
      place
        .replace(TRAILING_ARTICLE, '$2 $1')
        .replace(ELISION_WITHOUT_APOSTROPHE, "$1'")
        .replaceAll('_', ' ')
        .replaceAll('/', '-SUR-')
        .replace(/(?<=\S)- /g, '-')
        .replace(/\b(STE?|SAINTE?) /g, '$1-')
        .toLowerCase()
        // The h of a Breton c'h stays small.
        .replace(/\p{L}+('h\b)?/gu, (word, _h, offset, name) =>
          spell(word, offset, name)
        )
    )
  );
};
