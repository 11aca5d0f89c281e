export { CameraView } from './CameraView/CameraView';
export { ImagingHost } from './ImagingHost/ImagingHost';
export { Pager } from './Pager/Pager';
export { VideoPlayer } from './VideoPlayer/VideoPlayer';
export { WebFrame } from './WebFrame/WebFrame';
