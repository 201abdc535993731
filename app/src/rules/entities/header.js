import { email, text } from './fields';

/** There is one header, with the same id on every device. */
export const HEADER_ID = '00000000-0000-4000-8000-000000000001';

export default {
  label: 'header',
  fields: { name: text(), title: text(), practiceName: text(), practiceAddress: text(500), phone: text(50), email, logo: text(200000) },
  title: () => 'Planner header',
};
