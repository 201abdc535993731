// Small, so that the database's worker starts, and the catalogue arrives, while the rest of the planner loads.
import { speakLanguage } from '../src/services/platform/language';
import { isLatestBuild } from '../src/services/platform/updates.web';
import { deviceStore } from '../src/services/store/deviceStore';

const loading = import('./planner');

// It fails where site data is blocked, which the planner then explains.
isLatestBuild()
  .catch(() => true)
  .then(async (isLatest) => {
    if (!isLatest) return;
    // The planner asks for both again, and shows a failure.
    Promise.allSettled([deviceStore(), speakLanguage()]);
    (await loading).showPlanner();
  });
