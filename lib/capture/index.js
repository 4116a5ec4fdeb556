export {default as CaptureScreen} from './CaptureScreen';
