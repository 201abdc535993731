import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { describeEntity } from '../../rules/entities';
import DaysSatField, { satUntilRule } from './DaysSatField';
import ReasonField from './ReasonField';
import StepForm from './StepForm';
import { cancel } from './steps';

const schema = z.object({ reason: describeEntity('hearing').fields.cancelReason, satUntil: satUntilRule });

const CancelHearing = ({ route }) => (
  <StepForm id={route.params.id} title={t`Hearing cancelled`} schema={schema} initial={() => ({ reason: '' })} onSave={cancel}>
    {({ hearing, phrases, days }) => (
      <>
        {hearing.state === 'scheduled' && <DaysSatField days={days} state="cancelled" />}
        <ReasonField phrases={phrases.cancelled} />
      </>
    )}
  </StepForm>
);

export default CancelHearing;
