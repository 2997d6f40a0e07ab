import { z } from 'zod';
import { MAX_FORM_DAYS } from '../limits.js';
import { countDays } from '../periods.js';
import { day, oneOf } from './fields.js';

export const FORM_NAMES = {
  machines: 'Machine management list',
  'pre-work': 'Pre-work inspection list',
  monthly: 'Monthly inspection list',
  guidance: 'Inspection guidance results',
  'qr-codes': 'Machine QR codes',
};

export const PAPER_NAMES = { a4: 'A4', letter: 'Letter' };

// Chosen labels are named in the URL, and proxies refuse one much over 8,000 characters.
const MAX_CHOSEN_LABELS = 500;

/** Why these two days are not a form's period, or null when they are. */
function findPeriodProblem({ from, to }) {
  if (from === undefined && to === undefined) return null;
  if (!day.safeParse(from).success) return 'The first day (from) must be a date such as 2027-01-01.';
  if (!day.safeParse(to).success) return 'The last day (to) must be a date such as 2027-01-31.';
  if (from > to) return "The last day can't be before the first day.";
  if (from < '2000' || to >= '2200') return 'Choose days from the year 2000 to 2199.';
  const days = countDays(from, to);
  return days > MAX_FORM_DAYS
    ? `A form covers at most ${MAX_FORM_DAYS} days, and this range has ${days}.`
    : null;
}

/** With neither day, a form covers this month so far. With no `qr_codes`, every machine gets a label. */
export const formQuerySchema = z
  .object({
    from: z.string().optional(),
    to: z.string().optional(),
    paper: oneOf(PAPER_NAMES).default('a4'),
    spreadsheet: z.stringbool('spreadsheet must be true or false.').optional(),
    qr_codes: z
      .string()
      .min(1, 'Choose at least one machine.')
      .refine(
        (codes) => codes.split(',').length <= MAX_CHOSEN_LABELS,
        `Choose at most ${MAX_CHOSEN_LABELS} machines at a time, or all of them.`,
      )
      .optional(),
  })
  .superRefine((query, context) => {
    const problem = findPeriodProblem(query);
    if (problem) context.addIssue(problem);
  });

export const formFileName = ({ form, format, from, to }) =>
  `${form === 'qr-codes' ? form : `${form}_${from}_${to}`}.${format}`;
