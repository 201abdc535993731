import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Empty from '../../components/Empty';
import CaseTitle from '../../components/form/CaseTitle';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ItemFlags from '../../components/records/ItemFlags';
import { setsOf } from '../../rules/deadlines/namedPeriods';
import { nameOfMethod } from '../../rules/deadlines/words/methods';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useCourt } from '../../state/closedDays';
import { useGo } from '../../state/core/navigation';
import { useChildren } from '../../state/core/records';
import { useSets } from '../../state/deadlineSets';

const FromCase = ({ caseId }) => {
  const go = useGo();
  const { count } = useChildren({ parentId: caseId, entity: 'deadline', limit: 0 }) ?? {};
  return (
    <>
      <CaseTitle caseId={caseId} />
      {count > 0 && (
        <Button compact icon="content-copy" label={t`Make a set from this case`} onPress={() => go.open('DeadlineSetForm', { caseId })} />
      )}
    </>
  );
};

/** The user's sets. Opened with `{ caseId, hearingId? }`, those of the case's rules follow, and a tap applies one; otherwise it edits it. */
const DeadlineSets = ({ route }) => {
  const go = useGo();
  const { caseId, hearingId } = route.params ?? {};
  const [own, court] = [useSets(), useCourt(caseId)];
  const renderRow = (set) => {
    const edit = () => go.open('DeadlineSetForm', { id: set.id });
    return (
      <Row
        icon="format-list-checks"
        title={set.name}
        subtitle={joinParts(describeEntity('deadline').counted(set.lines.length), set.isOfRules && nameOfMethod(court.method.id))}
        detail={set.lines.map(({ description }) => description).join(', ')}
        trailing={caseId && !set.isOfRules && <IconButton icon="pencil-outline" name={t`Edit ${{ name: set.name }}`} onPress={edit} />}
        onPress={caseId ? () => go.replace('ApplySet', { id: set.id, caseId, hearingId }) : edit}>
        {!set.isOfRules && <ItemFlags item={set} />}
      </Row>
    );
  };
  const message = t`A set is a list that you use again, such as all that falls due before a trial. Add one, then apply it to a hearing or a date.`;
  return (
    <Screen
      title={t`Deadline sets`}
      scroll={false}
      footer={
        <Button kind={caseId ? undefined : 'primary'} icon="plus" label={t`Add deadline set`} onPress={() => go.open('DeadlineSetForm', {})} />
      }>
      <List
        data={own && court && [...own, ...(caseId ? setsOf(court.method) : [])]}
        header={caseId && <FromCase caseId={caseId} />}
        renderRow={renderRow}
        empty={<Empty icon="format-list-checks" title={t`No sets yet`} message={message} />}
      />
    </Screen>
  );
};

export default DeadlineSets;
