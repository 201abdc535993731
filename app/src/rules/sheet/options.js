import uniq from 'lodash/uniq';
import { z } from 'zod';
import { email, LIMITS, text } from '../entities/fields';
import { addressFault } from './outgoing';
import { paperIn } from './paper';

export const SHEET_OPTIONS_SETTING = 'sheetOptions';

/** What the user has chosen on this device, over what suits its region. */
export const sheetOptions = (chosen, region) => ({
  groupBy: 'time',
  paper: paperIn(region),
  withNotes: true,
  compact: false,
  roomToWrite: false,
  withDeadlines: false,
  recipients: [],
  ...chosen,
});

// As mail programs copy an address, whose name may hold a comma: Roe, Jane <jane@example.com>, or "Roe, Jane" <jane@example.com>.
const NAMED_ADDRESS = /(?:^|[,;\n])(?:\s*"[^"]*"\s*|[^;\n<>@"]*)(<[^<>]*>)/g;

const addressesIn = (typed) =>
  uniq(
    (typed ?? '')
      .replace(NAMED_ADDRESS, ' $1 ')
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map((address) => email.safeParse(address).data ?? address)
  );

export const recipientsSchema = z.object({
  recipients: text(LIMITS.paragraph)
    .transform(addressesIn)
    .superRefine((addresses, context) => {
      const message = addressFault(addresses);
      if (message) context.addIssue({ code: 'custom', message });
    }),
});
