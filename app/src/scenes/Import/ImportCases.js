import { plural, select, t } from '@lingui/core/macro';
import Choices from '../../components/controls/Choices';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import Text from '../../components/Text';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useImport } from '../../state/transfer';
import Changes from './Changes';
import ChoiceRow, { CharsetRow } from './ChoiceRow';
import Columns from './Columns';
import ImportFlow, { Summary } from './ImportFlow';
import LoneRows from './LoneRows';
import Messages from './Messages';
import SameCases from './SameCases';

const invitation = () => ({
  title: t`Bring in your case list`,
  message: t`Choose an Excel workbook, or a CSV file from Numbers or another practice system, with a row for each case and, if you like, its next hearing and deadlines. You see a preview first.`,
});
const ALWAYS_COUNTED = ['case', 'hearing'];
const ORDERS = {
  dayFirst: (date) => (date ? t`Day first: ${date}` : t`Day first`),
  monthFirst: (date) => (date ? t`Month first: ${date}` : t`Month first`),
  yearFirst: (date) => (date ? t`Year first: ${date}` : t`Year first`),
};
// Answers about one sheet's columns and rows say nothing of another's.
const NO_ANSWERS = { fields: undefined, hasHeadings: undefined, dateOrder: undefined, isHeading: undefined, sameAs: undefined };

const DateOrder = ({ dates: { orders, order, settled, example }, onChange }) => {
  const formats = useFormats();
  const options = orders.map((value) => ({
    value,
    label: ORDERS[value](example.byOrder[value] && formats.date(example.byOrder[value])),
  }));
  const { written } = example;
  const message = settled
    ? select(settled, {
        dayFirst: `Only day first fits every date in this file. Is that how “${written}” is meant?`,
        monthFirst: `Only month first fits every date in this file. Is that how “${written}” is meant?`,
        other: `Only year first fits every date in this file. Is that how “${written}” is meant?`,
      })
    : t`Which date is “${written}”? The file does not say whether the day or the month comes first.`;
  return (
    <Stack>
      <Notice tone={order ? 'accent' : 'warning'} message={message} />
      <Choices name={t`Order of dates`} options={options} value={order} onChange={onChange} />
    </Stack>
  );
};

const hearingOf = ({ children }) => children.find(({ entity }) => entity === 'hearing')?.values;

const hasAccents = ({ values }) => /[\u0080-\uffff]/.test(joinParts(values.title, values.court));

/** One case as it will be, to check the reading by: one with accents where the character set is in question. */
const Example = ({ records, charset }) => {
  const formats = useFormats();
  const example = (charset && records.find(hasAccents)) || records.find(hearingOf) || records[0];
  const hearing = hearingOf(example);
  return (
    <>
      <Text variant="label" tone="muted">{t`For example`}</Text>
      <Row
        lead={hearing && <DateBlock date={hearing.date} />}
        title={example.values.title}
        subtitle={hearing && joinParts(hearing.time && formats.time(hearing.time), hearing.purpose)}
        detail={joinParts(example.values.number, example.values.court)}
      />
    </>
  );
};

const Preview = ({ flow: { preview, choices, choose } }) => {
  const { plan, sheet, sheets, charset, dates, waitsFor, lone } = preview;
  const [existing, leftOut] = [plan?.existing, plan?.problems.length];
  const newCases = plan?.records.filter(({ entity }) => entity === 'case');
  return (
    <>
      {sheets?.length > 1 && (
        <ChoiceRow
          icon="table"
          title={t({ message: 'Sheet', context: 'of a workbook' })}
          subtitle={sheet}
          detail={t`One of ${{ count: sheets.length }}. Import each that you need in turn.`}
          question={t({ message: 'Sheet', context: 'of a workbook' })}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => choose({ ...NO_ANSWERS, sheet: name })}
        />
      )}
      {charset && <CharsetRow charset={charset} onChange={(chosen) => choose({ charset: chosen })} />}
      {waitsFor === 'title' && <Notice tone="warning" message={t`Which column holds the cases’ titles? Press it below, and choose Title.`} />}
      {dates?.example && <DateOrder dates={dates} onChange={(dateOrder) => choose({ dateOrder })} />}
      {plan && (
        <>
          <Summary plan={plan} always={ALWAYS_COUNTED}>
            {existing > 0 && (
              <Text tone="muted">{plural(existing, { one: '# case is already in the planner.', other: '# cases are already in the planner.' })}</Text>
            )}
            {leftOut > 0 && (
              <Notice
                tone="warning"
                message={plural(leftOut, {
                  one: '# row will be left out. You can mend the file and import it again: nothing is doubled.',
                  other: '# rows will be left out. You can mend the file and import it again: nothing is doubled.',
                })}
              />
            )}
            {newCases.length > 0 && <Example records={newCases} charset={charset} />}
          </Summary>
          <SameCases questions={plan.questions} sameAs={choices.sameAs} onChange={(sameAs) => choose({ sameAs })} />
          <LoneRows rows={lone} onAnswer={(row, answer) => choose({ isHeading: { ...choices.isHeading, [row]: answer } })} />
          <Changes changes={plan.changes} ticks={choices.ticks} onChange={(ticks) => choose({ ticks })} />
          <Messages label={t`Rows left out`} tone="danger" messages={plan.problems} />
          <Messages label={t`Good to know`} messages={plan.remarks} />
        </>
      )}
      <Columns preview={preview} hasHeadings={choices.hasHeadings} onChange={(changes) => choose({ ...changes, sameAs: undefined })} />
    </>
  );
};

const ImportCases = () => {
  const flow = useImport('cases');
  return (
    <ImportFlow
      title={t`Import cases`}
      icon="file-table-outline"
      invitation={invitation()}
      always={ALWAYS_COUNTED}
      leftOutLabel={t`Rows left out`}
      flow={flow}>
      <Preview flow={flow} />
    </ImportFlow>
  );
};

export default ImportCases;
