import { t } from '@lingui/core/macro';
import CaseTitle from '../../components/form/CaseTitle';
import RecordForm from '../../components/form/RecordForm';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { flag } from '../../rules/entities/fields';
import { whenSchema } from '../../rules/meetings';
import { saveMeeting } from '../../state/meetings';
import FollowingField from '../Repeats/FollowingField';
import { useSeriesForm } from '../Repeats/useSeriesForm';
import WhenFields from './WhenFields';

const schema = whenSchema.extend({ following: flag });

const MoveMeeting = ({ route }) => {
  const saving = useSeriesForm('meeting', (values, shown) => saveMeeting({ shown }, values));
  return (
    <RecordForm entity="meeting" id={route.params.id} title={t`Move meeting`} schema={schema} {...saving}>
      {(shown) => (
        <>
          <Stack gap={2}>
            <CaseTitle caseId={shown.caseId} />
            <Text>{describeEntity('meeting').title(shown)}</Text>
          </Stack>
          <FollowingField item={shown} />
          <WhenFields id={shown.id} caseId={shown.caseId} />
        </>
      )}
    </RecordForm>
  );
};

export default MoveMeeting;
