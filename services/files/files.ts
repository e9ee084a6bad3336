import type { PdfPage } from '@/lib/report/reportLayout';

export type PickFileResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** `presented` means that the share sheet was requested; the system does not report what the user chose. */
export type ShareResult = { status: 'presented' } | { status: 'failed' };

export interface Files {
  /** Opens the document picker. A file above `maxByteCount` is refused without being read. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
  shareCsv: (fileName: string, csvText: string) => Promise<ShareResult>;
  sharePdf: (fileName: string, html: string, page: PdfPage) => Promise<ShareResult>;
  /** Removes the shared files from the app's cache directory. Never throws. */
  deleteCachedExports: () => void;
}
