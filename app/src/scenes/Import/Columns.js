import Toggle from '../../components/controls/Toggle';
import Section from '../../components/layout/Section';
import { assignColumn, IMPORT_FIELDS } from '../../rules/import/columns';
import { brief } from '../../rules/import/values';
import ChoiceRow from './ChoiceRow';

const UNMATCHED = { value: undefined, label: 'Add to the note' };
const OPTIONS = [...Object.entries(IMPORT_FIELDS).map(([value, label]) => ({ value, label })), UNMATCHED];

const describe = (field) => {
  if (!field) return { icon: 'note-text-outline', subtitle: UNMATCHED.label };
  return field === 'nothing' ? { icon: 'close', subtitle: 'Left out' } : { icon: 'check', subtitle: `Read as ${IMPORT_FIELDS[field]}` };
};

/** What each column is read as, for the user to correct. */
const Columns = ({ preview: { columns, fields, recognised }, hasHeadings = true, onChange }) => (
  <Section label="Columns" count={columns.length}>
    {!recognised && <Toggle label="The first row holds headings" value={hasHeadings} onChange={(value) => onChange({ hasHeadings: value })} />}
    {columns.map(({ heading, sample }, column) => (
      <ChoiceRow
        key={column}
        {...describe(fields[column])}
        title={brief(heading)}
        detail={brief(sample)}
        question={`Read “${brief(heading)}” as`}
        options={OPTIONS}
        value={fields[column]}
        onChange={(field) => onChange({ fields: assignColumn(fields, column, field) })}
      />
    ))}
  </Section>
);

export default Columns;
