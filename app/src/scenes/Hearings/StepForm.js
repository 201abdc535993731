import FormScreen from '../../components/form/FormScreen';
import Stack from '../../components/layout/Stack';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { describePrevious } from '../../rules/hearings';
import { describeSitting } from '../../rules/hearings/storyWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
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
        {joinParts(legalCase?.client && `For ${legalCase.client}`, describeEntity('hearing').title(hearing), describeSitting(hearing, formats))}
      </Text>
      {previous && (
        <Text variant="detail" tone="muted" numberOfLines={2}>
          Last time, {describePrevious(previous, formats)}
        </Text>
      )}
    </Stack>
  );
};

/**
 * A short form that records what became of the hearing `id`. `initial(hearing)` gives its values, and `children({ hearing, phrases, days })`
 * its fields. `OverSave` is given the hearing. `onSave(hearing, values)` gives `{ message, undo, newId }` for the toast that follows.
 */
const StepForm = ({ id, initial, onSave, OverSave, children, ...props }) => {
  const start = useStepStart(id);
  const resumed = useResumedForm();
  const { announce, leaving } = useHearingStep(id);
  return (
    <Loaded record={start && (resumed?.shown ?? start.hearing)}>
      {(hearing) => (
        <FormScreen
          shown={hearing}
          initial={initial(hearing)}
          onSave={async (values) => announce(await onSave(hearing, values))}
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
