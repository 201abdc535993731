import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Fetched from '../../components/Fetched';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { explain } from '../../rules/refusal';
import { percentOf } from '../../rules/words/phrases';
import { fetchBackup, preview, restoreCopy, undoRestore } from '../../state/backups';
import { useAccount } from '../../state/cloudAccount';
import { useFormats } from '../../state/core/locale';
import { useFetched } from '../../state/core/useFetched';
import { useToast } from '../../state/ui/feedback';
import Fate from './Fate';

const comparing = () => t`Comparing with your planner`;

const showing = (words, show) => ({ onProgress: (share) => show(`${words}… ${percentOf(share)}`) });

/** The confirmation of a restore from the cloud (`backupId`), from an unlocked file or a safety copy (`copy`), or of an `undo`. */
const RestorePreview = ({ route }) => {
  const { backupId, copy: givenCopy, undo } = route.params;
  const navigation = useNavigation();
  const account = useAccount();
  const formats = useFormats();
  const toast = useToast();
  const [failure, setFailure] = useState(null);
  const [step, setStep] = useState(backupId ? t`Downloading…` : `${comparing()}…`);
  const [restoring, setRestoring] = useState(null);
  const copy = useRef(givenCopy);

  const fetched = useFetched(async () => {
    if (backupId && !copy.current) copy.current = await fetchBackup(backupId, showing(t`Downloading`, setStep));
    return preview(copy.current, showing(comparing(), setStep));
  });

  const confirm = async () => {
    try {
      const options = { ...showing(t`Restoring`, setRestoring), previewed: fetched.data.fingerprint };
      const changed = await (undo ? undoRestore(options) : restoreCopy(copy.current, options));
      if (navigation.isFocused()) navigation.popToTop();
      toast(
        undo
          ? plural(changed, { one: 'Restore undone: # record changed', other: 'Restore undone: # records changed' })
          : plural(changed, { one: 'Restored: # record changed', other: 'Restored: # records changed' })
      );
    } catch (error) {
      if (error.isStale) await fetched.reload();
      setRestoring(null);
      setFailure(explain(error));
    }
  };

  const introOf = ({ createdAt, device }) => {
    const moment = formats.instant(createdAt);
    if (undo) return t`This takes back what the restore of ${moment} did. Whatever was changed since then stays.`;
    const when = device ? `${moment} (${device})` : moment;
    return account
      ? t`Your planner will be as it was on ${when}, on your other devices too. A safety copy is kept first, so you can undo this.`
      : t`Your planner will be as it was on ${when}. A safety copy is kept first, so you can undo this.`;
  };

  const title = undo ? t`Undo restore` : t`Restore`;
  const footer = fetched.data?.total > 0 && (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      {restoring && (
        <Text tone="muted" centered>
          {restoring}
        </Text>
      )}
      <Button kind="primary" label={title} onPress={confirm} />
    </>
  );
  return (
    <Screen title={undo ? t`Undo restore?` : t`Restore?`} footer={footer}>
      <Fetched {...fetched} waiting={step}>
        {({ summary, total, back, changes, goes }) =>
          total ? (
            <>
              <Text>{introOf(summary)}</Text>
              <Fate label={t`Will go`} tone="danger" {...goes} />
              <Fate label={t`Will change`} tone="warning" {...changes} />
              <Fate label={t`Will come back`} {...back} />
            </>
          ) : (
            <Empty
              icon="check"
              title={t`Nothing would change`}
              message={undo ? t`All that the restore did was changed since.` : t`Your planner equals this backup.`}
            />
          )
        }
      </Fetched>
    </Screen>
  );
};

export default RestorePreview;
