import i18next from 'i18next';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { registerFonts } from './fonts';

export const showApp = (Root: ComponentType): void => {
  registerFonts();
  document.documentElement.lang = i18next.language;
  AppRegistry.registerComponent(name, () => Root);
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  });
};
