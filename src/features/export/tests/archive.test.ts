import { strFromU8, unzipSync, type Unzipped } from 'fflate';

import type { EntityRows } from '@/shared/domain/entities';

import { createFakeLocalFiles } from '../../../../dev/localFiles.fake';
import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { writeArchive, type ArchiveRequest, type MissingFile } from '../application/writeArchive';
import { SLICE_BYTES } from '../application/zipWriter';
import { createPathAllocator } from '../domain/archivePaths';
import { createReportContext } from './reportContext';

interface WrittenArchive {
  entries: Unzipped;
  missingFiles: MissingFile[];
  appendSizes: number[];
}

/** `contents` holds the bytes that can be fetched, by row id. */
async function writeTestArchive(
  rows: EntityRows,
  contents: Record<string, Uint8Array> = {},
  overrides: Partial<ArchiveRequest> = {},
): Promise<WrittenArchive> {
  const localFiles = createFakeLocalFiles();
  Object.entries(contents).forEach(([id, bytes]) => localFiles.contents.set(id, bytes));
  const append = jest.spyOn(localFiles, 'append');
  const missingFiles = await writeArchive({
    reader: createHomeReader(rows),
    reportContext: createReportContext(),
    localFiles,
    resolveFile: async row => {
      if (!(row.id in contents)) throw new Error(`No content for row ${row.id}`);
      return { path: row.id, name: 'name' in row ? row.name : 'Photo.jpg', mime: row.mime };
    },
    outputPath: 'archive.zip',
    onProgress: () => undefined,
    signal: new AbortController().signal,
    ...overrides,
  });
  return {
    entries: unzipSync(new Uint8Array(await localFiles.readBytes('archive.zip'))),
    missingFiles,
    appendSizes: append.mock.calls.map(([, content]) => content.length),
  };
}

const project = buildRow('project');
const file = buildRow('fileDoc', { projectId: project.id, storageKey: 'key' });
const FILE_PATH = 'files/Kitchen remodel/receipt.pdf';
const LARGE_CONTENT = Uint8Array.from({ length: SLICE_BYTES * 2.5 }, (_, index) => index % 251);

it('holds each row without its sync fields', async () => {
  const task = buildRow('task', { title: 'Crème 🔨' });
  const expected = { ...task, revision: undefined, timestamps: undefined, deletedAt: undefined };
  const { entries } = await writeTestArchive({ task: [task] });
  expect(JSON.parse(strFromU8(entries['data/task.json']!))).toEqual([expected]);
});

it.each([
  ['a file of several slices', LARGE_CONTENT],
  ['an empty file', new Uint8Array()],
])('holds the exact bytes of %s', async (_, bytes) => {
  const rows = { project: [project], fileDoc: [file] };
  const { entries } = await writeTestArchive(rows, { [file.id]: bytes });
  expect(entries[FILE_PATH]?.join()).toBe(bytes.join());
});

it('appends at most one slice at a time', async () => {
  const { appendSizes } = await writeTestArchive({ fileDoc: [file] }, { [file.id]: LARGE_CONTENT });
  expect(Math.max(...appendSizes)).toBe(SLICE_BYTES);
});

it('maps a photo pin to its path under its board', async () => {
  const board = buildRow('board');
  const pin = buildRow('inspirationPin', { boardId: board.id, kind: 'photo' });
  const link = buildRow('inspirationPin', { boardId: board.id });
  const rows = { board: [board], inspirationPin: [pin, link] };
  const { entries } = await writeTestArchive(rows, { [pin.id]: new Uint8Array([1]) });
  expect(JSON.parse(strFromU8(entries['data/filePaths.json']!))).toEqual([
    { id: pin.id, path: 'inspiration/Ideas/Photo.jpg' },
  ]);
});

describe('files that cannot be fetched', () => {
  const unsentFile = buildRow('fileDoc', { name: 'permit.pdf' });
  const rows = { fileDoc: [file, unsentFile] };

  it('are returned with the reason', async () => {
    expect((await writeTestArchive(rows)).missingFiles).toMatchObject([
      { name: 'receipt.pdf', reason: 'downloadFailed' },
      { name: 'permit.pdf', reason: 'notUploaded' },
    ]);
  });

  it('are listed inside the archive', async () => {
    const { entries } = await writeTestArchive(rows);
    expect(strFromU8(entries['missing-files.txt']!)).toMatch(/^receipt\.pdf: .*\npermit\.pdf: /);
  });
});

it('fetches no further file after an abort', async () => {
  const controller = new AbortController();
  const resolveFile = jest.fn(() => {
    controller.abort();
    return Promise.reject(new Error('Download failed'));
  });
  const rows = { fileDoc: [file, buildRow('fileDoc')] };
  await writeTestArchive(rows, {}, { resolveFile, signal: controller.signal });
  expect(resolveFile).toHaveBeenCalledTimes(1);
});

describe('createPathAllocator', () => {
  it.each([
    ['../../receipt.pdf', 'files/__.._receipt.pdf'],
    ['1/2" valve: spec?.pdf', 'files/1_2_ valve_ spec_.pdf'],
    ['CON.txt', 'files/_CON.txt'],
    ['..', 'files/_'],
    [`${'a'.repeat(196)}.pdf`, `files/${'a'.repeat(56)}.pdf`],
  ])('gives %s a safe path', (name, expected) => {
    expect(createPathAllocator()('files', name)).toBe(expected);
  });

  it('numbers names that differ only in case', () => {
    const allocatePath = createPathAllocator();
    expect(['Scan.pdf', 'scan.pdf'].map(name => allocatePath('files', name))).toEqual([
      'files/Scan.pdf',
      'files/scan (2).pdf',
    ]);
  });
});
