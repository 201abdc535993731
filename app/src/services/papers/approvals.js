/** The name under which this device keeps the entries that the user has approved for a case's statement. */
export const approvalsOf = (caseId) => `statement ${caseId}`;

export const forgetApprovals = (tx) => tx.all('DELETE FROM meta WHERE name LIKE ?', [approvalsOf('%')]);
