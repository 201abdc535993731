import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useEffect } from 'react';
import { askBeforeClosing } from '../../services/platform/launch';
import { useAsk } from './feedback';

/** Inside a form, a function that lets it be left unasked, for when its record has been deleted. */
export const DropChanges = createContext(() => {});

/** Asks before a changed form is left. `save()` tells whether it saved; `saved` is a ref that lets a saved form go unasked. */
export const useLeavePrompt = ({ changed, saved, save, saveLabel }) => {
  const navigation = useNavigation();
  const ask = useAsk();

  useEffect(() => (changed ? askBeforeClosing() : undefined), [changed]);

  usePreventRemove(changed, async ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    const choice = await ask({
      title: 'Save your changes?',
      choices: [
        { label: saveLabel, value: 'save', kind: 'primary' },
        { label: 'Don’t save', value: 'discard', kind: 'danger' },
      ],
    });
    if (choice === 'discard' || (choice === 'save' && (await save()))) navigation.dispatch(data.action);
  });
};
