// A change of changes.js in the user's words.
import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { fieldsOf } from '../documents/record';
import { nameOfState } from '../words/fieldNames';
import { titleOf, valueInWords, wordsFor } from '../words/fieldWords';
import { describeRange, describeSpan } from '../words/spans';
import { joinParts } from '../words/text';

const NEW = { hearing: () => t`New hearing`, deadline: () => t`New deadline`, note: () => t`New note`, contact: () => t`New contact` };

const short = (text) => truncate(text, { length: 200, omission: '…' });

const writeWhen = (values, formats) =>
  joinParts(
    describeRange(formats.moment(values), values.lastDate && formats.date(values.lastDate)),
    values.durationMin && describeSpan(values.durationMin)
  );

const writeAddition = ({ entity, values }, formats) => {
  if (entity === 'note') return values.text;
  if (entity === 'contact') return joinParts(values.name, values.role, values.phone, values.email);
  return joinParts(formats.moment(values), values.purpose, values.description, values.room, nameOfState(values.state));
};

/** { label, before, after }. An addition has no `before`. An item is named in the label. */
export const describeChange = ({ record, field, values, addition, excludes }, formats) => {
  const item = joinParts(record?.caseId && titleOf(record), record?.date && field !== 'when' && formats.date(record.date));
  if (addition) return { label: joinParts(item, NEW[addition.entity]()), after: short(writeAddition(addition, formats)) };
  const { entity } = record;
  const write = (shown) =>
    short(field === 'when' ? writeWhen(shown, formats) : valueInWords(entity, field, fieldsOf(entity, shown)[field], { formats, record }));
  const label = field === 'when' ? (excludes ? t`Move it instead` : t`Date and time`) : wordsFor(entity, field).label;
  return { label: joinParts(item, label), before: write(record), after: write({ ...record, ...values }) };
};
