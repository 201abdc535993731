import { t } from '@lingui/core/macro';
import { joinParts } from '../rules/words/text';
import { useGo } from '../state/core/navigation';
import { useAsk } from '../state/ui/feedback';
import { dropForm, useLeftForms } from '../state/ui/unsavedForms';
import Button from './controls/Button';
import Notice from './Notice';

const discardChoices = () => [{ label: t`Discard`, value: true, kind: 'danger' }];

/** Offers back what was being typed when the app was ended. */
const AgendaNotices = () => {
  const go = useGo();
  const ask = useAsk();
  return useLeftForms()?.map(({ form, subject }) => {
    const name = joinParts(form.title, subject);
    const discard = async () => (await ask({ title: t`Discard what you typed?`, message: name, choices: discardChoices() })) && dropForm(form.key);
    return (
      <Notice key={form.key} tone="warning" message={t`Not saved yet: ${name}`}>
        <Button compact kind="primary" label={t`Continue`} onPress={() => go.open(form.route.name, { ...form.route.params, resumed: form })} />
        <Button compact kind="plain" label={t`Discard`} onPress={discard} />
      </Notice>
    );
  });
};

export default AgendaNotices;
