import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import Stack from '../../components/layout/Stack';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { countAfterHearing } from '../../rules/deadlines/form';
import { describeEntity } from '../../rules/entities';
import { describePrevious } from '../../rules/hearings';
import { describeSitting } from '../../rules/hearings/storyWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useHearingStep, useStepStart } from '../../state/hearings';
import { useResumedForm } from '../../state/ui/unsavedForms';

const Subject = ({ hearing, legalCase, previous }) => {
  const formats = useFormats();
  return (
    <Stack gap={2}>
      <Text variant="strong" numberOfLines={2}>
        {legalCase?.title}
      </Text>
      <Text variant="detail" tone="muted" numberOfLines={3}>
        {joinParts(
          legalCase?.client && t`For ${{ client: legalCase.client }}`,
          describeEntity('hearing').title(hearing),
          describeSitting(hearing, formats)
        )}
      </Text>
      {previous && (
        <Text variant="detail" tone="muted" numberOfLines={2}>
          {t`Last time, ${{ dateAndResult: describePrevious(previous, formats) }}`}
        </Text>
      )}
    </Stack>
  );
};

/**
 * A short form that records what became of the hearing `id`. `initial(hearing)` gives its values, and `children({ hearing, phrases, days })`
 * its fields. `OverSave` is given the hearing. `onSave(hearing, values)` gives `{ message, undo, newId }` for the toast that follows.
 * With `setsDeadlines`, it can go on to those that the court has just set.
 */
const StepForm = ({ id, initial, onSave, OverSave, setsDeadlines, children, ...props }) => {
  const start = useStepStart(id);
  const resumed = useResumedForm();
  const { announce, leaving } = useHearingStep(id);
  const go = useGo();
  const today = useToday();
  const addDeadline = (hearing, result) =>
    go.replace('DeadlineForm', {
      caseId: hearing.caseId,
      carried: countAfterHearing(hearing, { ...result.values, days: start.days }, today),
      toReview: leaving.leadsOn(result) ? { hearingId: id } : undefined,
    });
  return (
    <Loaded record={start && (resumed?.shown ?? start.hearing)}>
      {(hearing) => (
        <FormScreen
          shown={hearing}
          initial={initial(hearing)}
          onSave={async (values) => ({ ...(await announce(await onSave(hearing, values))), values })}
          otherSave={setsDeadlines && { label: t`Save and add deadline`, onSaved: (result) => addDeadline(hearing, result) }}
          overSave={OverSave && <OverSave hearing={hearing} />}
          {...leaving}
          {...props}>
          <Subject {...start} hearing={hearing} />
          {children({ ...start, hearing })}
        </FormScreen>
      )}
    </Loaded>
  );
};

export default StepForm;
