import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import { plural } from '../../rules/words/text';
import { useCaseImport } from '../../state/caseImport';
import { useGo } from '../../state/core/navigation';
import Columns from './Columns';
import DateOrder from './DateOrder';
import ImportProgress from './ImportProgress';
import RowMessages from './RowMessages';
import Summary from './Summary';

const TITLE = 'Import cases';

const ImportCases = () => {
  const go = useGo();
  const { table, choices, preview, busy, progress, added, failure, pick, choose, run } = useCaseImport();
  const failed = Boolean(failure) && <Notice tone="danger" message={failure} />;

  if (!table)
    return (
      <Screen title={TITLE} footer={<Button kind="primary" icon="file-import-outline" label="Choose file" onPress={pick} />}>
        {failed}
        <Empty
          icon="file-delimited-outline"
          title="Bring in your case list"
          message="Choose a CSV file saved from Excel, Numbers or another practice system, with a row for each case and, if you like, its next hearing. You see a preview first."
        />
      </Screen>
    );

  if (progress !== undefined)
    return (
      <Screen title={TITLE}>
        <ImportProgress share={progress} />
      </Screen>
    );

  const { plan, dates, columns, waitsFor } = preview;
  const leftOut = <RowMessages label="Rows left out" tone="danger" messages={plan?.problems} />;
  if (added)
    return (
      <Screen title={TITLE} footer={<Button kind="primary" label="Done" onPress={go.back} />}>
        <Empty icon="check" title={`Imported ${plural(added.cases, 'case')} and ${plural(added.hearings, 'hearing')}`} />
        {leftOut}
      </Screen>
    );

  const footer = (
    <>
      {failed}
      <Button kind="primary" label="Import" disabled={busy || !plan?.cases.length} onPress={run} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Row icon="file-delimited-outline" title={table.name} subtitle="Choose another file" onPress={pick} />
      {waitsFor === 'title' && <Notice tone="warning" message="Which column holds the cases’ titles? Press it below, and choose Title." />}
      {dates?.example && <DateOrder dates={dates} onChange={(dateOrder) => choose({ dateOrder })} />}
      {plan && <Summary plan={plan} />}
      {leftOut}
      <RowMessages label="Good to know" messages={plan?.remarks} />
      <Columns table={table} columns={columns} choices={choices} onChange={choose} />
    </Screen>
  );
};

export default ImportCases;
