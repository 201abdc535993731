import { t } from '@lingui/core/macro';
import ChildSection from '../../components/records/ChildSection';
import { useGo } from '../../state/core/navigation';
import { useCaseTodos } from '../../state/todos';
import TodoRow from './TodoRow';

const TodosSection = ({ legalCase }) => {
  const go = useGo();
  return (
    <ChildSection
      label={t`To-dos`}
      parentId={legalCase.id}
      entity="todo"
      usePage={useCaseTodos}
      add={legalCase.status === 'active' && { name: t`Add to-do`, onPress: () => go.open('TodoForm', { caseId: legalCase.id }) }}
      renderRow={(item) => <TodoRow item={item} legalCase={legalCase} inCase />}
    />
  );
};

export default TodosSection;
