import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { createContext, useEffect } from 'react';
import { joinParts } from '../../rules/words/text';
import { askBeforeClosing } from '../../services/platform/launch';
import { nameSubject } from '../core/records';
import { useAsk } from './feedback';

/** Inside a form, a function that lets it be left unasked, for when its record has been deleted. */
export const DropChanges = createContext(() => {});

/**
 * Asks before the changed form `title` is left. `save()` and `discard()` tell whether to go on leaving; `settled` is a ref that
 * lets the form go unasked, and `saving` one that holds it until it leaves by itself, or has an error to show.
 */
export const useLeavePrompt = ({ title, changed, settled, saving, save, saveLabel, discard }) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const ask = useAsk();

  useEffect(() => (changed ? askBeforeClosing() : undefined), [changed]);

  usePreventRemove(changed, async ({ data }) => {
    if (settled.current) return navigation.dispatch(data.action);
    if (saving.current) return;
    const choice = await ask({
      title: t`Save your changes?`,
      message: joinParts(title, await nameSubject(params)),
      choices: [
        { label: saveLabel, value: save, kind: 'primary' },
        { label: t`Don’t save`, value: discard, kind: 'danger' },
      ],
    });
    if (await choice?.()) navigation.dispatch(data.action);
  });
};
