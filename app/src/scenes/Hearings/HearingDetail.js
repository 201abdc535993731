import { plural, t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Facts from '../../components/Facts';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import CaseLink from '../../components/records/CaseLink';
import Clashes from '../../components/records/Clashes';
import CoverLink from '../../components/records/CoverLink';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { isUndated, isWithdrawn, reasonOf } from '../../rules/hearings';
import { isCalledOff } from '../../rules/items';
import { lastDayOf } from '../../rules/items/days';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import { useChain, useChainDates, useTrialDays } from '../../state/hearings';
import { useOutOfStep } from '../../state/ties';
import { useWhatHappened } from '../../state/useWhatHappened';
import AttachmentsSection from '../Attachments/AttachmentsSection';
import HearingDeadlines from '../Deadlines/HearingDeadlines';
import HistorySection from '../History/HistorySection';
import NotesSection from '../Notes/NotesSection';
import Corrections from '../Slips/Corrections';
import Chain from './Chain';
import TakeBack from './TakeBack';

const describeDays = (count, lastDay) => plural(count, { one: `# day, to ${lastDay}`, other: `# days, to ${lastDay}` });

const TiedDeadlinesPrompt = ({ hearing }) => {
  const go = useGo();
  const count = useOutOfStep({ hearingId: hearing.id })?.length;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      message={plural(count, {
        one: '# tied deadline is out of step with this hearing.',
        other: '# tied deadlines are out of step with this hearing.',
      })}>
      <Button compact label={t`Review deadlines`} onPress={() => go.open('TiedDeadlines', { hearingId: hearing.id })} />
    </Notice>
  );
};

/** The buttons under the thumb, for a hearing that is scheduled, disputed or waiting for a date. */
const NextSteps = ({ hearing }) => {
  const go = useGo();
  const toWhatHappened = useWhatHappened();
  const opens = (screen) => go.to(screen, { id: hearing.id });
  if (hearing.dispute) return <Button kind="primary" label={t`Say which is right`} onPress={() => go.open('NeedsReview')} />;
  return isUndated(hearing) ? (
    <Stack row>
      <Half label={t`Cancel hearing`} {...opens('CancelHearing')} />
      <Half kind="primary" label={t`Set new date`} {...opens('SetNewDate')} />
    </Stack>
  ) : (
    <Stack row>
      <Half label={t`Postpone`} {...opens('PostponeHearing')} />
      <Half kind="primary" label={t`What happened?`} {...toWhatHappened(hearing)} />
    </Stack>
  );
};

const Detail = ({ hearing }) => {
  const go = useGo();
  const formats = useFormats();
  const legalCase = useRecord(hearing.caseId);
  const cover = useRecord(isCalledOff(hearing) ? null : (hearing.coveredById ?? null));
  const chain = useChain(isWithdrawn(hearing) ? (hearing.chainId ?? null) : hearing.id) ?? [];
  const withdrawn = useChainDates(hearing.id)?.filter(isWithdrawn) ?? [];
  const dayCount = useTrialDays(hearing.id)?.length;
  const { nextHearing, dispute, durationMin: minutes } = hearing;
  const archived = legalCase?.status === 'archived';
  const canChange = legalCase !== undefined && !archived && !isWithdrawn(hearing);
  const struck = isCalledOff(hearing);
  const facts = {
    [t`Purpose`]: hearing.purpose,
    [t`Court room`]: hearing.room,
    [t`List number`]: hearing.listNumber,
    [t`Judge`]: legalCase?.judge,
    [t`Duration`]: minutes && plural(minutes, { one: '# minute', other: '# minutes' }),
    [t`Reason`]: reasonOf(hearing),
    [t`Outcome`]: hearing.outcome,
  };
  return (
    <Screen
      title={t`Hearing`}
      actions={canChange && <EditButton form="HearingForm" record={hearing} />}
      footer={(dispute || (canChange && (hearing.state === 'scheduled' || isUndated(hearing)))) && <NextSteps hearing={hearing} />}>
      <Stack gap={4}>
        <Text variant="heading" tone={struck ? 'muted' : 'text'} struck={struck}>
          {formats.longDate(hearing.date)}
        </Text>
        <Text variant="strong" tone={struck ? 'muted' : 'accent'} struck={struck}>
          {joinParts(
            hearing.time ? formats.time(hearing.time) : t`No time yet`,
            dayCount && describeDays(dayCount, formats.shortDate(lastDayOf(hearing)))
          )}
        </Text>
        <ItemFlags withState item={hearing} cover={cover} />
      </Stack>
      {archived && <Notice message={t`Its case is archived, so only notes can be added.`} />}
      {canChange && <TiedDeadlinesPrompt hearing={hearing} />}
      <CaseLink legalCase={legalCase} />
      <Facts facts={facts} />
      <Clashes item={hearing} />
      {cover && <CoverLink contact={cover} />}
      {nextHearing && (
        <Row
          icon="gavel"
          title={t`Next hearing`}
          subtitle={formats.moment(nextHearing)}
          onPress={() => go.open('HearingDetail', { id: nextHearing.id })}
        />
      )}
      {legalCase && !dispute && !isWithdrawn(hearing) && (
        <Button icon="message-text-outline" label={t`Tell client`} onPress={() => go.open('TellClient', { hearingId: hearing.id })} />
      )}
      {chain.some(({ id }) => id !== hearing.id) && (
        <Section label={isWithdrawn(hearing) ? t`Dates that stand` : t`Postponements`}>
          <Chain hearings={chain} currentId={hearing.id} />
        </Section>
      )}
      {withdrawn.some(({ id }) => id !== hearing.id) && (
        <Section label={t`Withdrawn dates`} count={withdrawn.length}>
          <Chain hearings={withdrawn} currentId={hearing.id} />
        </Section>
      )}
      <NotesSection parent={hearing} />
      <AttachmentsSection parent={hearing} canAttach={canChange} />
      <HearingDeadlines hearing={hearing} legalCase={legalCase} />
      <HistorySection item={hearing} />
      {canChange && (
        <Stack>
          {!dispute && <TakeBack hearing={hearing} />}
          {!isWithdrawn(hearing) && <Corrections record={hearing} />}
          {!hearing.postponedToId && (
            <DeleteButton
              record={hearing}
              warning={hearing.previousId && t`The hearing that was postponed to this one will wait for a new date, in Needs attention.`}
            />
          )}
        </Stack>
      )}
    </Screen>
  );
};

const HearingDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(hearing) => <Detail hearing={hearing} />}</Loaded>;

const Half = styled(Button)`
  flex-grow: 1;
`;

export default HearingDetail;
