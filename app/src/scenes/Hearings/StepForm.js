import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import Stack from '../../components/layout/Stack';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useShownRecord } from '../../state/core/records';
import { useLeaveMovedHearing } from '../../state/hearings';
import { useToast } from '../../state/ui/feedback';

const Subject = ({ hearing }) => {
  const formats = useFormats();
  return (
    <Stack gap={2}>
      <CaseTitle caseId={hearing.caseId} />
      <Text variant="detail" tone="muted">
        {joinParts(describeEntity('hearing').title(hearing), `set for ${formats.moment(hearing)}`)}
      </Text>
    </Stack>
  );
};

/**
 * A short form that records what became of the hearing `id`. `initial` and `children` are functions of that hearing.
 * `onSave(hearing, values)` gives `{ message, undo }` for the toast that follows.
 */
const StepForm = ({ id, initial, onSave, children, ...props }) => {
  const toast = useToast();
  const leave = useLeaveMovedHearing(id);
  const save = async (hearing, values) => {
    const { message, undo } = await onSave(hearing, values);
    toast(message, { label: 'Undo', onPress: undo });
  };
  return (
    <Loaded record={useShownRecord(id)}>
      {(hearing) => (
        <FormScreen initial={initial(hearing)} onSave={(values) => save(hearing, values)} onSaved={leave} {...props}>
          <Subject hearing={hearing} />
          {children(hearing)}
        </FormScreen>
      )}
    </Loaded>
  );
};

export default StepForm;
