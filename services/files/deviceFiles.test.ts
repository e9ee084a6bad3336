import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { contentsByUri } from '@/test/doubles/expoFileSystem';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  contentsByUri.clear();
  shareAsync.mockResolvedValue();
});

it.each([
  [4, 'picked'],
  [3, 'tooLarge'],
])('deletes the cached copy of a 4-byte file under a limit of %i', async (maxByteCount, status) => {
  contentsByUri.set('file:///cache/copy', 'date');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/copy', name: 'weight.csv' }],
  });

  expect(await deviceFiles.pickFile(maxByteCount)).toMatchObject({ status });
  expect(contentsByUri.size).toBe(0);
});

it('reports a dismissed picker as cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile(1)).toEqual({ status: 'cancelled' });
});

it('replaces an earlier export of the same name', async () => {
  await deviceFiles.shareCsv('diary.csv', 'first');

  await deviceFiles.shareCsv('diary.csv', 'second');

  expect(contentsByUri.get(shareAsync.mock.lastCall[0])).toBe('second');
});

it.each([
  ['presented', () => new Promise(() => undefined)],
  ['failed', () => Promise.reject(new Error('No activity'))],
])('reports %s without waiting for the share sheet to close', async (status, openShareSheet) => {
  shareAsync.mockImplementation(openShareSheet);

  expect(await deviceFiles.shareCsv('diary.csv', 'text')).toEqual({ status });
});

it('shares a PDF under the given name', async () => {
  contentsByUri.set('file:///cache/Print/random.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });

  await deviceFiles.sharePdf('report.pdf', '<html>', { width: 595, height: 842, margin: 40 });

  expect(shareAsync.mock.lastCall).toMatchObject([
    'file:///cache/exports/report.pdf',
    { mimeType: 'application/pdf' },
  ]);
});

it('deletes cached exports', async () => {
  await deviceFiles.shareCsv('diary.csv', 'text');

  deviceFiles.deleteCachedExports();

  expect(contentsByUri.size).toBe(0);
});

it('tolerates a second deletion of cached exports', async () => {
  await deviceFiles.shareCsv('diary.csv', 'text');

  deviceFiles.deleteCachedExports();
  deviceFiles.deleteCachedExports();

  expect(contentsByUri.size).toBe(0);
});
