import type { RecordValues } from '../../src/core/records/record';
import type { FileContents } from '../fakes/fileContents';

/** An invented record. Its dates are relative to the day on which the sample is loaded. */
export interface SampleRecord extends Partial<RecordValues> {
  category: RecordValues['category'];
  title: string;
  /** Negative for an overdue payment. */
  dueInDays?: number;
  /** Days from today, by date field key. */
  dateFields?: Record<string, number>;
  /** When set, the value is updated every month, from this amount to `value`. */
  valueYearAgo?: string;
  createFiles?: () => FileContents[];
}

export const IN_INDIA = { country: 'IN', currency: 'INR' };
export const IN_UK = { country: 'GB', currency: 'GBP' };
export const IN_GERMANY = { country: 'DE', currency: 'EUR' };

export const HOME_ADDRESS = '48 Alder Lane, Madison, WI';
