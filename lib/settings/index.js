export {default as SettingsScreen} from './SettingsScreen';
export {default as RestoreButton} from './backup/RestoreButton';
