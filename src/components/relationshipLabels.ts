import type { Relationship } from '../core/profiles/profile';

export const RELATIONSHIP_LABELS: Record<Relationship, string> = {
  owner: 'Owner',
  partner: 'Partner',
  child: 'Child',
  dependent: 'Dependent',
  household: 'Household',
};
