import type { Instant } from '@arts-events/domain/records';

export interface LeaseTables {
  leases: { name: string; holder: string; expires_at: Instant };
}
