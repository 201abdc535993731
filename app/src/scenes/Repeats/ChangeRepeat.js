import maxBy from 'lodash/maxBy';
import FormScreen from '../../components/form/FormScreen';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { repeatSchema } from '../../rules/calendar/repeats';
import { nameItem } from '../../rules/meetings';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import { useOfferToTell } from '../../state/invitations';
import { setRepeat, useSeries } from '../../state/series';
import RepeatFields from './RepeatFields';

const Form = ({ item, series }) => {
  const go = useGo();
  const formats = useFormats();
  const offerToTell = useOfferToTell();
  const legalCase = useRecord(item.caseId);
  const leave = ({ change, remove }) => {
    go.back();
    return offerToTell(
      [...change.map((each) => each.item), ...remove].map(({ id }) => id).filter((id) => id !== item.id),
      { onlyOff: false }
    );
  };
  return (
    <FormScreen
      title="Change repeat"
      schema={repeatSchema}
      initial={{ repeat: item.repeat, repeatUntil: maxBy(series, 'date').date }}
      onSave={(rule) => setRepeat(item.id, rule)}
      onSaved={leave}
      leadsOn={() => true}>
      <Text variant="strong">{nameItem(item, legalCase, formats)}</Text>
      <Text tone="muted">This changes the dates after this one. Those before it stay.</Text>
      <RepeatFields item={item} series={series} />
    </FormScreen>
  );
};

const ChangeRepeat = ({ route }) => {
  const item = useRecord(route.params.id);
  const series = useSeries(item?.seriesId);
  return <Loaded record={item && (series?.length ? item : undefined)}>{() => <Form item={item} series={series} />}</Loaded>;
};

export default ChangeRepeat;
