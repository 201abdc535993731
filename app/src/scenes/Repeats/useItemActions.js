import { plural, select, t } from '@lingui/core/macro';
import { nameItem } from '../../rules/meetings';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useOfferToTell } from '../../state/invitations';
import { removeAll, setStates, undeleteAll, useFollowers } from '../../state/series';
import { useAsk, useToast } from '../../state/ui/feedback';
import { describeStep } from './steps';

const QUESTIONS = {
  cancelled: (entity) => select(entity, { meeting: 'Cancel this meeting?', other: 'Cancel this personal entry?' }),
  scheduled: (entity) => select(entity, { meeting: 'Reopen this meeting?', other: 'Reopen this personal entry?' }),
  deleted: (entity) => select(entity, { meeting: 'Delete this meeting?', other: 'Delete this personal entry?' }),
};

const idsOf = (items) => items.map(({ id }) => id);

/** { cancel, reopen, remove } for a meeting or a personal entry. Where later ones of its series could go with it, each asks first. */
export const useItemActions = (item, legalCase) => {
  const go = useGo();
  const ask = useAsk();
  const toast = useToast();
  const offerToTell = useOfferToTell();
  const followers = useFollowers(item).filter(({ state }) => state !== 'held');
  const { entity } = item;
  const name = nameItem(item, legalCase, useFormats());

  const choose = (step, later) => {
    const count = later.length;
    if (!count) return [item];
    const choices = [
      { label: t`Only this one`, value: [item] },
      { label: t`This and those that follow`, value: [item, ...later] },
    ];
    return ask({
      title: QUESTIONS[step](entity),
      message: [name, plural(count, { one: 'It is followed by # later date.', other: 'It is followed by # later dates.' })].join('\n\n'),
      choices,
      closeLabel: t`Leave it`,
    });
  };

  const report = (step, items) => describeStep(step, { entity, later: items.length - 1, name });

  const become = (state) => async () => {
    const alike = followers.filter((member) => member.state === item.state);
    const items = await choose(state, alike);
    if (!items) return;
    const saved = await setStates(items, state);
    toast(report(state, items), { label: t`Undo`, about: idsOf(items), onPress: () => setStates(saved, item.state) });
    // The screen itself says what this one's attendees have not heard.
    if (items.length > 1) await offerToTell(idsOf(items), { onlyOff: false });
  };

  const remove = async () => {
    const items = await choose('deleted', followers);
    if (!items) return;
    const ids = idsOf(items);
    await removeAll(ids);
    go.back();
    toast(report('deleted', items), { label: t`Undo`, about: ids, onPress: () => undeleteAll(ids) });
    await offerToTell(ids);
  };

  return { cancel: become('cancelled'), reopen: become('scheduled'), remove };
};
