import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { FormProvider, useForm } from 'react-hook-form';
import { periodSchema } from '../../rules/calendar/periods';
import Button from '../controls/Button';
import MomentField from '../form/MomentField';
import SideBySide from '../form/SideBySide';
import Popup from '../layout/Popup';

/** Asks for two dates, at most `mostDays` from first to last. The children are quicker choices, and come first. */
const PeriodPopup = ({ title, period, mostDays, onChoose, onClose, children }) => {
  const form = useForm({ resolver: zodResolver(periodSchema(mostDays)), defaultValues: { from: '', to: '', ...period } });
  return (
    <Popup title={title} onClose={onClose}>
      {children}
      <FormProvider {...form}>
        <SideBySide>
          <MomentField name="from" label={t`First day`} />
          <MomentField name="to" label={t`Last day`} />
        </SideBySide>
      </FormProvider>
      <Button kind="primary" label={t`Show these days`} onPress={() => form.handleSubmit((chosen) => onChoose(chosen))()} />
    </Popup>
  );
};

export default PeriodPopup;
