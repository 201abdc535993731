import BackupList from './BackupList';
import OpenBackupFile from './OpenBackupFile';
import RestorePreview from './RestorePreview';
import SaveBackupFile from './SaveBackupFile';

export default { BackupList, OpenBackupFile, RestorePreview, SaveBackupFile };
