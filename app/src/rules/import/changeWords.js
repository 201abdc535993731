// A change of changes.js in the user's words.
import truncate from 'lodash/truncate';
import { fieldsOf } from '../documents/record';
import { titleOf, valueInWords, wordsFor } from '../words/fieldWords';
import { describeSpan } from '../words/spans';
import { joinParts } from '../words/text';

const NEW = { hearing: 'New hearing', deadline: 'New deadline', note: 'New note', contact: 'New contact' };

const short = (text) => truncate(text, { length: 200, omission: '…' });

const writeWhen = (values, formats) =>
  joinParts(
    values.lastDate ? `${formats.moment(values)} to ${formats.date(values.lastDate)}` : formats.moment(values),
    values.durationMin && describeSpan(values.durationMin)
  );

const writeAddition = ({ entity, values }, formats) => {
  if (entity === 'note') return values.text;
  if (entity === 'contact') return joinParts(values.name, values.role, values.phone, values.email);
  return joinParts(formats.moment(values), values.purpose, values.description, values.room, { held: 'Held', cancelled: 'Cancelled' }[values.state]);
};

/** { label, before, after }. An addition has no `before`. An item is named in the label. */
export const describeChange = ({ record, field, values, addition, excludes }, formats) => {
  const item = joinParts(record?.caseId && titleOf(record), record?.date && field !== 'when' && formats.date(record.date));
  if (addition) return { label: joinParts(item, NEW[addition.entity]), after: short(writeAddition(addition, formats)) };
  const { entity } = record;
  const write = (shown) =>
    short(field === 'when' ? writeWhen(shown, formats) : valueInWords(entity, field, fieldsOf(entity, shown)[field], { formats, record }));
  const label = field === 'when' ? (excludes ? 'Move it instead' : 'Date and time') : wordsFor(entity, field).label;
  return { label: joinParts(item, label), before: write(record), after: write({ ...record, ...values }) };
};
