import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import { useGo } from '../../state/core/navigation';

/** Leads to the deadline sets, to apply one to a case or its hearing. */
const SetsButton = ({ caseId, hearingId }) => {
  const go = useGo();
  return (
    <Stack row>
      <Button compact kind="plain" icon="format-list-checks" label={t`Apply set`} onPress={() => go.open('DeadlineSets', { caseId, hearingId })} />
    </Stack>
  );
};

export default SetsButton;
