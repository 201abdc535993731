import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { nameRecord } from '../../state/core/records';
import { useOfferToTell } from '../../state/invitations';
import { useToast } from '../../state/ui/feedback';
import { describeStep } from './steps';

/**
 * The props of a form whose `save(values, shown)` gives what `saveInSeries` does. It reads back what the screen that it returns to
 * may not show: a new item's date, and the later dates that were added or changed.
 */
export const useSeriesForm = (entity, save) => {
  const go = useGo();
  const toast = useToast();
  const formats = useFormats();
  const offerToTell = useOfferToTell();

  const onSave = async (values, shown) => {
    const { id, others, added } = await save(values, shown);
    const later = others.length + added;
    if (!shown || later) {
      toast(describeStep(shown ? 'saved' : 'added', { entity, later, name: joinParts(await nameRecord(id), formats.moment(values)) }));
    }
    return others.length ? [id, ...others] : [];
  };

  const onSaved = (changedIds) => {
    go.back();
    return offerToTell(changedIds, { onlyOff: false });
  };

  return { onSave, onSaved, leadsOn: (changedIds) => changedIds.length > 0 };
};
