export { CameraView } from './CameraView/CameraView';
export { VideoPlayer } from './VideoPlayer/VideoPlayer';
export { ImagingHost } from './ImagingHost/ImagingHost';
export { Pager } from './Pager/Pager';
export { WebFrame } from './WebFrame/WebFrame';
