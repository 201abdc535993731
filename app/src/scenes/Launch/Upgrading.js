import { t } from '@lingui/core/macro';
import Screen from '../../components/layout/Screen';
import Progress from '../../components/Progress';

/** While the store is made ready for a new version of the app. */
const Upgrading = ({ done, total }) => (
  <Screen title={t`Legal Case Planner`}>
    <Progress
      icon="update"
      doing={t`Updating your planner`}
      share={done / total}
      message={t`This happens once. If it is interrupted, it goes on from there.`}
    />
  </Screen>
);

export default Upgrading;
