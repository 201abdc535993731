// Small, so that the database's worker starts, and the catalogue arrives, while the rest of the planner is fetched and compiled.
import { speakLanguage } from '../src/services/platform/language';
import { isLatestBuild } from '../src/services/platform/updates.web';
import { deviceStore } from '../src/services/store/deviceStore';

// It fails where site data is blocked, which the planner then explains.
isLatestBuild()
  .catch(() => true)
  .then(async (isLatest) => {
    if (!isLatest) return;
    // The planner asks for both again, and shows a failure.
    deviceStore().catch(() => {});
    // Running the planner's code any sooner would hold the page before it has started the worker.
    await speakLanguage().catch(() => {});
    (await import('./planner')).showPlanner();
  });
