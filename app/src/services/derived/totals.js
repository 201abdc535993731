// The two derivations that share the table `tallies`.
import ledger from './ledger';
import tallies from './tallies';

export default {
  schema: [...ledger.schema, ...tallies.schema],
  update: async (tx, changes) => {
    await ledger.update(tx, changes);
    await tallies.update(tx, changes);
  },
};
