import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import Button from '../../components/controls/Button';
import LanguageRow from '../../components/controls/LanguageRow';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import { wordClientNews } from '../../state/clients';
import { useLocale } from '../../state/core/locale';
import { useGo, useHandBack } from '../../state/core/navigation';
import { rememberLanguage } from '../../state/readers';
import { useAsk } from '../../state/ui/feedback';
import ClientContactField from './ClientContactField';

const TALL = { minHeight: 240 };

/** The message and whom it goes to. It starts as `first`, and is written again for another recipient, language or wording. */
const ClientMessageFields = ({ news, first, contacts }) => {
  const go = useGo();
  const ask = useAsk();
  const locale = useLocale();
  const { getValues, setValue } = useFormContext();
  const { field: language } = useController({ name: 'language', defaultValue: first.language });
  const [written, setWritten] = useState(first);
  const recipient = () => contacts?.find(({ id }) => id === getValues('clientContactId'));

  const mayReplace = () =>
    getValues('text') === written.text ||
    ask({
      title: t`Write the message again?`,
      message: t`What you have changed in it will be lost.`,
      choices: [{ label: t`Write it again`, value: true, kind: 'primary' }],
      closeLabel: t`Keep my text`,
    });

  /** Gives whether the message is now in that language, which is the recipient's unless given. */
  const rewrite = async (chosen) => {
    const message = await wordClientNews(news, { locale, recipient: recipient(), language: chosen });
    if (message.text !== written.text || message.language !== getValues('language')) {
      if (!(await mayReplace())) return false;
      setValue('text', message.text);
      setValue('language', message.language);
    }
    setWritten(message);
    return true;
  };
  const chooseLanguage = async (chosen) => (await rewrite(chosen)) && recipient() && rememberLanguage([recipient().id], chosen);
  const onSaved = useHandBack(rewrite);

  return (
    <>
      <Stack gap={2}>
        <TextField
          name="text"
          label={t`Message`}
          hint={written.isWordingUnfit ? t`Your wording would not tell this news, so this is the planner’s.` : undefined}
          multiline
          style={TALL}
        />
        <Stack row>
          <LanguageRow compact value={language.value} onChange={chooseLanguage} />
          <Button
            compact
            kind="plain"
            icon="pencil-outline"
            label={t`My wording`}
            onPress={() => go.open('ClientWording', { language: language.value, onSaved })}
          />
        </Stack>
      </Stack>
      <ClientContactField label={t`Send to`} caseId={news.legalCase.id} onChoose={() => rewrite()} />
    </>
  );
};

export default ClientMessageFields;
