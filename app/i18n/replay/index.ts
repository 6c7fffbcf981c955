import da from './da.json';
import en from './en.json';
import fr from './fr.json';
import hr from './hr.json';
import sl from './sl.json';

export const replay = { en, fr, hr, sl, da };
