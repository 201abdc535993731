/** The system's side: what the app has registered, and the tasks that it has finished. */
export const system = { refreshAllowed: true, finished: [] };

export default {
  configure: async (config, onEvent, onTimeout) => {
    Object.assign(system, { config, onEvent, onTimeout });
    if (!system.refreshAllowed) throw new Error('1');
    return 2;
  },
  registerHeadlessTask: (task) => {
    system.headlessTask = task;
  },
  finish: (taskId) => {
    system.finished.push(taskId);
  },
};
