import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { launch } from './src/launch';

const Root = launch();
AppRegistry.registerComponent(name, () => Root);
