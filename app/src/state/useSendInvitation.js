import { prepareInvitation, recordInvitation } from '../services/papers/invitations';
import { useFormats, useLocale } from './core/locale';
import { action, withStore } from './core/queries';
import { useComposeMail } from './mail';

const prepare = withStore(prepareInvitation);
const record = action(recordInvitation);

export const useSendInvitation = () => {
  const composeMail = useComposeMail();
  const formats = useFormats();
  const { timeZone } = useLocale();
  return async (meeting) => {
    const { message, sent } = await prepare(meeting, { formats, timeZone });
    await composeMail(message);
    await record(meeting.id, sent);
  };
};
