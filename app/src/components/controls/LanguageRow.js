import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { LANGUAGES } from '../../rules/words/languages';
import Popup from '../layout/Popup';
import Row from '../layout/Row';
import Button from './Button';
import Choices from './Choices';

/**
 * Shows a language, and opens the list of all to change it. With `unchosen`, that is the label of one more choice, null.
 * A `compact` one is a small button.
 */
const LanguageRow = ({ value, unchosen, compact, onChange }) => {
  const [choosing, setChoosing] = useState(false);
  const languages = Object.entries(LANGUAGES).map(([language, { name }]) => ({ value: language, label: name }));
  const options = unchosen ? [{ value: null, label: unchosen }, ...languages] : languages;
  const name = options.find((option) => option.value === value)?.label;
  const open = () => setChoosing(true);
  const choose = (language) => {
    setChoosing(false);
    return onChange(language);
  };
  return (
    <>
      {compact ? (
        <Button compact kind="plain" icon="translate" label={name} name={t`Language: ${name}`} onPress={open} />
      ) : (
        <Row icon="translate" title={t`Language`} detail={name} onPress={open} />
      )}
      {choosing && (
        <Popup title={t`Language`} onClose={() => setChoosing(false)}>
          <Choices name={t`Language`} options={options} value={value} onChange={choose} />
        </Popup>
      )}
    </>
  );
};

export default LanguageRow;
