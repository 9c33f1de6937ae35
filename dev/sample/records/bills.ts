import { IN_INDIA,type SampleRecord } from '../sampleRecord';

export const BILL_RECORDS: SampleRecord[] = [{ category: 'bill', title: 'Electricity', paymentAmount: '142.8', dueInDays: 3, tags: ["home"], fields: { institution: 'Four Lakes Power', kind: 'Electricity', accountNumber: '3100457726', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Water', paymentAmount: '64.2', dueInDays: -2, tags: ["home"], fields: { institution: 'City Water Utility', kind: 'Water', accountNumber: 'W-208841', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Gas', paymentAmount: '188.5', dueInDays: 41, recurrence: 'quarterly', tags: ["home"], fields: { institution: 'Four Lakes Power', kind: 'Gas', accountNumber: '3100459013', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Internet', paymentAmount: '70', dueInDays: 22, tags: ["home"], fields: { institution: 'Isthmus Fiber', kind: 'Internet', accountNumber: 'IF-554310', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Family phone plan', paymentAmount: '115', dueInDays: 27, fields: { institution: 'Meadow Mobile', kind: 'Phone', accountNumber: '771204938', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Property tax', paymentAmount: '3420', dueInDays: 75, recurrence: 'semiannual', tags: ["home"], fields: { institution: 'County Treasurer', kind: 'Property or council tax', accountNumber: '0709-154-0312', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Anya’s school fees', paymentAmount: '1350', dueInDays: 48, recurrence: 'quarterly', tags: ["kids"], fields: { institution: 'Willow Creek School', kind: 'School or childcare', accountNumber: 'S-20419', paymentMethod: 'Joint checking' } },
{ category: 'bill', title: 'Pune society charges', ...IN_INDIA, paymentAmount: '13500', dueInDays: 55, recurrence: 'quarterly', fields: { institution: 'Gulmohar Housing Society', kind: 'Service charge', accountNumber: 'B-702' } },
{ category: 'subscription', title: 'Music', paymentAmount: '16.99', dueInDays: 25, fields: { institution: 'Cadence', plan: 'Family', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Films and series', paymentAmount: '15.49', dueInDays: 28, fields: { institution: 'Marquee', plan: 'Standard', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Photo storage', paymentAmount: '99', dueInDays: 190, recurrence: 'yearly', fields: { institution: 'Shoebox', plan: '2 TB', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Newspaper', paymentAmount: '120', dueInDays: 96, recurrence: 'yearly', fields: { institution: 'The Lakeshore Times', plan: 'Digital', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Swimming club', paymentAmount: '135', dueInDays: 62, recurrence: 'quarterly', tags: ["kids"], fields: { institution: 'Eastside Aquatics', plan: 'Junior', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Family domain', paymentAmount: '18', dueInDays: 233, recurrence: 'yearly', fields: { institution: 'Namesake', plan: 'One domain', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Museum membership', paymentAmount: '85', dueInDays: 151, recurrence: 'yearly', fields: { institution: 'City Science Museum', plan: 'Household', paymentMethod: 'Travel Visa' } },
{ category: 'subscription', title: 'Roadside assistance', paymentAmount: '74', dueInDays: 118, recurrence: 'yearly', tags: ["car"], fields: { institution: 'Milepost', plan: 'Plus', paymentMethod: 'Travel Visa' } },];
