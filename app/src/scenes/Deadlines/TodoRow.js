import { t } from '@lingui/core/macro';
import Row from '../../components/layout/Row';
import DoneBox from '../../components/records/DoneBox';
import ItemFlags from '../../components/records/ItemFlags';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';

const TodoRow = ({ item, legalCase, inCase }) => {
  const go = useGo();
  const formats = useFormats();
  const canChange = legalCase?.status !== 'archived';
  return (
    <Row
      title={item.description}
      subtitle={!inCase && legalCase?.title}
      detail={item.done ? t`Done` : item.reviewOn && t`Review on ${{ date: formats.date(item.reviewOn) }}`}
      tone={item.done ? 'muted' : undefined}
      trailing={canChange && <DoneBox item={item} />}
      opens={item.id}
      onPress={canChange ? () => go.open('TodoForm', { id: item.id }) : undefined}>
      <ItemFlags item={item} legalCase={inCase ? undefined : legalCase} />
    </Row>
  );
};

export default TodoRow;
