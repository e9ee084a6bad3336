import type { Files, ShareResult } from '@/services/files/files';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function downloadText(fileName: string, text: string): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  return { status: 'presented' };
}

/** A download stands in for the share sheet. A PDF is downloaded as the HTML that a phone would print. */
export const browserFiles: Files = {
  async pickFile(maxByteCount) {
    const file = await openFileDialog();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return {
      status: 'picked',
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareCsv: downloadText,
  sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html),
  deleteCachedExports: () => undefined,
};
