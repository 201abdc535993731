import RecentlyDeleted from './RecentlyDeleted';

export default { RecentlyDeleted };
