export {default as DuplicatesScreen} from './DuplicatesScreen';
