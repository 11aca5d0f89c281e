export { CrashGuard } from './CrashGuard/CrashGuard';
export { DialogHost } from './DialogHost/DialogHost';
export { EmptyReview } from './EmptyReview/EmptyReview';
export { LaunchGate } from './LaunchGate/LaunchGate';
export { Page } from './Page/Page';
