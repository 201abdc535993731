import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { LARGEST_FILE } from '../rules/attachments/chunks';
import { percentOf } from '../rules/attachments/words';
import { explain } from '../rules/refusal';
import { refuseIfLarger } from '../rules/words/fileSize';
import { attachFile, attachPhotos } from '../services/attachments/attach';
import { watchDroppedFiles, withPickedFile } from '../services/platform/files';
import { scalePhoto, withCamera } from '../services/platform/photos';
import { withStore } from './core/queries';
import { useAsk, useToast } from './ui/feedback';

// The page that would take a document past its limit is not asked for.
const LARGEST_PAGE = 5e6;

// iOS shows a picker from whatever is on top, and would close it again with the question's popup.
const POPUP_GONE_MS = 250;

const percentsAtom = atom({});

const ways = () => [
  { label: t`Take photo`, value: 'photo', icon: 'camera-outline' },
  { label: t`Choose file`, value: 'file', icon: 'paperclip' },
];

/** The props of the button that attaches to `parentId`. While the caller's screen is on show, it also takes the files that are dropped. */
export const useAttach = (parentId, { enabled = true, label = t`Attach` }) => {
  const ask = useAsk();
  const toast = useToast();
  const takesDrops = useIsFocused() && enabled;
  const [percents, setPercents] = useAtom(percentsAtom);
  const setProgress = (percent) => setPercents((all) => (all[parentId] === percent ? all : { ...all, [parentId]: percent }));

  const choose = (question) => ask(question).then((answer) => new Promise((resolve) => setTimeout(resolve, POPUP_GONE_MS, answer)));

  const showing = (attaching) => attaching({ onProgress: (share) => setProgress(percentOf(share)) }).finally(() => setProgress(undefined));

  const take = async (picked) => {
    refuseIfLarger(picked, LARGEST_FILE);
    const source = await scalePhoto(picked);
    return showing((options) => withStore(attachFile)(parentId, source, options));
  };

  const wantsMore = (pages) =>
    pages.reduce((total, { size }) => total + size, LARGEST_PAGE) < LARGEST_FILE &&
    choose({
      title: t`Page ${{ number: pages.length }} is taken`,
      choices: [{ label: t`Add another page`, value: true, icon: 'camera-outline' }],
      closeLabel: t({ message: 'Done', context: 'button that ends a step' }),
    });

  // The pages that were taken are attached even when the next one fails.
  const photograph = async (takePhoto) => {
    const pages = [];
    const addPages = async () => {
      const page = await takePhoto();
      if (page && pages.push(page) && (await wantsMore(pages))) await addPages();
    };
    await addPages().finally(() => pages.length && showing((options) => withStore(attachPhotos)(parentId, pages, options)));
  };

  const attach = async () => {
    const way = withCamera ? await choose({ title: t`Attach`, choices: ways() }) : 'file';
    if (way === 'photo') await withCamera(photograph);
    if (way === 'file') await withPickedFile({ maxBytes: LARGEST_FILE }, take);
  };

  const onDrop = useEffectEvent(async (files) => {
    const failures = [];
    for (const file of files) await take(file).catch((error) => failures.push(explain(error)));
    if (failures.length) toast(failures.join('\n'));
  });
  useEffect(() => (takesDrops ? watchDroppedFiles((files) => onDrop(files)) : undefined), [takesDrops]);

  const percent = percents[parentId];
  return { icon: 'paperclip', name: label, label: percent === undefined ? label : t`Attaching… ${percent}%`, onPress: attach };
};
