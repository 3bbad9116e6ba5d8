export { document } from './document';
export { terms } from './terms';
export { transfer } from './transfer';
