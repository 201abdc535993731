import Accounts from './Accounts';
import Agenda from './Agenda';
import Archive from './Archive';
import Attention from './Attention';
import Backups from './Backups';
import Cases from './Cases';
import Cloud from './Cloud';
import Contacts from './Contacts';
import Counting from './Counting';
import DailySheet from './DailySheet';
import Deadlines from './Deadlines';
import Device from './Device';
import Export from './Export';
import Header from './Header';
import Hearings from './Hearings';
import Import from './Import';
import Lock from './Lock';
import Meetings from './Meetings';
import Notes from './Notes';
import Papers from './Papers';
import Personal from './Personal';
import Review from './Review';
import Settings from './Settings';
import Trash from './Trash';

/** Every screen, by its route name. */
export default {
  ...Accounts,
  ...Agenda,
  ...Archive,
  ...Attention,
  ...Backups,
  ...Cases,
  ...Cloud,
  ...Contacts,
  ...DailySheet,
  ...Deadlines,
  ...Device,
  ...Header,
  ...Hearings,
  ...Import,
  ...Meetings,
  ...Notes,
  ...Counting,
  ...Export,
  ...Lock,
  ...Papers,
  ...Personal,
  ...Review,
  ...Settings,
  ...Trash,
};
