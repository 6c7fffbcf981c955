import i18next from 'i18next';
import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { launch } from '../src/launch';
import { registerFonts } from './fonts';

registerFonts();
const Root = launch();
document.documentElement.lang = i18next.language;
AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
