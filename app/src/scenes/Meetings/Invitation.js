import { t } from '@lingui/core/macro';
import map from 'lodash/map';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import LanguageRow from '../../components/controls/LanguageRow';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { describeWhen, describeZone, isOff, lastToldOf, namesOf, newsOf, removedFrom, timesOf, zoneOf } from '../../rules/calendar/invitation';
import { HEADER_ID } from '../../rules/entities/header';
import { languageOfMail, readersOfMail } from '../../rules/words/readers';
import { useFormats, useLocale } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { leaveUntold, useSendInvitation } from '../../state/invitations';
import { rememberLanguage } from '../../state/readers';

const WIDE = { flexGrow: 1 };

const Removed = ({ meeting, people }) => {
  const send = useSendInvitation();
  return (
    <Notice tone="warning" message={t`No longer attending, but still invited: ${{ names: namesOf(people) }}.`}>
      <Button compact label={t`Send cancellation`} onPress={() => send(meeting, { toRemoved: true })} />
      <Button compact kind="plain" label={t`Don’t tell them`} onPress={() => leaveUntold(meeting, people)} />
    </Notice>
  );
};

/** Sends the invitation or its cancellation, and says beforehand what it will hold and what the attendees have not heard. */
const Invitation = ({ meeting, attendees }) => {
  const formats = useFormats();
  const { timeZone: deviceZone } = useLocale();
  const send = useSendInvitation();
  const sender = useRecord(HEADER_ID);
  const [language, setLanguage] = useState();
  const chooseLanguage = (chosen) => {
    setLanguage(chosen);
    return rememberLanguage(map(readersOfMail(attendees), 'id'), chosen);
  };
  const told = lastToldOf(meeting, attendees);
  const timeZone = zoneOf(meeting, deviceZone);
  const ends = isOff(meeting);
  const { start, isSkipped } = timesOf(meeting, timeZone);
  const news = newsOf(meeting, attendees);
  const removed = ends ? [] : removedFrom(meeting, attendees);
  const unreachable = attendees.filter(({ email }) => !email);
  const remarks = [
    told?.people.length > 0 &&
      (told.cancelled ? t`Cancellation sent to: ${{ names: namesOf(told.people) }}.` : t`Invited: ${{ names: namesOf(told.people) }}.`),
    t`It says ${{ when: describeWhen((ends && told) || meeting, formats, timeZone) }}, and holds none of your notes.`,
    meeting.seriesId && t`It is for this date alone.`,
    unreachable.length > 0 && t`No e-mail address for ${{ names: namesOf(unreachable) }}.`,
    sender !== undefined && !sender?.email && t`For attendees to accept from their calendars, add your e-mail address to the header in Settings.`,
  ];
  return (
    <Stack>
      {news.length > 0 && <Notice tone="warning" message={`${news.join(' ')} ${ends ? t`Tell the attendees.` : t`Send the invitation again.`}`} />}
      {removed.length > 0 && <Removed meeting={meeting} people={removed} />}
      {isSkipped && (
        <Notice
          tone="warning"
          message={t`The clocks go forward that day and skip ${{ skipped: formats.time(meeting.time) }}, so the invitation says ${{ time: formats.time(start.time) }}.`}
        />
      )}
      <Stack row>
        <Button
          style={WIDE}
          icon="email-fast-outline"
          label={ends ? t`Send cancellation` : t`Send invitation`}
          onPress={() => send(meeting, { language })}
        />
        <LanguageRow compact value={language ?? languageOfMail(attendees)} onChange={chooseLanguage} />
      </Stack>
      <Text variant="detail" tone="muted">
        {remarks.filter(Boolean).join(' ')}
      </Text>
      {!ends && timesOf(meeting, deviceZone).startsAt !== timesOf(meeting, timeZone).startsAt && (
        <Button
          kind="plain"
          label={t`Send it in ${{ timeZone: describeZone(deviceZone) }} instead`}
          onPress={() => send(meeting, { language, timeZone: deviceZone })}
        />
      )}
    </Stack>
  );
};

export default Invitation;
