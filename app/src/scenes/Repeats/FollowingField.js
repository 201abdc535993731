import { plural, t } from '@lingui/core/macro';
import ToggleField from '../../components/form/ToggleField';
import { useFollowers } from '../../state/series';

/** In the form of an item that has later ones in its series. */
const FollowingField = ({ item }) => {
  const followers = useFollowers(item).filter(({ state }) => state === 'scheduled');
  if (!followers.length) return null;
  const apart = followers.filter(({ movedAlone }) => movedAlone).length;
  const count = followers.length;
  const later = plural(count, { one: '# later date.', other: '# later dates.' });
  const kept = plural(apart, { one: 'The one that you moved alone will not move.', other: 'The # that you moved alone will not move.' });
  return <ToggleField name="following" label={t`Change those that follow too`} hint={apart ? `${later} ${kept}` : later} />;
};

export default FollowingField;
