// Hermes has no random source of its own.
import 'react-native-get-random-values';

export { v4 as newRandomId } from 'uuid';
