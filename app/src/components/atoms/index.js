export { CameraView } from './CameraView/CameraView';
export { VideoPlayer } from './VideoPlayer/VideoPlayer';
