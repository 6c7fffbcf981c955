import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { launchWatch } from '../src/watch/launchWatch';

const Root = launchWatch();
AppRegistry.registerComponent(name, () => Root);
