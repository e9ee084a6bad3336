import sources from '@/assets/data/sources.json';

export interface Source {
  id: number;
  title: string;
  publisher: string;
  year: number;
  supports: string;
  citation: string;
  url: string;
}

export const SOURCES: readonly Source[] = sources;

export const FULL_DISCLAIMER =
  'BMI is a screening measure, not a diagnosis. It can’t determine body composition, and alone it ' +
  'can’t explain a child’s growth. Talk to a qualified health professional before acting on a result.';
