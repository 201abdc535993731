import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Notice from '../../components/Notice';
import { checkTie, explainTie, keepInStep, signedDays } from '../../rules/counting/ties';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

const SIDES = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];

const findHearing = (hearings, id) => hearings.find((hearing) => hearing.id === id);

const TieSummary = ({ hearings }) => {
  const formats = useFormats();
  const [date, tiedHearingId, tieCount, tieSide] = useWatch({ name: ['date', 'tiedHearingId', 'tieCount', 'tieSide'] });
  const tiedDays = signedDays({ tieCount, tieSide });
  if (!tiedHearingId || tiedDays === undefined) return null;
  const hearing = findHearing(hearings, tiedHearingId);
  const tie = explainTie(tiedDays, hearing, formats);
  if (checkTie({ date, tiedDays }, hearing)) return <Notice tone="warning" message={`${tie} The due date is out of step with it.`} />;
  return <Notice message={`${tie} That is ${formats.longDate(date)}. No court’s rules or holidays are applied.`} />;
};

/** Ties a deadline to one of `hearings`. Only a change by the user recounts, so opening and saving the form moves nothing. */
const TieFields = ({ hearings }) => {
  const formats = useFormats();
  const { watch, getValues, setValue, formState } = useFormContext();
  const { isSubmitted } = formState;
  const isTied = useWatch({ name: 'isTied' });

  useEffect(() => {
    const recount = (changed) => {
      const values = getValues();
      const changes = keepInStep(changed, values, findHearing(hearings, values.tiedHearingId));
      for (const [name, value] of Object.entries(changes)) setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    };
    // Not from inside the form's own notification, or its other watchers would get the older values last.
    return watch((_, { name, type }) => type === 'change' && queueMicrotask(() => recount(name))).unsubscribe;
  }, [watch, getValues, setValue, hearings, isSubmitted]);

  if (!hearings.length && !isTied) return null;
  const options = hearings.map((hearing) => ({
    value: hearing.id,
    label: joinParts(formats.moment(hearing), describeEntity('hearing').title(hearing)),
  }));
  return (
    <>
      <ToggleField name="isTied" label="Count from a hearing" hint="If the hearing moves, you are asked about this date." />
      {isTied && (
        <>
          <ChoiceField name="tiedHearingId" label="Hearing" options={options} />
          <SideBySide>
            <TextField name="tieCount" label="Calendar days" inputMode="numeric" />
            <ChoiceField name="tieSide" label="Before or after" options={SIDES} />
          </SideBySide>
          <TieSummary hearings={hearings} />
        </>
      )}
    </>
  );
};

export default TieFields;
