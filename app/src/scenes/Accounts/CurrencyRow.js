import { t } from '@lingui/core/macro';
import { useState } from 'react';
import SearchPopup from '../../components/controls/SearchPopup';
import Row from '../../components/layout/Row';
import { findCurrencies } from '../../rules/money/currencySearch';
import { describeCurrency } from '../../rules/money/money';
import { joinParts } from '../../rules/words/text';
import { translateCurrency } from '../../rules/words/world';

const describe = ({ code, name }) => `${code}, ${translateCurrency(code) ?? name}`;

const optionsFor = (search) =>
  findCurrencies(search).map(({ code, name, symbols, country }) => ({
    key: code,
    value: code,
    title: describe({ code, name }),
    detail: joinParts(...symbols.filter((symbol) => symbol !== code), country),
  }));

/** Shows a currency, and opens the list of all to change it. */
const CurrencyRow = ({ label, value, onChange }) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row icon="cash-multiple" title={label} detail={value && describe(describeCurrency(value))} onPress={() => setChoosing(true)} />
      {choosing && (
        <SearchPopup
          title={label}
          searchName={t`Search currencies`}
          useOptions={optionsFor}
          none={t`No currency has that code, name, symbol or country.`}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default CurrencyRow;
