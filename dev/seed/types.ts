import type {ApiClient} from './ApiClient';

export type DemoUserName = 'nia' | 'theo' | 'priya' | 'marta' | 'jonas';

export interface DemoBand {
  bandId: string;
  /** nia and theo are admins. */
  users: Record<DemoUserName, ApiClient>;
}

/** Adds one feature's demo data. It finds what earlier steps added through the list operations. */
export type SeedStep = (band: DemoBand) => Promise<void>;
