import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import RelatedCases from '../../components/form/RelatedCases';
import TextField from '../../components/form/TextField';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { whenSchema } from '../../rules/meetings';
import { USUAL_MINUTES } from '../../rules/personalEntries';
import { titleOf } from '../../rules/words/fieldWords';
import { handBack, useGo } from '../../state/core/navigation';
import { useShownRecord } from '../../state/core/records';
import { makeCase, useSlipUndo } from '../../state/slips';
import WhenFields from '../Meetings/WhenFields';

const { title, client, opposingParty } = describeEntity('case').fields;
const schema = whenSchema.extend({ title, client, opposingParty });

/** `{ id, onMade? }`: turns a personal entry into a case with that meeting, and hands the case's id back to the token. */
const MakeCase = ({ route }) => {
  const { id, onMade } = route.params;
  const go = useGo();
  const offerUndo = useSlipUndo();

  const save = async (entry, values) => {
    const { caseId, steps } = await makeCase(entry, values);
    offerUndo(t`Case made, with its meeting: ${{ title: values.title }}`, steps);
    return caseId;
  };

  const leave = (caseId) => {
    go.back();
    handBack(onMade, caseId);
  };

  return (
    <Loaded record={useShownRecord(id)}>
      {(entry) => (
        <FormScreen
          title={t`Make it a case`}
          schema={schema}
          initial={{ title: entry.title, date: entry.date, time: entry.time, durationMin: entry.durationMin ?? USUAL_MINUTES }}
          onSave={(values) => save(entry, values)}
          onSaved={leave}
          leadsOn={() => true}>
          <Text tone="muted">{t`“${{ title: titleOf(entry) }}” becomes a meeting of the new case, and is printed like any other.`}</Text>
          <TextField name="title" label={t`Title`} autoCapitalize="words" />
          <TextField name="client" label={t`Client`} autoCapitalize="words" />
          <RelatedCases field="client" />
          <TextField name="opposingParty" label={t`Opposing party`} autoCapitalize="words" />
          <RelatedCases field="opposingParty" />
          <WhenFields id={id} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default MakeCase;
