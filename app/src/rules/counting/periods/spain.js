// The Ley de Enjuiciamiento Civil and the Código Civil in their text of February 2025.
import { after, LIMITATION, period } from './describe.js';

const SERVED = 'Served on';
const NOTIFIED = 'Notified on';
const PASSED_ON = 'Traslado given on';

/** No period of the LEC can be extended: article 134. */
const plazo = (id, name, article, days, trigger, more) =>
  period(id, name, `art. ${article} LEC`, after(days, 'court-days'), trigger, { critical: true, ...more });

export const periods = [
  plazo('es-contestacion', 'Contestación (ordinario)', 404, 20, SERVED, { also: 'demanda defence answer' }),
  plazo('es-contestacion-verbal', 'Contestación (verbal)', 438, 10, SERVED, { also: 'demanda defence answer' }),
  plazo('es-reconvencion', 'Contestación a la reconvención', 407, 20, NOTIFIED, { also: 'counterclaim' }),
  plazo('es-prueba', 'Proposición de prueba (verbal)', 438, 5, NOTIFIED, { holds: { from: '2025-04-03' }, also: 'evidence' }),
  plazo('es-declinatoria', 'Declinatoria', 64, 10, SERVED, { also: 'jurisdiction', note: 'It suspends the time to answer.' }),
  plazo('es-monitorio', 'Oposición al monitorio', 815, 20, 'Payment demanded on', { also: 'payment order' }),
  period('es-demanda-monitorio', 'Demanda tras el monitorio', 'art. 818 LEC', after(1, 'months'), PASSED_ON, { critical: true }),
  plazo('es-reposicion', 'Reposición', 452, 5, NOTIFIED, { also: 'recurso de' }),
  plazo('es-revision', 'Revisión', '454 bis', 5, NOTIFIED, { also: 'recurso de' }),
  plazo('es-apelacion', 'Apelación', 458, 20, NOTIFIED, {
    also: 'recurso de appeal',
    note: 'It includes the grounds, and since 20 March 2024 is filed at the appeal court.',
  }),
  plazo('es-oposicion-apelacion', 'Oposición a la apelación', 461, 10, PASSED_ON, { also: 'impugnación cross appeal' }),
  plazo('es-casacion', 'Casación', 479, 20, NOTIFIED, { also: 'recurso de appeal' }),
  plazo('es-oposicion-casacion', 'Oposición a la casación', 485, 20, PASSED_ON),
  plazo('es-oposicion-ejecucion', 'Oposición a la ejecución', 556, 10, NOTIFIED, { also: 'enforcement' }),
  period('es-caducidad', 'Caducidad de la acción ejecutiva', 'art. 518 LEC', after(5, 'years'), 'Judgment final on', LIMITATION),
  period('es-prescripcion', 'Prescripción', 'art. 1964 Código Civil', after(5, 'years'), 'Enforceable on', {
    ...LIMITATION,
    holds: { from: '2015-10-07' },
    note: 'A demand interrupts it. Catalonia has other periods.',
  }),
  period('es-prescripcion-danos', 'Prescripción (extracontractual)', 'art. 1968 Código Civil', after(1, 'years'), 'Harm known on', LIMITATION),
];

export const sets = [{ id: 'es-demanda', name: 'Tras la demanda (ordinario)', periods: ['es-declinatoria', 'es-contestacion'] }];
