// What leaves the planner for another app. Users' text must stay text in a mail header or a path.
import { t } from '@lingui/core/macro';
import deburr from 'lodash/deburr';
import { email } from '../entities/fields';
import { Refusal } from '../refusal';

const LONGEST_FILE_NAME = 60;

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** A name that is safe in a path, a URL and a mail header. A long one keeps its start, where its date belongs, and its extension. */
export const plainFileName = (name) => {
  const [, stem, extension = ''] = /^(.*?)(\.\w+)?$/.exec(deburr(name).replace(/[^\w.-]+/g, '-'));
  return `${
    stem
      .replace(/^[.-]+/, '')
      .slice(0, LONGEST_FILE_NAME)
      .replace(/[.-]+$/, '') || 'file'
  }${extension}`;
};

export const addressFault = (addresses) => {
  const wrong = addresses.find((address) => !email.safeParse(address).data);
  return wrong === undefined ? undefined : t`“${{ address: oneLine(wrong) }}” is not an e-mail address. Enter one like name@example.com.`;
};

export const checkMail = ({ to = [], subject, attachments = [], ...bodies }) => {
  const fault = addressFault(to);
  if (fault) throw new Refusal(fault);
  return { ...bodies, to: to.map((address) => email.parse(address)), subject: oneLine(subject), attachments };
};
