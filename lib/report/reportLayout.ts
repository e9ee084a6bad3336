import { PALETTES } from '@/lib/theme/colors';

/** Dimensions in points (1/72 inch). */
export interface PdfPage {
  width: number;
  height: number;
  margin: number;
}

const PAGE_MARGIN = 40;
const A4_PAGE: PdfPage = { width: 595, height: 842, margin: PAGE_MARGIN };
const LETTER_PAGE: PdfPage = { width: 612, height: 792, margin: PAGE_MARGIN };
const LETTER_REGIONS = ['US', 'CA', 'MX'];

export function getPdfPage(regionCode: string | null): PdfPage {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_PAGE : A4_PAGE;
}

const { primary, muted, border, accent, accentText, surfaceVariant } = PALETTES.light;

/** System fonts only, because the iOS print view cannot load bundled assets. */
export const REPORT_STYLESHEET = `
  @page { margin: ${PAGE_MARGIN}pt; }
  body { margin: 0; color: ${primary}; font: 12px/1.45 -apple-system, Roboto, Arial, sans-serif; -webkit-print-color-adjust: exact; }
  header { padding-bottom: 10px; border-bottom: 3px solid ${accent}; }
  header strong { color: ${accentText}; }
  h1 { margin: 2px 0; font-size: 26px; overflow-wrap: anywhere; }
  h2 { margin: 20px 0 8px; font-size: 15px; break-after: avoid; }
  p, ul { margin: 4px 0; }
  ul { padding-left: 16px; }
  dl { display: flex; flex-wrap: wrap; gap: 6px; margin: 0; }
  dl div { flex: 1 0 28%; padding: 8px 12px; border-radius: 10px; background: ${surfaceVariant}; }
  dt, th { color: ${muted}; font-size: 10px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase; }
  dd { margin: 0; font-size: 14px; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 4px 8px 4px 0; border-bottom: 1px solid ${border}; text-align: left; }
  tr, section { break-inside: avoid; }
`;
