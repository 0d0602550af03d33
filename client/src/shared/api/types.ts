import type { components } from './generated';

export type Schemas = components['schemas'];
export type Permission = Schemas['Facility']['permissions'][number];
export type Role = Schemas['Facility']['role'];

export interface Page<Row> {
  results: Row[];
  next: string | null;
}
