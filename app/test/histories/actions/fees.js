// Mark paid, in full and in part.
import { paymentsOf, unpaidOf } from '../../../src/rules/money/fees';
import { addPayment, markPaid, removePayment } from '../../../src/services/planner/fees';
import { doing, on, oneOf } from './picking';

// Now and then two devices record the same payment, or one device two that are alike.
const USUAL_DAY = '2027-05-03';

const paying = (amountOf) =>
  on(unpaidOf, async (shown, user) => {
    const payment = { date: user.choice % 3 ? user.world.nextDate() : USUAL_DAY, amountMinor: amountOf(unpaidOf(shown), user) };
    user.typed.others.push(`${payment.amountMinor} on ${payment.date}`);
    const key = await user.write((draft) => markPaid(draft, shown.id, payment));
    return {
      pays: [shown.id, payment.amountMinor],
      undo: (later) => doing(later, (draft) => removePayment(draft, shown.id, key), { pays: [shown.id, -payment.amountMinor] }),
    };
  });

export default {
  markPaid: paying((unpaid) => unpaid),
  payInPart: paying((unpaid, user) => oneOf(user, [1, Math.ceil(unpaid / 3)])),
  removePayment: on(
    (record) => paymentsOf(record).length,
    (shown, user) => {
      const { key, amountMinor } = oneOf(user, paymentsOf(shown));
      return doing(user, (draft) => removePayment(draft, shown.id, key), {
        pays: [shown.id, -amountMinor],
        undo: (later) => doing(later, (draft) => addPayment(draft, shown.id, key), { pays: [shown.id, amountMinor] }),
      });
    }
  ),
};
