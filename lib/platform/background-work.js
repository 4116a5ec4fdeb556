import BackgroundService from 'react-native-background-actions';

/** Keeps the app running behind others. Android shows the words in a notification. */
export const startBackgroundWork = ({title, description}) =>
  // The work runs outside the task, which lasts until it is stopped.
  BackgroundService.start(() => new Promise(() => {}), {
    taskName: 'BackgroundWork',
    taskTitle: title,
    taskDesc: description,
    taskIcon: {name: 'ic_notification', type: 'drawable'},
    foregroundServiceType: ['dataSync'],
  });

export const stopBackgroundWork = () => BackgroundService.stop();
