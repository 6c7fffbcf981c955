import { launch } from '../src/launch';
import { showApp } from './showApp';

showApp(launch());
