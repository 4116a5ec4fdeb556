export {default as ImportHost} from './ImportHost';
export {default as ImportMenu} from './ImportMenu';
