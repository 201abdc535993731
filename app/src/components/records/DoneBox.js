import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useTick } from '../../state/deadlines';
import Toggle from '../controls/Toggle';

/** Shows its new state from the tap until the saved deadline has been read back. */
const DoneBox = ({ item: deadline }) => {
  const tick = useTick();
  const [tapped, setTapped] = useState();
  const change = async () => {
    setTapped(deadline);
    try {
      await tick(deadline, !deadline.done);
    } catch (error) {
      setTapped(undefined);
      throw error;
    }
  };
  return (
    <Toggle
      role="checkbox"
      name={t`Done: ${{ description: deadline.description }}`}
      value={tapped === deadline ? !deadline.done : deadline.done}
      onChange={change}
    />
  );
};

export default DoneBox;
