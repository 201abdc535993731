import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Choices from '../../components/controls/Choices';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import { CHARSETS } from '../../rules/import/charsets';

/** A row that opens its `options` under the title `question`. Its other props are the Row's. */
const ChoiceRow = ({ question, options, value, onChange, ...row }) => {
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {isOpen && (
        <Popup title={question} onClose={() => setOpen(false)}>
          <Choices name={question} options={options} value={value} onChange={choose} />
        </Popup>
      )}
    </>
  );
};

/** For text that is not Unicode. */
export const CharsetRow = ({ charset, onChange }) => (
  <ChoiceRow
    icon="translate"
    title={t`Character set`}
    subtitle={CHARSETS.find(({ value }) => value === charset).name()}
    detail={t`If the names below look wrong, choose another.`}
    question={t`Character set`}
    options={CHARSETS.map(({ value, name }) => ({ value, label: name() }))}
    value={charset}
    onChange={onChange}
  />
);

export default ChoiceRow;
