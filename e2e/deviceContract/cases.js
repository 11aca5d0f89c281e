import { fileCases } from './fileCases.js';
import { pictureCases } from './pictureCases.js';

/**
 * What both twins of the device services promise. `run(device, fixturesUrl)`
 * runs inside a twin and returns what it saw as JSON; `check` judges that in
 * Node. The phone's side is app/src/services/device.test.js, the browser's
 * e2e/device.spec.js.
 */
export const cases = [...fileCases, ...pictureCases];
