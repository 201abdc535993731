import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import { DayTags } from '../../components/records/deadlineTags';
import Loaded from '../../components/records/Loaded';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { questionsOf } from '../../rules/deadlines/courts';
import { setsOf } from '../../rules/deadlines/namedPeriods';
import { namedIn } from '../../rules/deadlines/period';
import { applyFormSchema, applyingAsTyped, otherDatesOfSet, otherTriggersOf } from '../../rules/deadlines/sets';
import { hasCautions } from '../../rules/deadlines/working';
import { describeLine } from '../../rules/entities/deadlineSet';
import { useCourt } from '../../state/closedDays';
import { nameRecord, useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { applySet, removeApplied, useSetPreview } from '../../state/deadlineSets';
import { useStarts } from '../../state/ties';
import { useToast } from '../../state/ui/feedback';
import { NamedChoices } from './NamedPeriodFields';
import QuestionField from './QuestionField';
import StartFields from './StartFields';
import Working from './Working';

const PlannedRow = ({ planned: { line, count, working, existingId }, set, caseId }) => {
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        lead={<DateBlock date={working.date} />}
        title={line.description}
        detail={describeLine({ ...line, service: undefined, ...count }, set.lines)}
        tone={existingId && 'muted'}
        onPress={() => setOpen(!open)}>
        <Stack row gap={4}>
          {existingId && <Tag tone="muted" label={t`Already in the case`} />}
          {line.critical && <Tag tone="danger" label={t`Critical`} />}
          {working.date < today && <Tag tone="warning" label={t`Has passed`} />}
          {hasCautions(working) && <Tag tone="warning" icon="alert" label={t`Read the working`} />}
          <DayTags date={working.date} caseId={caseId} />
        </Stack>
      </Row>
      {open && <Working working={working} />}
    </>
  );
};

/** What only the user knows of one line. */
const LineQuestions = ({ line, index, working, method }) => {
  const prefix = `lines.${index}.`;
  const named = namedIn(line);
  if (named) return <NamedChoices period={named} method={method} prefix={prefix} />;
  return ['kind', ...(method.question?.isOfEachDeadline ? ['answer'] : [])]
    .filter((about) => about === 'answer' || !line.kind)
    .map((about) => <QuestionField key={about} about={about} method={method} prefix={prefix} isNeeded={questionsOf(working).includes(about)} />);
};

const Preview = ({ method, set, caseId }) => {
  const { planned = [], refusal } = useSetPreview({ set, caseId, ...applyFormSchema.safeParse(useWatch()).data }) ?? {};
  return (
    <>
      {!method.question?.isOfEachDeadline && (
        <QuestionField about="answer" method={method} isNeeded={planned.some(({ working }) => questionsOf(working).includes('answer'))} />
      )}
      {refusal && <Notice tone="danger" message={refusal} />}
      <Stack role="group" aria-label={t`Preview`} gap={12}>
        {set.lines.map((line, index) => {
          const each = planned.find((one) => one.index === index);
          return (
            <Stack key={line.key} role="group" aria-label={line.description}>
              {each ? (
                <PlannedRow planned={each} set={set} caseId={caseId} />
              ) : (
                <Row title={line.description} detail={describeLine(line, set.lines)} />
              )}
              <LineQuestions line={line} index={index} working={each?.working} method={method} />
            </Stack>
          );
        })}
        {planned.length > 0 && <Text variant="detail" tone="muted">{t`Tap a deadline to see its working.`}</Text>}
      </Stack>
    </>
  );
};

/** Applies the set `id` to a case, from `hearingId` unless the user chooses another start. */
const ApplySet = ({ route }) => {
  const { id, caseId, hearingId } = route.params;
  const toast = useToast();
  const today = useToday();
  const court = useCourt(caseId);
  const own = useShownRecord(id);
  const set = court && (setsOf(court.method).find((each) => each.id === id) ?? own);
  const starts = useStarts({ caseId, anchorId: hearingId });

  const apply = async (asked) => {
    const added = await applySet({ set, caseId, ...asked });
    const undo = added.length > 0 && { label: t`Undo`, about: added, onPress: () => removeApplied(added) };
    const [count, setName, caseTitle] = [added.length, set.name, await nameRecord(caseId)];
    toast(plural(count, { one: `# deadline added from ${setName}: ${caseTitle}`, other: `# deadlines added from ${setName}: ${caseTitle}` }), undo);
  };
  return (
    <Loaded record={starts && set}>
      {() => (
        <FormScreen
          title={set.name}
          schema={applyFormSchema}
          initial={applyingAsTyped(set, starts, today)}
          onSave={apply}
          saveLabel={t`Add deadlines`}
          askOnLeave={false}>
          <CaseTitle caseId={caseId} />
          <StartFields caseId={caseId} label={set.trigger} hearings={set.needsDate ? [] : starts.hearings} />
          {otherDatesOfSet(set).map(({ name, label }) => (
            <MomentField key={name} name={name} label={label} caseId={caseId} optional />
          ))}
          {otherTriggersOf(set).map((trigger, index) => (
            <MomentField key={trigger} name={`triggers.${index}`} label={trigger} caseId={caseId} />
          ))}
          <Preview method={court.method} set={set} caseId={caseId} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default ApplySet;
