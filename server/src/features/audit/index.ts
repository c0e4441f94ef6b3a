import type { Feature } from '../../feature';
import { auditDaily } from './auditing';

export { auditBooks, latestAudit, type AuditResult } from './auditing';

export const auditFeature: Feature = {
  sweeps: [{ name: 'daily audit', everySeconds: 600, run: auditDaily }],
};
