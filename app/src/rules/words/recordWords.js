// What every kind of record shares, spelt out for each, since a noun's gender and case change the words around it.
import { select } from '@lingui/core/macro';

export const titleOfNew = (entity) =>
  select(entity, {
    case: 'New case',
    hearing: 'New hearing',
    meeting: 'New meeting',
    deadline: 'New deadline',
    personalEntry: 'New personal entry',
    todo: 'New to-do',
    note: 'New note',
    contact: 'New contact',
    ledgerEntry: 'New ledger entry',
    closedDay: 'New closed day',
    other: 'New record',
  });

export const titleOfEdit = (entity) =>
  select(entity, {
    case: 'Edit case',
    hearing: 'Edit hearing',
    meeting: 'Edit meeting',
    deadline: 'Edit deadline',
    personalEntry: 'Edit personal entry',
    todo: 'Edit to-do',
    note: 'Edit note',
    contact: 'Edit contact',
    ledgerEntry: 'Edit ledger entry',
    closedDay: 'Edit closed day',
    other: 'Edit record',
  });

export const labelOfDelete = (entity) =>
  select(entity, {
    case: 'Delete case',
    hearing: 'Delete hearing',
    meeting: 'Delete meeting',
    deadline: 'Delete deadline',
    personalEntry: 'Delete personal entry',
    todo: 'Delete to-do',
    note: 'Delete note',
    attachment: 'Delete document',
    contact: 'Delete contact',
    ledgerEntry: 'Delete ledger entry',
    closedDay: 'Delete closed day',
    deadlineSet: 'Delete deadline set',
    other: 'Delete record',
  });

export const askToDelete = (entity) =>
  select(entity, {
    case: 'Delete this case?',
    hearing: 'Delete this hearing?',
    meeting: 'Delete this meeting?',
    deadline: 'Delete this deadline?',
    personalEntry: 'Delete this personal entry?',
    todo: 'Delete this to-do?',
    note: 'Delete this note?',
    attachment: 'Delete this document?',
    contact: 'Delete this contact?',
    ledgerEntry: 'Delete this ledger entry?',
    closedDay: 'Delete this closed day?',
    deadlineSet: 'Delete this deadline set?',
    other: 'Delete this record?',
  });

export const tellDeleted = (entity, name) =>
  select(entity, {
    case: `Case deleted: ${name}`,
    hearing: `Hearing deleted: ${name}`,
    meeting: `Meeting deleted: ${name}`,
    deadline: `Deadline deleted: ${name}`,
    personalEntry: `Personal entry deleted: ${name}`,
    todo: `To-do deleted: ${name}`,
    note: `Note deleted: ${name}`,
    attachment: `Document deleted: ${name}`,
    contact: `Contact deleted: ${name}`,
    ledgerEntry: `Ledger entry deleted: ${name}`,
    closedDay: `Closed day deleted: ${name}`,
    deadlineSet: `Deadline set deleted: ${name}`,
    other: `Record deleted: ${name}`,
  });

export const labelOfShowMore = (entity) =>
  select(entity, {
    meeting: 'Show more meetings',
    deadline: 'Show more deadlines',
    todo: 'Show more to-dos',
    note: 'Show more notes',
    ledgerEntry: 'Show more ledger entries',
    other: 'Show more',
  });
