import { t } from '@lingui/core/macro';
import { useUpdate } from '../state/ui/useUpdate';
import Strip from './layout/Strip';

const UpdateOffer = () => {
  const { update, putOff } = useUpdate();
  return (
    update && (
      <Strip message={t`A new version is ready. What you have typed is kept.`} offers={[{ label: t`Update`, onPress: update }]} onDismiss={putOff} />
    )
  );
};

export default UpdateOffer;
