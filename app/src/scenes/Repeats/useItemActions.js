import upperFirst from 'lodash/upperFirst';
import { describeEntity } from '../../rules/entities';
import { nameItem } from '../../rules/meetings';
import { plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useOfferToTell } from '../../state/invitations';
import { removeAll, setStates, undeleteAll, useFollowers } from '../../state/series';
import { useAsk, useToast } from '../../state/ui/feedback';

const idsOf = (items) => items.map(({ id }) => id);

/** { cancel, reopen, remove } for a meeting or a personal entry. Where later ones of its series could go with it, each asks first. */
export const useItemActions = (item, legalCase) => {
  const go = useGo();
  const ask = useAsk();
  const toast = useToast();
  const offerToTell = useOfferToTell();
  const followers = useFollowers(item).filter(({ state }) => state !== 'held');
  const { label } = describeEntity(item.entity);
  const name = nameItem(item, legalCase, useFormats());

  const choose = (verb, later) => {
    if (!later.length) return [item];
    const choices = [
      { label: 'Only this one', value: [item] },
      { label: 'This and those that follow', value: [item, ...later] },
    ];
    return ask({
      title: `${verb} this ${label}?`,
      message: `${name}\n\nIt is followed by ${plural(later.length, 'later date')}.`,
      choices,
      closeLabel: 'Leave it',
    });
  };

  const report = (done, items) =>
    `${upperFirst(label)} ${done}${items.length > 1 ? `, with ${plural(items.length - 1, 'later date')}` : ''}: ${name}`;

  const become = (state, verb, done) => async () => {
    const alike = followers.filter((member) => member.state === item.state);
    const items = await choose(verb, alike);
    if (!items) return;
    const saved = await setStates(items, state);
    toast(report(done, items), { label: 'Undo', about: idsOf(items), onPress: () => setStates(saved, item.state) });
    // The screen itself says what this one's attendees have not heard.
    if (items.length > 1) await offerToTell(idsOf(items), { onlyOff: false });
  };

  const remove = async () => {
    const items = await choose('Delete', followers);
    if (!items) return;
    const ids = idsOf(items);
    await removeAll(ids);
    go.back();
    toast(report('deleted', items), { label: 'Undo', about: ids, onPress: () => undeleteAll(ids) });
    await offerToTell(ids);
  };

  return { cancel: become('cancelled', 'Cancel', 'cancelled'), reopen: become('scheduled', 'Reopen', 'reopened'), remove };
};
