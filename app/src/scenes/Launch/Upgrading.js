import Screen from '../../components/layout/Screen';
import Progress from '../../components/Progress';

/** While the store is made ready for a new version of the app. */
const Upgrading = ({ done, total }) => (
  <Screen title="Legal Case Planner">
    <Progress
      icon="update"
      doing="Updating your planner"
      share={done / total}
      message="This happens once. If it is interrupted, it goes on from there."
    />
  </Screen>
);

export default Upgrading;
