import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import { KINDS } from '../../components/records/kinds';
import { useSettle } from '../../state/attention';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useCover } from '../../state/cover';
import { useChooseCover } from '../Cover/useChooseCover';
import { wordsOfRow } from './lists';

const MOVED_IN = { hearing: 'PostponeHearing', meeting: 'MoveMeeting', deadline: 'DeadlineForm' };

/** What falls in an absence, to be moved, covered or accepted. */
const AwayRow = ({ row }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const settle = useSettle();
  const cover = useCover();
  const { id, entity, date } = row.record;
  const { choose, picker } = useChooseCover((contact) => cover([row.record], contact));
  return (
    <Row
      {...wordsOfRow(row, formats)}
      lead={<DateBlock date={date} />}
      ink={entity}
      onPress={() => go.open(KINDS[entity].screen, { id })}
      footer={
        <>
          {entity === 'hearing' && (
            <Button compact label={t({ message: 'Cover', comment: 'Have a colleague appear at a hearing' })} onPress={choose} />
          )}
          <Button compact label={entity === 'hearing' ? t`Postpone` : t`Move`} onPress={() => go.open(MOVED_IN[entity], { id })} />
          <Button compact kind="plain" label={t`Accept`} onPress={() => settle({ list: 'away', today, ids: [id], as: 'accepted' })} />
          {picker}
        </>
      }
    />
  );
};

export default AwayRow;
