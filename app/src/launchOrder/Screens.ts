// A phone's bundle is bytecode, and holds every screen from the start.
export { WindStack as Screens } from '@navigators/WindStack';
