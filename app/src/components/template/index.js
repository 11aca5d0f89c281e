export { DialogHost } from './DialogHost/DialogHost';
export { LaunchGate } from './LaunchGate/LaunchGate';
export { Page } from './Page/Page';
