import { t } from '@lingui/core/macro';
import { isOff } from '../rules/calendar/invitation';
import { nameItem } from '../rules/meetings';
import * as invitations from '../services/papers/invitations';
import { useFormats, useLocale } from './core/locale';
import { action, withStore } from './core/queries';
import { useComposeMail } from './mail';
import { useAsk } from './ui/feedback';

const prepare = withStore(invitations.prepareInvitation);
const record = action(invitations.recordInvitation);
const listUntold = withStore(invitations.listUntold);

export const leaveUntold = action(invitations.leaveUntold);

/** `send(meeting, { timeZone, toRemoved }?)` opens its invitation or cancellation, and remembers it once it has gone. */
export const useSendInvitation = () => {
  const composeMail = useComposeMail();
  const locale = useLocale();
  return async (meeting, options) => {
    const { message, sent } = await prepare(meeting, { locale, deviceZone: locale.timeZone, ...options });
    await composeMail(message, () => record(meeting.id, sent));
  };
};

/** `offerToTell(ids, options?)`, after meetings or cases have changed: asks about each meeting of `listUntold`, until told to stop. */
export const useOfferToTell = () => {
  const ask = useAsk();
  const formats = useFormats();
  const send = useSendInvitation();
  return async (ids, options) => {
    const untold = await listUntold(ids, options);
    for (const [index, { meeting, legalCase }] of untold.entries()) {
      const left = untold.length - index - 1;
      const answer = await ask({
        title: untold.length > 1 ? t`Tell the attendees? (${{ number: index + 1 }} of ${{ count: untold.length }})` : t`Tell the attendees?`,
        message: `${nameItem(meeting, legalCase, formats)}\n\n${isOff(meeting) ? t`It is still in their calendars.` : t`It is still in their calendars as it was.`}`,
        choices: [
          { label: isOff(meeting) ? t`Send cancellation` : t`Send invitation`, value: 'send', kind: 'primary' },
          ...(left ? [{ label: t`Skip this one`, value: 'skip' }] : []),
          { label: left ? t`Don’t tell any more` : t`Don’t tell them` },
        ],
      });
      if (!answer) return;
      if (answer === 'send') await send(meeting);
    }
  };
};
