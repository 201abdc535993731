import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import SearchPopup from '../../components/controls/SearchPopup';
import Row from '../../components/layout/Row';
import { CURRENCIES, describeCurrency } from '../../rules/money/money';
import { fold } from '../../rules/words/text';

const MOST_USED = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR'];

const describe = ({ code, name }) => `${code}, ${name}`;

const findCurrencies = (search) => {
  const wanted = fold(search.trim());
  const found = CURRENCIES.filter((currency) => fold(describe(currency)).includes(wanted));
  return sortBy(found, [({ code }) => fold(code) !== wanted, ({ code }) => (MOST_USED.includes(code) ? MOST_USED.indexOf(code) : Infinity)]).map(
    (currency) => ({ key: currency.code, value: currency.code, title: describe(currency) })
  );
};

/** Shows a currency, and opens the list of all to change it. */
const CurrencyRow = ({ label, value, onChange }) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row icon="cash-multiple" title={label} detail={value && describe(describeCurrency(value))} onPress={() => setChoosing(true)} />
      {choosing && (
        <SearchPopup
          title={label}
          searchName="Search currencies"
          useOptions={findCurrencies}
          none="No currency has that code or name."
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default CurrencyRow;
