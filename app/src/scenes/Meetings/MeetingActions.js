import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import { followUpOf } from '../../rules/meetings';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { setMeetingState } from '../../state/meetings';
import { useUndoable } from '../../state/ui/useUndoable';

/** What can happen to a meeting next. */
const MeetingActions = ({ meeting }) => {
  const { id, caseId, state } = meeting;
  const go = useGo();
  const today = useToday();
  const offerUndo = useUndoable();
  const become = async (next, message) => {
    await setMeetingState(meeting, next);
    await offerUndo(message, [meeting], ['state']);
  };
  return (
    <Stack row>
      {state === 'scheduled' && (
        <>
          <Button compact kind="primary" icon="check" label="Mark held" onPress={() => go.open('MeetingHeld', { id })} />
          <Button compact label="Move" onPress={() => go.open('MoveMeeting', { id })} />
          <Button compact label="Cancel meeting" onPress={() => become('cancelled', 'Meeting cancelled')} />
        </>
      )}
      {state === 'held' && (
        <>
          <Button
            compact
            kind="primary"
            label="Book follow-up"
            onPress={() => go.open('MeetingForm', { caseId, start: followUpOf(meeting, today) })}
          />
          <Button compact label="Add deadline" onPress={() => go.open('DeadlineForm', { caseId })} />
        </>
      )}
      {state !== 'scheduled' && <Button compact label="Reopen" onPress={() => become('scheduled', 'Meeting reopened')} />}
    </Stack>
  );
};

export default MeetingActions;
