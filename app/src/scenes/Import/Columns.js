import findKey from 'lodash/findKey';
import truncate from 'lodash/truncate';
import { useState } from 'react';
import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import { assignColumn, IMPORT_FIELDS } from '../../rules/import/columns';

const UNMATCHED = 'Add to the note';
const OPTIONS = [...Object.entries(IMPORT_FIELDS).map(([value, label]) => ({ value, label })), { value: undefined, label: UNMATCHED }];

const brief = (text) => truncate(text, { length: 60, omission: '…' });

/** What each column is read as, for the user to correct. */
const Columns = ({ table, columns, choices: { match, hasHeadings }, onChange }) => {
  const [open, setOpen] = useState(null);
  const fieldOf = (column) => findKey(match, (taken) => taken === column);
  const assign = (field) => {
    setOpen(null);
    onChange({ match: assignColumn(match, open, field) });
  };
  return (
    <Section label="Columns" count={columns.length}>
      {!table.recognised && (
        <Toggle label="The first row holds headings" value={hasHeadings} onChange={(value) => onChange({ hasHeadings: value })} />
      )}
      {columns.map(({ heading, sample }, column) => {
        const reading = IMPORT_FIELDS[fieldOf(column)];
        return (
          <Row
            key={column}
            icon={reading ? 'check' : 'note-text-outline'}
            title={brief(heading)}
            subtitle={reading ? `Read as ${reading}` : UNMATCHED}
            detail={brief(sample)}
            onPress={() => setOpen(column)}
          />
        );
      })}
      {open !== null && (
        <Popup title={`Read “${brief(columns[open].heading)}” as`} onClose={() => setOpen(null)}>
          <Choices name="Field" options={OPTIONS} value={fieldOf(open)} onChange={assign} />
        </Popup>
      )}
    </Section>
  );
};

export default Columns;
