import ChoiceField from '../../components/form/ChoiceField';
import More from '../../components/form/More';
import RecordForm from '../../components/form/RecordForm';
import RelatedCases from '../../components/form/RelatedCases';
import TextField from '../../components/form/TextField';
import { describeEntity } from '../../rules/entities';
import { LIMITS, text } from '../../rules/entities/fields';
import { saveCase } from '../../state/cases';
import { useGo } from '../../state/core/navigation';
import { watchingTies } from '../../state/ties';
import CourtRuleFields from '../Counting/CourtRuleFields';
import ClientContactField from '../Papers/ClientContactField';

const schema = describeEntity('case').schema.extend({ note: text(LIMITS.note) });

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

const SIDES = ['Claimant', 'Defendant', 'Plaintiff', 'Respondent', 'Applicant', 'Petitioner', 'Appellant', 'Prosecution', 'Third party'];
const STAGES = ['Pleadings', 'Discovery', 'Trial', 'Appeal', 'Pre-action', 'Evidence', 'Arguments', 'Judgment', 'Enforcement'];

/** `{ id }` edits a case. A new one then opens its detail, or the screen `next` ({ name, params }) with its `caseId`. */
const CaseForm = ({ route }) => {
  const { id, next, title } = route.params ?? {};
  const go = useGo();

  const save = async (values, shown) => ({
    ...(await watchingTies(() => saveCase(shown, values))),
    toArchive: values.status === 'archived' && shown?.status !== 'archived',
  });

  const leave = ({ result: caseId, areMore, toArchive }) => {
    if (toArchive) go.replace('ArchiveCase', { caseId });
    else if (areMore) go.replace('TiedDeadlines', {});
    else if (id) go.back();
    else if (next) go.replace(next.name, { ...next.params, caseId });
    else go.replace('CaseDetail', { id: caseId });
  };

  return (
    <RecordForm
      entity="case"
      id={id}
      schema={schema}
      initial={{ title, status: 'active' }}
      onSave={save}
      onSaved={leave}
      leadsOn={({ toArchive, areMore }) => toArchive || areMore}>
      <TextField name="title" label="Title" hint="The only field that is required." autoCapitalize="words" />
      <TextField name="number" label="Case number" autoCapitalize="characters" autoCorrect={false} />
      <RelatedCases id={id} field="number" />
      <TextField name="court" label="Court" autoCapitalize="words" suggest />
      <TextField name="judge" label="Judge" autoCapitalize="words" suggest />
      <TextField name="client" label="Client" autoCapitalize="words" />
      <RelatedCases id={id} field="client" />
      <TextField name="opposingParty" label="Opposing party" autoCapitalize="words" />
      <RelatedCases id={id} field="opposingParty" />
      <ChoiceField name="status" label="Status" options={STATUSES} />
      {!id && <TextField name="note" label="Initial note" multiline />}
      <More fields={['reference', 'ourSide', 'stage', 'countingMethod', 'clientContactId']}>
        <TextField name="reference" label="Our reference" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="ourSide" label="Our side" suggest usual={SIDES} />
        <TextField name="stage" label="Stage" suggest usual={STAGES} />
        {id && <ClientContactField caseId={id} />}
        <CourtRuleFields />
      </More>
    </RecordForm>
  );
};

export default CaseForm;
