// Bürgerliches Gesetzbuch §§ 187, 188 and 193, and Zivilprozessordnung § 222. The holidays are those at the receiving court's seat.
import { periods, sets } from '../periods/germany.js';
import { ANY_CLOSED, DAYS_OFF } from './kinds.js';

export default {
  id: 'germany',
  name: 'Germany',
  hint: 'BGB and ZPO. Choose the Land or town of the receiving court’s seat.',
  regions: ['DE'],
  hasLocalHolidays: true,
  forward: { movesPast: DAYS_OFF, rule: '§ 222(2) ZPO, § 193 BGB' },
  backward: { clear: { units: ['days', 'weeks', 'months', 'years'], rule: 'BGH XII ZB 427/11' }, movesPast: ANY_CLOSED, unsettled: true },
  kinds: {
    limitation: { forward: { movesPast: DAYS_OFF, rule: '§ 193 BGB, by analogy' } },
    criminal: { forward: { movesPast: DAYS_OFF, rule: '§ 43(2) StPO' } },
  },
  chainsFromMovedDay: true,
  periods,
  sets,
};
