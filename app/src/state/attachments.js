import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { describePlace } from '../rules/attachments/words';
import { explain } from '../rules/refusal';
import * as attach from '../services/attachments/attach';
import { FILES_TOPIC } from '../services/attachments/holdings';
import * as keepInStep from '../services/attachments/keepInStep';
import * as lists from '../services/attachments/lists';
import { openAttachment } from '../services/attachments/open';
import { FETCH_ON_MOBILE_DATA, onSynced } from '../services/attachments/schedule';
import { watchTransfer } from '../services/attachments/transfers';
import { readSession } from '../services/cloud/session';
import { saveFile } from '../services/platform/files';
import { shareFile } from '../services/platform/outgoing/share';
import * as viewing from '../services/platform/outgoing/viewing';
import { SYNC_TOPIC } from '../services/sync/position';
import { useAccount, withStoreAndSession } from './cloudAccount';
import { action, queryHook, startWithStore, withStore } from './core/queries';
import { useSetting } from './core/settings';

const reads = ['attachment', FILES_TOPIC];

export const useAttachment = queryHook(lists.getAttachment, { reads });

export const useAttachments = queryHook(lists.listAttachments, { reads: [...reads, 'hearing', 'meeting', 'deadline', 'personalEntry'] });

export const useSpace = queryHook(lists.readSpace, { reads: [...reads, SYNC_TOPIC] });

/** The names of the documents whose bytes are not on this device. */
export const useLacking = queryHook(lists.listLacking, { reads });

export const listLacking = withStore(lists.listLacking);

export const renameAttachment = action(attach.renameAttachment);

export const freeSpace = withStoreAndSession(keepInStep.freeSpace);

const gatherFiles = withStoreAndSession(keepInStep.gatherFiles);

/** `gather({ checking })` fetches what this device lacks, and gives the names of the documents that it could not. `doing` says how far it is. */
export const useGathering = () => {
  const [doing, setDoing] = useState();
  const onProgress = ({ done, total }) => setDoing(t`Document ${{ number: done + 1 }} of ${total}…`);
  const running = useRef();
  const gather = (options) => {
    running.current = new AbortController();
    return gatherFiles({ ...options, onProgress, signal: running.current.signal }).finally(() => setDoing(undefined));
  };
  return { doing, gather, stop: () => running.current?.abort() };
};

export const useFetchOnMobileData = () => useSetting(FETCH_ON_MOBILE_DATA);

/** `{ tag, transfer }`: where a document's bytes are, and the state of its upload or download. */
export const usePlace = ({ file, place }) => {
  const [transfer, setTransfer] = useState();
  const hasAccount = Boolean(useAccount());
  useEffect(() => startWithStore((store) => watchTransfer(store, file.id, setTransfer)), [file.id]);
  return { tag: describePlace(place, transfer, { hasAccount }), transfer };
};

const open = withStore(async (store, attachment, options) => openAttachment(store, await readSession(), attachment, options));

export const saveCopy = async (attachment) => saveFile(await open(attachment));

// A browser has neither of these two.
export const shareAttachment = shareFile && (async (attachment) => shareFile({ title: attachment.name, file: await open(attachment) }));
export const openInViewer = viewing.openInViewer && (async (attachment) => viewing.openInViewer(await open(attachment)));

export const { showsPdf } = viewing;

const makeReady = withStore(async (store, id, { isShown, signal }) => {
  const file = await open(await lists.getAttachment(store, id), { signal });
  return isShown ? viewing.makeCopyToShow(file) : {};
});

/**
 * Brings a document to this device: `{ isReady, failure, tryAgain }`. If it `isShown`, `uri` is that of a plain copy, which lasts as long
 * as the caller.
 */
export const useOpened = ({ id, place }, isShown) => {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState({});
  useEffect(() => {
    const leaving = new AbortController();
    const show = (next) => leaving.signal.aborted || setState(next);
    const making = makeReady(id, { isShown, signal: leaving.signal });
    making.then(
      ({ uri }) => show({ isReady: true, uri }),
      (error) => show({ failure: explain(error) })
    );
    return () => {
      leaving.abort();
      // A copy that cannot be removed now goes by its age.
      making.then(({ remove }) => remove?.()).catch(() => {});
    };
  }, [id, isShown, attempt]);

  const tryAgain = () => {
    setState({});
    setAttempt(attempt + 1);
  };
  const afterSync = useEffectEvent(() => state.failure && tryAgain());
  useEffect(() => onSynced(() => afterSync()), []);
  const [wasInCloud, setWasInCloud] = useState(place.isInCloud);
  if (wasInCloud !== place.isInCloud) {
    setWasInCloud(place.isInCloud);
    if (state.failure) tryAgain();
  }
  return { ...state, tryAgain };
};
