import { recoveryPage, recoveryText } from '../rules/sheet/recoveryPaper';
import { printHtml } from '../services/platform/print';
import { shareText } from '../services/platform/share';

export const printRecoveryCode = (facts) => printHtml(recoveryPage(facts));

export const shareRecoveryCode = (facts) => shareText(recoveryText(facts));
