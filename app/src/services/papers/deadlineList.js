import { listDeadlines } from '../planner/deadlines/deadlines';
import { withAdvanceDates } from '../planner/deadlines/ticklers';
import { markOutOfStep } from '../planner/deadlines/ties';
import { listTodos } from '../planner/deadlines/todos';
import { readPaper } from './readPaper';

const MOST_LISTED = 2000;

/** One view of All deadlines: `status` is 'open', 'todo' or 'done'. */
export const readDeadlineList = readPaper(async (db, { status, today }) => {
  const listings = await (status === 'todo' ? listTodos : listDeadlines)(db, { status, limit: MOST_LISTED + 1 });
  return {
    status,
    today,
    listings: await withAdvanceDates(db, await markOutOfStep(db, listings.slice(0, MOST_LISTED))),
    isCut: listings.length > MOST_LISTED,
  };
});
