import { SUMMARY_LENGTHS } from '@dogear/contract';
import type { SummaryLength } from '@dogear/contract';

export const SUMMARY_LENGTH_NAMES: Record<SummaryLength, string> = {
  short: 'Short',
  medium: 'Medium',
  detailed: 'Detailed',
};

export const SUMMARY_LENGTH_CHOICES = SUMMARY_LENGTHS.map((value) => ({
  value,
  label: SUMMARY_LENGTH_NAMES[value],
}));
