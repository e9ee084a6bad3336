import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { waitForDelay } from '@/lib/async/timers';
import type { PdfPage } from '@/lib/report/reportLayout';

import type { Files, PickFileResult, ShareResult } from './files';

const CSV_TYPE: SharingOptions = {
  mimeType: 'text/csv',
  UTI: 'public.comma-separated-values-text',
};
const PDF_TYPE: SharingOptions = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const FAILED = { status: 'failed' } as const;

/** A share sheet that cannot open rejects within this time. On iOS an open one may never settle. */
const SHARE_FAILURE_WINDOW_MS = 500;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns a handle to a file that does not exist yet. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

async function presentShareSheet(file: File, fileType: SharingOptions): Promise<ShareResult> {
  await Promise.race([shareAsync(file.uri, fileType), waitForDelay(SHARE_FAILURE_WINDOW_MS)]);
  return { status: 'presented' };
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  // Android providers label CSV inconsistently, so any type is accepted and the content decides.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', fileName: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

async function shareCsv(fileName: string, csvText: string): Promise<ShareResult> {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(csvText);
  return presentShareSheet(file, CSV_TYPE);
}

async function sharePdf(
  fileName: string,
  html: string,
  { width, height, margin }: PdfPage,
): Promise<ShareResult> {
  // `margins` applies on iOS; Android reads the margin from the document's `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const file = prepareExportFile(fileName);
  new File(uri).move(file);
  return presentShareSheet(file, PDF_TYPE);
}

function deleteCachedExports(): void {
  try {
    getExportDirectory().delete();
  } catch {
    // `delete` throws if nothing was exported. After any other failure the next launch retries.
  }
}

export const deviceFiles: Files = {
  pickFile: (maxByteCount) => pickFile(maxByteCount).catch(() => FAILED),
  shareCsv: (fileName, csvText) => shareCsv(fileName, csvText).catch(() => FAILED),
  sharePdf: (fileName, html, page) => sharePdf(fileName, html, page).catch(() => FAILED),
  deleteCachedExports,
};
