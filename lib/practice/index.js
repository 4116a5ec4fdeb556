export {default as ProgressScreen} from './progress/ProgressScreen';
export {default as ReminderHost} from './progress/ReminderHost';
export {default as SessionScreen} from './session/SessionScreen';
export {changeSetup, practiceSlice} from './setup/last-setup';
export {default as PracticeScreen} from './setup/PracticeScreen';
