import ToggleField from '../../components/form/ToggleField';
import { plural } from '../../rules/words/text';
import { useFollowers } from '../../state/series';

/** In the form of an item that has later ones in its series. */
const FollowingField = ({ item }) => {
  const followers = useFollowers(item).filter(({ state }) => state === 'scheduled');
  if (!followers.length) return null;
  const apart = followers.filter(({ movedAlone }) => movedAlone).length;
  const kept = apart ? ` The ${apart === 1 ? 'one' : apart} that you moved alone will not move.` : '';
  return <ToggleField name="following" label="Change those that follow too" hint={`${plural(followers.length, 'later date')}.${kept}`} />;
};

export default FollowingField;
