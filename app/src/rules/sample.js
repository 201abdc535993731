import once from 'lodash/once';
import { v5 as uuidFrom } from 'uuid';

const NAMESPACE = '6d0f7b52-6a41-4c0e-9d55-0f3a8f1c2b7e';

// eslint-disable-next-line lingui/no-unlocalized-strings -- surnames
export const TENANTS = ['Baird', 'Costa', 'Devlin', 'Eze', 'Farrow', 'Greer', 'Hale'];

/** The sample's records that lie under no other: its cases, contacts and personal entries. */
const ROOTS = ['harlow', 'quill', 'duval', 'miriam', 'tomas', 'elise', 'dentist', 'leave', ...TENANTS];

export const sampleId = (name) => uuidFrom(name, NAMESPACE);

/** They have fixed ids, by which the sample is found again. */
export const sampleIds = once(() => ROOTS.map(sampleId));

/** Whether a record is one of those, or lies in a sample case. */
export const isSample = ({ id, caseId }) => sampleIds().includes(caseId ?? id);
