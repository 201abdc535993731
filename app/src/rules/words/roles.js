import { fold } from './text';

/** A role is the user's own text, in any language that the planner has spoken to them. */
export const isClientRole = (role) => /^(client[ea]?|(mandant|klient)(in)?|assistit[oa])$/.test(fold(role));
