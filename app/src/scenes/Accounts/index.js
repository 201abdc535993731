import Accounts from './Accounts';
import Ledger from './Ledger';
import LedgerEntryForm from './LedgerEntryForm';

export default { Accounts, Ledger, LedgerEntryForm };
