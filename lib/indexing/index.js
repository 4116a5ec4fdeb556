export {default as IndexHost} from './IndexHost';
