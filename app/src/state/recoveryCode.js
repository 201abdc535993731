import { recoveryPage, recoveryText } from '../rules/sheet/recoveryPaper';
import { printHtml } from '../services/print';
import { shareText } from '../services/share';

export const printRecoveryCode = (facts) => printHtml(recoveryPage(facts));

export const shareRecoveryCode = (facts) => shareText(recoveryText(facts));
