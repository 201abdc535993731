import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import xor from 'lodash/xor';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import { oneLine } from '../../rules/sheet/outgoing';
import { useLimit } from '../../state/core/records';

/** What a paper gains only when it is ticked. `offered` is [{ id, label, hint }], and `ids` are those ticked. */
const Ticks = ({ label, hint, offered = [], ids, onChange }) => {
  const [limit, showMore] = useLimit(20);
  return (
    <Field label={label} hint={offered.length ? hint : t`There are none to add.`}>
      {offered.slice(0, limit).map((offer) => (
        <Toggle
          key={offer.id}
          role="checkbox"
          label={truncate(oneLine(offer.label), { length: 100, omission: '…' })}
          hint={offer.hint}
          value={ids.includes(offer.id)}
          onChange={() => onChange(xor(ids, [offer.id]))}
        />
      ))}
      {offered.length > limit && <Button kind="plain" label={t`Show more`} name={t`Show more: ${label}`} onPress={showMore} />}
    </Field>
  );
};

export const NoteTicks = (props) => (
  <Ticks label={t`Notes`} hint={t`Only those that you tick are added. A note that is kept off the sheet never is.`} {...props} />
);

export default Ticks;
