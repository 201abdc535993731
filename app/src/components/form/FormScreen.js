import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import has from 'lodash/has';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import styled from 'styled-components/native';
import { explain } from '../../rules/refusal';
import { useGo } from '../../state/core/navigation';
import { useToast } from '../../state/ui/feedback';
import { useKeepTyping, useResumedForm } from '../../state/ui/unsavedForms';
import { DropChanges, useLeavePrompt } from '../../state/ui/useLeavePrompt';
import Button from '../controls/Button';
import { enterPresses } from '../controls/keyboard';
import Screen from '../layout/Screen';
import Stack from '../layout/Stack';
import Notice from '../Notice';

const notSaved = () => t`Check the marked field.`;

/**
 * Every form. `onSave(values)` gets what the zod `schema` makes of the fields, and `onSaved(result)` leaves the screen (back,
 * unless given). A Refusal that names a field is shown beside it, and any other failure above the button; the form stays.
 * Saving at the leave prompt goes where the user was going, unless `leadsOn(result)` says that `onSaved` has a step still to take.
 *
 * What is typed is kept on the device until it is saved or discarded, with the record `shown` that it was typed over. A form that
 * holds a secret must switch off `askOnLeave`. What is `overSave` stays in view with the button.
 * `otherSave` is { label, onSaved } for a second button, which saves and leads elsewhere.
 */
const FormScreen = ({
  title,
  schema,
  initial,
  shown,
  onSave,
  onSaved,
  leadsOn,
  saveLabel = t`Save`,
  askOnLeave = true,
  overSave,
  otherSave,
  children,
}) => {
  // react-hook-form changes `form` in place, which the React Compiler cannot see.
  'use no memo';
  const go = useGo();
  const toast = useToast();
  const resumed = useResumedForm();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: resumed?.values ?? initial });
  const [failure, setFailure] = useState(null);
  const saved = useRef(null);
  const saving = useRef(false);
  const saveButton = useRef();
  const changed = askOnLeave && (form.formState.isDirty || Boolean(resumed));
  const dropTyping = useKeepTyping({ form, changed, title, shown });

  // An Undo left over from the last form would be taken for this one's.
  useEffect(() => toast(), [toast]);

  const settle = async (result) => {
    saved.current = { result };
    await dropTyping();
    return true;
  };

  const store = async (values) => {
    try {
      await settle(await onSave(values));
    } catch (error) {
      if (!error.field || !has(form.getValues(), error.field)) return setFailure(explain(error));
      form.setError(error.field, { message: error.message }, { shouldFocus: true });
      setFailure(notSaved());
    }
  };

  const save = async () => {
    setFailure(null);
    saving.current = true;
    await form.handleSubmit(store, () => setFailure(notSaved()))();
    saving.current = false;
    return Boolean(saved.current);
  };

  const saveAnd = (leave) => async () => {
    if (!saved.current && (await save())) await leave(saved.current.result);
  };

  const saveAtPrompt = async () => {
    if (!(await save())) return false;
    if (!leadsOn?.(saved.current.result)) return true;
    await onSaved(saved.current.result);
    return false;
  };

  useLeavePrompt({ title, changed, settled: saved, saving, save: saveAtPrompt, saveLabel, discard: settle });

  const isMended = failure === notSaved() && !Object.keys(form.formState.errors).length;
  const footer = (
    <>
      {overSave}
      {failure && !isMended && <Notice tone="danger" message={failure} />}
      <Stack row>
        {otherSave && <Wide compact label={otherSave.label} onPress={saveAnd(otherSave.onSaved)} />}
        <Wide ref={saveButton} kind="primary" label={saveLabel} onPress={saveAnd(onSaved ?? go.back)} />
      </Stack>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer} {...enterPresses(saveButton)}>
        <DropChanges value={settle}>{children}</DropChanges>
      </Screen>
    </FormProvider>
  );
};

const Wide = styled(Button)`
  flex-grow: 1;
  align-self: stretch;
`;

export default FormScreen;
