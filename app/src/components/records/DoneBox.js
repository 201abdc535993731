import { useState } from 'react';
import Toggle from '../controls/Toggle';
import { useTick } from '../../state/deadlines';

/** Shows its new state from the tap until the saved deadline has been read back. */
const DoneBox = ({ deadline }) => {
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
    <Toggle role="checkbox" name={`Done: ${deadline.description}`} value={tapped === deadline ? !deadline.done : deadline.done} onChange={change} />
  );
};

export default DoneBox;
