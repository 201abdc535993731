// Small, so that the database's worker starts while the rest of the planner loads.
import { isLatestBuild } from '../src/services/platform/updates.web';
import { deviceStore } from '../src/services/store/deviceStore';

isLatestBuild().then((isLatest) => {
  if (!isLatest) return;
  // The planner asks again, and shows a failure.
  deviceStore().catch(() => {});
  import('./planner');
});
