export { action, faults, invalid, state } from './common';
export { document } from './document';
export { backup, help, patterns, period, report, restore, share } from './filing';
export { details, event, record, sheet, steps, timeline } from './logging';
export { calibration, dispute, notice, settings, wipe } from './setup';
export { terms } from './terms';
export { transfer } from './transfer';
