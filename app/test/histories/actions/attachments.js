import { CHUNK_BYTES } from '../../../src/rules/attachments/chunks';
import { renameAttachment } from '../../../src/services/attachments/attach';
import { freeSpace } from '../../../src/services/attachments/keepInStep';
import { moveToCase } from '../../../src/services/planner/slips/move';
import { attach, bytesOf, pdfBytes, transfer } from '../../attachments';
import { filesOf } from '../files';
import { cutConnection, interfering } from '../link';
import { textsIn } from '../screen';
import { doing, is, on, oneOf } from './picking';

const isAttachment = is('attachment');

/** Runs `work` on a connection that may break at one of its first requests, before the server has heard it or after. */
const unreliably = async (user, work) => {
  let left = oneOf(user, [2, 3, 4, Infinity, Infinity, Infinity]);
  const handler = async (request, send) => (--left ? send() : Promise.resolve(user.choice % 2 && send()).then(cutConnection));
  await interfering(user.device.session, handler, work);
  return {};
};

export default {
  attach: on(is('case', 'hearing', 'meeting', 'deadline'), async ({ id: parentId }, user) => {
    const name = user.text();
    const bytes = pdfBytes(oneOf(user, [99, CHUNK_BYTES + 99]), name);
    const id = await attach(user.store, parentId, bytes, name);
    filesOf(user.world).attached(await user.device.get(id), bytes);
    return {};
  }),
  renameAttachment: on(isAttachment, (shown, user) =>
    doing(user, (draft) => renameAttachment(draft, shown, user.text()), { replaces: textsIn(shown.name) })
  ),
  moveAttachment: on(isAttachment, (shown, user) => {
    const caseId = user.pick(({ id, entity }) => entity === 'case' && id !== shown.parentId)?.id;
    return caseId && doing(user, (draft) => moveToCase(draft, shown, { caseId }));
  }),
  openAttachment: on(isAttachment, ({ id }, user) => unreliably(user, () => bytesOf(user.device, id))),
  transferFiles: (user) => unreliably(user, () => transfer(user.device)),
  freeSpace: on(isAttachment, (_, { store, device }) => freeSpace(store, device.session).then(() => ({}))),
};
