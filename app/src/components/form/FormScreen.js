import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { explain } from '../../rules/refusal';
import { useGo } from '../../state/core/navigation';
import { DropChanges, useLeavePrompt } from '../../state/ui/useLeavePrompt';
import Button from '../controls/Button';
import { enterPresses } from '../controls/keyboard';
import Screen from '../layout/Screen';
import Notice from '../Notice';

const NOT_SAVED = 'Check the marked field.';

/**
 * Every form. `onSave(values)` gets what the zod `schema` makes of the fields, and `onSaved(result)` leaves the screen (back,
 * unless given). A Refusal that names a field is shown beside it, and any other failure above the button; the form stays.
 */
const FormScreen = ({ title, schema, initial, onSave, onSaved, saveLabel = 'Save', askOnLeave = true, children }) => {
  const go = useGo();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const [failure, setFailure] = useState(null);
  const saved = useRef(null);
  const saveButton = useRef();

  const store = async (values) => {
    try {
      saved.current = { result: await onSave(values) };
    } catch (error) {
      if (!error.field || !(error.field in form.getValues())) return setFailure(explain(error));
      form.setError(error.field, { message: error.message }, { shouldFocus: true });
      setFailure(NOT_SAVED);
    }
  };

  const save = async () => {
    setFailure(null);
    await form.handleSubmit(store, () => setFailure(NOT_SAVED))();
    return Boolean(saved.current);
  };

  const saveAndLeave = async () => {
    if (!saved.current && (await save())) await (onSaved ?? go.back)(saved.current.result);
  };

  useLeavePrompt({ changed: askOnLeave && form.formState.isDirty, saved, save, saveLabel });

  const isMended = failure === NOT_SAVED && !Object.keys(form.formState.errors).length;
  const footer = (
    <>
      {failure && !isMended && <Notice tone="danger" message={failure} />}
      <Button ref={saveButton} kind="primary" label={saveLabel} onPress={saveAndLeave} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer} {...enterPresses(saveButton)}>
        <DropChanges value={() => (saved.current = {})}>{children}</DropChanges>
      </Screen>
    </FormProvider>
  );
};

export default FormScreen;
