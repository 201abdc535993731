import { Platform } from 'react-native';

/** The system's side: what the app has registered, the job that is `running`, and the tasks that it has finished or `cut` short. */
export const system = { refreshAllowed: true, running: null, finished: [], cut: [] };

export default {
  configure: async (config, onEvent, onTimeout) => {
    // Android schedules the job afresh, which ends the one that is running.
    if (Platform.OS === 'android' && system.running) system.cut.push(system.running);
    Object.assign(system, { config, onEvent, onTimeout });
    if (!system.refreshAllowed) throw new Error('1');
    return 2;
  },
  registerHeadlessTask: (task) => {
    system.headlessTask = task;
  },
  finish: (taskId) => {
    system.running = null;
    system.finished.push(taskId);
  },
};
