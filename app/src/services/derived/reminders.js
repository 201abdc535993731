import { REMINDS, REMINDS_AT } from '../store/schema/device';

export default { schema: [`CREATE INDEX recordsByReminder ON records (${REMINDS_AT}) WHERE ${REMINDS}`] };
