import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import MomentField from '../../components/form/MomentField';
import More from '../../components/form/More';
import RecordForm from '../../components/form/RecordForm';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Notice from '../../components/Notice';
import DeleteButton from '../../components/records/DeleteButton';
import { closedDayKinds } from '../../rules/entities/closedDay';
import { saveClosedDay, useCasesWithOwnRules } from '../../state/closedDays';
import { useReviewAfter, useReviewOnceDeleted } from '../../state/ties';
import CourtRuleFields from './CourtRuleFields';

const kinds = () => Object.entries(closedDayKinds()).map(([value, label]) => ({ value, label }));

const hints = () => ({
  holiday: t`It counts as a public holiday does, such as a town’s own or one declared for this year.`,
  closed: t`It is no court day. It gives more time only under rules that say so: not in Germany, France, Italy or Spain.`,
  open: t`It is an ordinary court day, whatever the holidays say.`,
});

const KindField = () => <ChoiceField name="kind" label={t`What kind of day`} options={kinds()} hint={hints()[useWatch({ name: 'kind' })]} />;

const MOST_NAMED = 3;

/** One court's closing gives no more time in another, so the form names the cases that it leaves out. */
const CourtFields = () => {
  const [everyCourt, method] = useWatch({ name: ['everyCourt', 'countingMethod'] });
  const others = useCasesWithOwnRules() ?? [];
  const caseTitles = `${others.slice(0, MOST_NAMED).join('; ')}${others.length > MOST_NAMED ? '; …' : ''}`;
  return (
    <>
      {others.length > 0 && !everyCourt && !method && (
        <Notice tone="warning" message={t`It will not hold for cases with rules of their own: ${caseTitles}`} />
      )}
      {(others.length > 0 || everyCourt) && <ToggleField name="everyCourt" label={t`Holds for every court`} />}
      {!everyCourt && (
        <More fields={['countingMethod']}>
          <CourtRuleFields label={t`Court`} hint={t`It holds only for cases that count by the same rules and region.`} />
        </More>
      )}
    </>
  );
};

/** `{ id }` edits one of the user's own closed days; `{ initial? }` adds one. */
const ClosedDayForm = ({ route }) => {
  const { id, initial } = route.params;
  const review = useReviewOnceDeleted();
  const saving = useReviewAfter((values, shown) => saveClosedDay(shown, values));
  return (
    <RecordForm entity="closedDay" id={id} initial={{ date: '', lastDate: '', name: '', kind: null, ...initial }} {...saving}>
      {(shown) => (
        <>
          <SideBySide roomy>
            <MomentField name="date" label={t`Date`} />
            <MomentField name="lastDate" label={t`Last day`} optional />
          </SideBySide>
          <TextField name="name" label={t`Name`} />
          <KindField />
          <CourtFields />
          {shown && <DeleteButton record={shown} leave={review} />}
        </>
      )}
    </RecordForm>
  );
};

export default ClosedDayForm;
