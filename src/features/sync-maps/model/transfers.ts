// The part of the engine that loads with the first session.
export { startDownload } from './download/startDownload';
export { startImageTransfers } from './images/startImageTransfers';
export { startUpload } from './upload/startUpload';
