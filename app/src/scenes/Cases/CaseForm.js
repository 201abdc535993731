import { t } from '@lingui/core/macro';
import ChoiceField from '../../components/form/ChoiceField';
import More from '../../components/form/More';
import RecordForm from '../../components/form/RecordForm';
import RelatedCases from '../../components/form/RelatedCases';
import TextField from '../../components/form/TextField';
import { describeEntity } from '../../rules/entities';
import { LIMITS, text } from '../../rules/entities/fields';
import { nameOfState } from '../../rules/words/fieldNames';
import { saveCase } from '../../state/cases';
import { useGo } from '../../state/core/navigation';
import { watchingTies } from '../../state/ties';
import CourtRuleFields from '../Counting/CourtRuleFields';
import ClientContactField from '../Papers/ClientContactField';

const schema = describeEntity('case').schema.extend({ note: text(LIMITS.note) });

const statuses = () => ['active', 'archived'].map((value) => ({ value, label: nameOfState(value) }));

// Another language may have one word for two of these.
const sides = () => [
  ...new Set([t`Claimant`, t`Defendant`, t`Plaintiff`, t`Respondent`, t`Applicant`, t`Petitioner`, t`Appellant`, t`Prosecution`, t`Third party`]),
];
const stages = () => [
  ...new Set([t`Pleadings`, t`Discovery`, t`Trial`, t`Appeal`, t`Pre-action`, t`Evidence`, t`Arguments`, t`Judgment`, t`Enforcement`]),
];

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
      <TextField name="title" label={t`Title`} hint={t`The only field that is required.`} autoCapitalize="words" />
      <TextField name="number" label={t`Case number`} autoCapitalize="characters" autoCorrect={false} />
      <RelatedCases id={id} field="number" />
      <TextField name="court" label={t`Court`} autoCapitalize="words" suggest />
      <TextField name="judge" label={t`Judge`} autoCapitalize="words" suggest />
      <TextField name="client" label={t`Client`} autoCapitalize="words" />
      <RelatedCases id={id} field="client" />
      <TextField name="opposingParty" label={t`Opposing party`} autoCapitalize="words" />
      <RelatedCases id={id} field="opposingParty" />
      <ChoiceField name="status" label={t`Status`} options={statuses()} />
      {!id && <TextField name="note" label={t`Initial note`} multiline />}
      <More fields={['reference', 'ourSide', 'stage', 'countingMethod', 'clientContactId']}>
        <TextField name="reference" label={t`Our reference`} autoCapitalize="characters" autoCorrect={false} />
        <TextField name="ourSide" label={t`Our side`} suggest usual={sides()} />
        <TextField name="stage" label={t`Stage`} suggest usual={stages()} />
        {id && <ClientContactField caseId={id} />}
        <CourtRuleFields />
      </More>
    </RecordForm>
  );
};

export default CaseForm;
