// Small, so that the database's worker starts, and the catalogue arrives, while the rest of the planner is fetched and compiled.
import { speakLanguage } from '../src/services/platform/language';
import { isLatestBuild } from '../src/services/platform/updates.web';
import { claimForThisTab } from '../src/services/store/connection.web';
import { deviceStore } from '../src/services/store/deviceStore';

// It fails where site data is blocked, which the planner then explains.
isLatestBuild()
  .catch(() => true)
  .then(async (isLatest) => {
    if (!isLatest) return;
    // The planner asks for these again, and shows a failure.
    deviceStore().catch(() => {});
    // The worker is started once this tab has its claim. Running the planner's code any sooner would hold that up.
    await Promise.allSettled([claimForThisTab(), speakLanguage()]);
    (await import('./planner')).showPlanner();
  });
