export { v4 as newRandomId } from 'uuid';
