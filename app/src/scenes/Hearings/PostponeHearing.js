import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import ToggleField from '../../components/form/ToggleField';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import DaysSatField, { satUntilRule as satUntil } from './DaysSatField';
import NewDateFields, { ChosenDate, NextPurposeField, readNewDateAhead } from './NewDateFields';
import ReasonField from './ReasonField';
import StepForm from './StepForm';
import { postpone } from './steps';

const { date, time, purpose, postponeReason: reason } = describeEntity('hearing').fields;
const schema = z.discriminatedUnion('undated', [
  z.object({ undated: z.literal(false), date, time, purpose, reason, satUntil }),
  z.object({ undated: z.literal(true), reason, satUntil }),
]);

const Fields = ({ hearing, phrases, days }) => {
  const undated = useWatch({ name: 'undated' });
  return (
    <>
      <DaysSatField days={days} state="postponed" />
      {!undated && <NewDateFields hearing={hearing} />}
      <ReasonField phrases={phrases.postponed} />
      {!undated && <NextPurposeField inherited={hearing.purpose} />}
      <ToggleField name="undated" label={t`No date yet`} hint={t`It waits in Needs attention until you set one.`} />
    </>
  );
};

const Chosen = ({ hearing }) => !useWatch({ name: 'undated' }) && <ChosenDate hearing={hearing} />;

const PostponeHearing = ({ route }) => {
  const formats = useFormats();
  return (
    <StepForm
      id={route.params.id}
      title={t`Postpone`}
      schema={schema}
      initial={(hearing) => ({ undated: false, date: '', time: hearing.time, reason: '' })}
      onSave={(hearing, values) => postpone(hearing, values, formats)}
      OverSave={Chosen}>
      {(start) => <Fields {...start} />}
    </StepForm>
  );
};

PostponeHearing.readAhead = readNewDateAhead;

export default PostponeHearing;
