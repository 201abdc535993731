import { t } from '@lingui/core/macro';
import Toggle from '../../components/controls/Toggle';
import { isAdvanceDone } from '../../rules/deadlines/ticklers';
import { useTickAdvance } from '../../state/ticklers';

const AdvanceBox = ({ deadline }) => {
  const tick = useTickAdvance();
  const done = isAdvanceDone(deadline);
  return <Toggle role="checkbox" name={t`Advance date: ${{ title: deadline.description }}`} value={done} onChange={() => tick(deadline, !done)} />;
};

export default AdvanceBox;
