import { launchWatch } from '../src/watch/launchWatch';
import { showApp } from './showApp';

if (new URLSearchParams(location.search).has('square'))
  document.getElementById('root')?.classList.add('square');
showApp(launchWatch());
