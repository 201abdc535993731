import { recoveryPage, recoveryText } from '../rules/sheet/recoveryPaper';
import { printHtml } from '../services/platform/outgoing/print';
import { shareText } from '../services/platform/outgoing/share';

export const printRecoveryCode = (facts) => printHtml(recoveryPage(facts));

export const shareRecoveryCode = (facts) => shareText(recoveryText(facts));
