import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import { DayTags } from '../../components/records/deadlineTags';
import Loaded from '../../components/records/Loaded';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { needsAnswer } from '../../rules/deadlines/courts';
import { startAsTyped } from '../../rules/deadlines/form';
import { applyFormSchema } from '../../rules/deadlines/sets';
import { hasCautions } from '../../rules/deadlines/working';
import { describeLine } from '../../rules/entities/deadlineSet';
import { plural } from '../../rules/words/text';
import { useCourt } from '../../state/closedDays';
import { nameRecord, useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { applySet, removeApplied, useSetPreview } from '../../state/deadlineSets';
import { useStarts } from '../../state/ties';
import { useToast } from '../../state/ui/feedback';
import StartFields, { AnswerField } from './StartFields';
import Working from './Working';

const PlannedRow = ({ planned: { line, working, existingId }, set, caseId }) => {
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        lead={<DateBlock date={working.date} />}
        title={line.description}
        detail={describeLine(line, set.lines)}
        tone={existingId && 'muted'}
        onPress={() => setOpen(!open)}>
        <Stack row gap={4}>
          {existingId && <Tag tone="muted" label="Already in the case" />}
          {line.critical && <Tag tone="danger" label="Critical" />}
          {working.date < today && <Tag tone="warning" label="Has passed" />}
          {hasCautions(working) && <Tag tone="warning" icon="alert" label="Read the working" />}
          <DayTags date={working.date} caseId={caseId} />
        </Stack>
      </Row>
      {open && <Working working={working} />}
    </>
  );
};

const Preview = ({ set, caseId }) => {
  const court = useCourt(caseId);
  const { planned = [], refusal } = useSetPreview({ set, caseId, start: applyFormSchema.safeParse(useWatch()).data }) ?? {};
  return (
    <>
      {court && <AnswerField method={court.method} isNeeded={planned.some(({ working }) => needsAnswer(working))} />}
      {refusal && <Notice tone="danger" message={refusal} />}
      <Stack role="group" aria-label="Preview">
        {sortBy(planned, 'working.date').map((each) => (
          <PlannedRow key={each.line.key} planned={each} set={set} caseId={caseId} />
        ))}
        {planned.length > 0 && (
          <Text variant="detail" tone="muted">
            Tap a deadline to see its working.
          </Text>
        )}
      </Stack>
    </>
  );
};

/** Applies the set `id` to a case, from `hearingId` unless the user chooses another start. */
const ApplySet = ({ route }) => {
  const { id, caseId, hearingId } = route.params;
  const toast = useToast();
  const today = useToday();
  const set = useShownRecord(id);
  const starts = useStarts({ caseId, hearingId });

  const apply = async (start) => {
    const added = await applySet({ set, caseId, start });
    const undo = added.length > 0 && { label: 'Undo', about: added, onPress: () => removeApplied(added) };
    toast(`${plural(added.length, 'deadline')} added from ${set.name}: ${await nameRecord(caseId)}`, undo);
  };
  return (
    <Loaded record={starts && set}>
      {() => (
        <FormScreen
          title={set.name}
          schema={applyFormSchema}
          initial={startAsTyped(starts, today)}
          onSave={apply}
          saveLabel="Add deadlines"
          askOnLeave={false}>
          <CaseTitle caseId={caseId} />
          <StartFields caseId={caseId} hearings={starts.hearings} />
          <Preview set={set} caseId={caseId} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default ApplySet;
