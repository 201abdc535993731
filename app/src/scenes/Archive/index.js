import ArchiveCase from './ArchiveCase';

export default { ArchiveCase };
