import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import without from 'lodash/without';
import FormScreen from '../../components/form/FormScreen';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { repeatSchema } from '../../rules/calendar/repeats';
import { nameItem } from '../../rules/meetings';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import { useOfferToTell } from '../../state/invitations';
import { setRepeat, undoRepeat, useSeries } from '../../state/series';
import { useToast } from '../../state/ui/feedback';
import RepeatFields from './RepeatFields';

const Form = ({ item, series }) => {
  const go = useGo();
  const formats = useFormats();
  const offerToTell = useOfferToTell();
  const legalCase = useRecord(item.caseId);
  const toast = useToast();
  const name = nameItem(item, legalCase, formats);
  const leave = (done) => {
    go.back();
    const changedIds = [...Object.keys(done.after), ...done.removedIds];
    const about = [...changedIds, ...done.addedIds];
    if (about.length) toast(t`Repeat changed: ${name}`, { label: t`Undo`, about, onPress: () => undoRepeat(done) });
    return offerToTell(without(changedIds, item.id), { onlyOff: false });
  };
  return (
    <FormScreen
      title={t`Change repeat`}
      schema={repeatSchema}
      initial={{ repeat: item.repeat, repeatUntil: maxBy(series.members, 'date').date }}
      onSave={(rule) => setRepeat(item.id, rule)}
      onSaved={leave}
      leadsOn={() => true}>
      <Text variant="strong">{name}</Text>
      <Text tone="muted">{t`This changes the dates after this one. Those before it stay.`}</Text>
      <RepeatFields item={item} series={series} />
    </FormScreen>
  );
};

const ChangeRepeat = ({ route }) => {
  const item = useRecord(route.params.id);
  const series = useSeries(item?.seriesId);
  return <Loaded record={item && (series?.members.length ? item : undefined)}>{() => <Form item={item} series={series} />}</Loaded>;
};

export default ChangeRepeat;
