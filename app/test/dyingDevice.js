// A device in a process of its own, which syncs the store in `file` and is killed when its progress reaches `step`.
import { openDevice } from './cloud';

const { file, session, step } = JSON.parse(process.argv[2]);

const onProgress = (progress) => progress.step === step && progress.done >= 400 && process.kill(process.pid, 'SIGKILL');

openDevice({ ...session, accountKey: Uint8Array.from(session.accountKey) }, { file }).then((device) => device.sync({ onProgress }));
