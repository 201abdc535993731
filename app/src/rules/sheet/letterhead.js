import header from '../entities/header';
import { joinParts } from '../words/text';

const linesOf = (text) => (text ?? '').split(/\s*\n\s*/).map((line) => line.trim());

/** The header as it is set out: a heading, the lines under it, the ways to reach the practice, and the logo. */
export const letterheadOf = (values) => {
  const { name, title, practiceName, practiceAddress, phone, email, logo } = values ?? {};
  const [heading, ...practice] = [name, practiceName].filter(Boolean);
  return {
    heading,
    under: joinParts(title, ...practice),
    reach: [...linesOf(practiceAddress), phone, email].filter(Boolean),
    // Anything but a picture held in the value itself would be fetched from wherever it points.
    logo: header.fields.logo.safeParse(logo).data ?? undefined,
  };
};
