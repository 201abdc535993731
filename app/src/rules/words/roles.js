import { t } from '@lingui/core/macro';
import { fold } from './text';

const CLIENT = /^(client[ea]?|(mandant|klient)(in)?|assistit[oa])$/;

/** A role is the user's own text, in any language that the planner has spoken to them. */
export const isClientRole = (role) => CLIENT.test(fold(role)) || fold(role) === fold(t`Client`);
