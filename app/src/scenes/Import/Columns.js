import { t } from '@lingui/core/macro';
import Toggle from '../../components/controls/Toggle';
import Section from '../../components/layout/Section';
import { assignColumn } from '../../rules/import/columns';
import { IMPORT_FIELD_NAMES } from '../../rules/import/fieldNames';
import { brief } from '../../rules/import/values';
import ChoiceRow from './ChoiceRow';

const listOptions = () => [
  ...Object.entries(IMPORT_FIELD_NAMES).map(([value, name]) => ({ value, label: name() })),
  { value: undefined, label: t`Add to the note` },
];

const describe = (field) => {
  if (!field) return { icon: 'note-text-outline', subtitle: t`Add to the note` };
  return field === 'nothing'
    ? { icon: 'close', subtitle: t`Left out` }
    : { icon: 'check', subtitle: t`Read as ${{ field: IMPORT_FIELD_NAMES[field]() }}` };
};

/** What each column is read as, for the user to correct. */
const Columns = ({ preview: { columns, fields, recognised }, hasHeadings = true, onChange }) => (
  <Section label={t`Columns`} count={columns.length}>
    {!recognised && <Toggle label={t`The first row holds headings`} value={hasHeadings} onChange={(value) => onChange({ hasHeadings: value })} />}
    {columns.map(({ heading, sample }, column) => (
      <ChoiceRow
        key={column}
        {...describe(fields[column])}
        title={brief(heading)}
        detail={brief(sample)}
        question={t`Read “${{ heading: brief(heading) }}” as`}
        options={listOptions()}
        value={fields[column]}
        onChange={(field) => onChange({ fields: assignColumn(fields, column, field) })}
      />
    ))}
  </Section>
);

export default Columns;
