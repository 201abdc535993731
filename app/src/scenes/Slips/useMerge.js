import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import { useGo } from '../../state/core/navigation';

/** `{ button, picker }`, which lead to the preview of a merge with the case or contact that is chosen in the `Picker`. */
export const useMerge = (id, Picker) => {
  const go = useGo();
  const [isChoosing, setChoosing] = useState(false);
  const preview = (other) => go.open('Merge', { id, otherId: other.id });
  return {
    button: <Button icon="call-merge" label={t`Merge`} onPress={() => setChoosing(true)} />,
    picker: isChoosing && <Picker title={t`Merge with`} except={[id]} onChoose={preview} onClose={() => setChoosing(false)} />,
  };
};
