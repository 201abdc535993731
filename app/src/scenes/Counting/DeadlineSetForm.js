import { plural, t } from '@lingui/core/macro';
import last from 'lodash/last';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DeleteButton from '../../components/records/DeleteButton';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeNamed } from '../../rules/deadlines/namedPeriods';
import { namedIn, periodFrom } from '../../rules/deadlines/period';
import { lineAsTyped, lineFrom, setFormSchema } from '../../rules/deadlines/sets';
import { describeLine, MOST_LINES } from '../../rules/entities/deadlineSet';
import { joinParts } from '../../rules/words/text';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { saveRecord, useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useLinesOfCase } from '../../state/deadlineSets';
import { useResumedForm } from '../../state/ui/unsavedForms';
import { NamedChoices } from './NamedPeriodFields';
import PeriodFields from './PeriodFields';
import QuestionField from './QuestionField';

const nameOf = (line, index) => line.description.trim() || t`Deadline ${{ number: index + 1 }}`;

const LineFields = ({ lines, index, method, onRemove }) => {
  const prefix = `lines.${index}.`;
  const named = namedIn(lines[index]);
  const [hasOwnTrigger] = useState(Boolean(lines[index].trigger));
  const others = lines.map((line, place) => ({ value: line.key, label: nameOf(line, place) })).filter((_, place) => place !== index);
  return (
    <Frame role="group" aria-label={t`Deadline ${{ number: index + 1 }}`}>
      <TextField name={`${prefix}description`} label={t`Description`} />
      {named ? (
        <>
          <Text variant="detail" tone="muted">
            {joinParts(named.name, describeNamed(named))}
          </Text>
          <NamedChoices period={named} method={method} prefix={prefix} />
        </>
      ) : (
        <>
          <QuestionField about="kind" method={method} prefix={prefix} isNeeded />
          <PeriodFields method={method} prefix={prefix} foldsService />
          <QuestionField about="answer" method={method} prefix={prefix} isNeeded={method.question?.isOfEachDeadline} />
        </>
      )}
      {hasOwnTrigger && lines[index].fromKey === null && (
        <TextField name={`${prefix}trigger`} label={t`Its own trigger`} hint={t`Its date is asked when you apply the set.`} />
      )}
      {others.length > 0 && (
        <ChoiceField name={`${prefix}fromKey`} label={t`Count from`} options={[{ value: null, label: t`The start` }, ...others]} />
      )}
      <ToggleField name={`${prefix}critical`} label={t`Critical`} />
      {others.length > 0 && <Button compact kind="danger" label={t`Remove from the set`} onPress={onRemove} />}
    </Frame>
  );
};

/** One line is open at a time. One that has had an error stays open too, so that it does not fold while it is mended. */
const Lines = ({ method }) => {
  const { fields, append, replace } = useFieldArray({ name: 'lines' });
  const lines = useWatch({ name: 'lines' });
  const { errors } = useFormState({ name: 'lines' });
  const [openKeys, setOpenKeys] = useState(() => [lines.find(({ description }) => !description)?.key]);
  const inError = lines.filter(({ key }, index) => errors.lines?.[index] && !openKeys.includes(key)).map(({ key }) => key);
  if (inError.length) setOpenKeys([...openKeys, ...inError]);

  const add = () => {
    const key = Math.max(...lines.map((line) => line.key)) + 1;
    append(lineAsTyped({ key, ...pick(last(lines), 'direction', 'kind') }));
    setOpenKeys([key]);
  };
  const remove = ({ key }) =>
    replace(lines.filter((line) => line.key !== key).map((line) => (line.fromKey === key ? { ...line, fromKey: null } : line)));
  return (
    <Stack>
      {fields.map(({ id, key }, index) => {
        const line = lines[index];
        if (line?.key !== key) return null;
        if (openKeys.includes(key)) return <LineFields key={id} lines={lines} index={index} method={method} onRemove={() => remove(line)} />;
        const detail = joinParts(periodFrom(line) && describeLine(lineFrom(line), lines), line.critical && t`Critical`);
        return <Row key={id} icon="flag-outline" title={nameOf(line, index)} detail={detail} onPress={() => setOpenKeys([key])} />;
      })}
      {lines.length < MOST_LINES && <Button kind="plain" icon="plus" label={t`Add a deadline`} onPress={add} />}
    </Stack>
  );
};

const SetForm = ({ shown, trigger = '', lines, caseId, children }) => {
  const court = useCourt(caseId);
  const initial = { name: shown?.name ?? '', trigger, lines: (lines.length ? lines : [{ key: 0, direction: 'backward' }]).map(lineAsTyped) };
  return (
    <FormScreen
      title={shown ? t`Edit deadline set` : t`New deadline set`}
      schema={setFormSchema}
      shown={shown}
      initial={initial}
      onSave={(values) => saveRecord({ entity: 'deadlineSet', shown }, values)}>
      <TextField name="name" label={t`Name`} />
      <TextField
        name="trigger"
        label={t({ message: 'Trigger', comment: 'The event that starts a period' })}
        hint={t`What the set starts from, such as the trial or an order.`}
      />
      {children}
      {court && <Lines method={court.method} />}
      {shown && <DeleteButton record={shown} />}
    </FormScreen>
  );
};

const StoredSet = ({ id }) => {
  const stored = useShownRecord(id);
  return (
    <Loaded record={useResumedForm()?.shown ?? stored}>{(shown) => <SetForm shown={shown} trigger={shown.trigger} lines={shown.lines} />}</Loaded>
  );
};

const describeStart = (date, leftOut) =>
  leftOut
    ? plural(leftOut, {
        one: `In this case the start is ${date}. A set is too short for its # earliest deadline.`,
        other: `In this case the start is ${date}. A set is too short for its # earliest deadlines.`,
      })
    : t`In this case the start is ${date}.`;

const SetFromCase = ({ caseId }) => {
  const formats = useFormats();
  return (
    <Loaded record={useLinesOfCase({ caseId, today: useToday() })}>
      {({ start, trigger, lines, leftOut }) => (
        <SetForm trigger={trigger} lines={lines} caseId={caseId}>
          <Notice message={describeStart(formats.date(start), leftOut)} />
        </SetForm>
      )}
    </Loaded>
  );
};

/** `{ id }` edits a set, `{ caseId }` makes one from a case's deadlines, and `{}` one from scratch. */
const DeadlineSetForm = ({ route }) => {
  const { id, caseId } = route.params;
  if (id) return <StoredSet id={id} />;
  return caseId ? <SetFromCase caseId={caseId} /> : <SetForm lines={[]} />;
};

const Frame = styled.View`
  gap: 12px;
  padding: 12px;
  border-radius: 16px;
  border: 1px solid ${({ theme }) => theme.colors.line};
`;

export default DeadlineSetForm;
