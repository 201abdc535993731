import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import { isUndated } from '../../rules/hearings';
import { useGo } from '../../state/core/navigation';
import { useWhatHappened } from '../../state/useWhatHappened';

/** The two buttons under the thumb, for a hearing that is scheduled or waits for a date. */
const NextSteps = ({ hearing }) => {
  const go = useGo();
  const askWhatHappened = useWhatHappened();
  const opens = (screen) => () => go.open(screen, { id: hearing.id });
  return isUndated(hearing) ? (
    <Stack row>
      <Half label="Cancel hearing" onPress={opens('CancelHearing')} />
      <Half kind="primary" label="Set new date" onPress={opens('SetNewDate')} />
    </Stack>
  ) : (
    <Stack row>
      <Half label="Postpone" onPress={opens('PostponeHearing')} />
      <Half kind="primary" label="What happened?" onPress={() => askWhatHappened(hearing)} />
    </Stack>
  );
};

const Half = styled(Button)`
  flex-grow: 1;
`;

export default NextSteps;
