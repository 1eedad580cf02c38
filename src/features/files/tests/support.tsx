import { act, fireEvent, screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { FileDoc } from '@/shared/domain/entities';

import { HttpError, type ApiRequest } from '../../../../dev/inMemoryApi/routeTypes';
import { buildRow, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import type { RenderedApp, RenderOptions } from '../../../../dev/testing/render';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { FilesTab } from '../components/FilesTab';
import { useUploadQueue } from '../hooks/useUploadQueue';
import { FilePreviewScreen } from '../screens/FilePreviewScreen';

export const project = buildRow('project');
export const PERMIT = { name: 'Permit.pdf', mime: 'application/pdf', content: '%PDF permit' };
export const SERVER_CONTENT = 'content without metadata';
const DOWNLOAD_URL = 'https://storage.example.com/file';

function FilesTabWithQueue(): ReactNode {
  useUploadQueue();
  return <FilesTab projectId={project.id} />;
}

function FilePreviewWithGestures(props: ComponentProps<typeof FilePreviewScreen>): ReactNode {
  return (
    <GestureHandlerRootView>
      <FilePreviewScreen {...props} />
    </GestureHandlerRootView>
  );
}

/** Accepts every upload, and answers every download with `SERVER_CONTENT`. */
export function acceptUploads({ api, services }: TestDevice): void {
  services.localFiles.sources.set(DOWNLOAD_URL, Buffer.from(SERVER_CONTENT));
  api.setRoute('GET /files/*', () => ({ url: DOWNLOAD_URL }));
  api.setRoute('POST /files', ({ query }) => {
    const files = api.readRows(TEST_HOME_ID).fileDoc ?? [];
    const file = files.find(({ id }) => id === query.rowId);
    if (!file) throw new HttpError(404, 'row_not_found');
    const storageKey = `key-${file.id}`;
    api.writeRows(TEST_HOME_ID, { fileDoc: [{ ...file, storageKey }] });
    return { storageKey, revision: Number.MAX_SAFE_INTEGER };
  });
}

export function failUploads({ api }: TestDevice, status: number, code: string): void {
  api.setRoute('POST /files', () => {
    throw new HttpError(status, code);
  });
}

export function listUploads({ api }: TestDevice): ApiRequest[] {
  return api.requests.filter(({ method, path }) => method === 'POST' && path === '/files');
}

export function getFile(device: TestDevice): FileDoc {
  return device.reader.listRows('fileDoc')[0]!;
}

export function listLocalContents({ services }: TestDevice): string[] {
  return [...services.localFiles.contents.values()].map(bytes => Buffer.from(bytes).toString());
}

export function renderFilesTab(options: RenderOptions = {}): Promise<RenderedApp> {
  return renderWithHome(<FilesTabWithQueue />, {
    screens: { Paywall: null, FilePreview: FilePreviewWithGestures },
    ...options,
    rows: { project: [project], ...options.rows },
  });
}

export async function restartApp(device: TestDevice): Promise<RenderedApp> {
  screen.unmount();
  await device.restart();
  return renderFilesTab({ device });
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function chooseSource(label: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Add a file' }));
  const modal = screen.UNSAFE_getByProps({ statusBarTranslucent: true });
  fireEvent.press(screen.getByRole('button', { name: label }));
  // iOS runs the action once the sheet is dismissed.
  fireEvent(modal, 'dismiss');
  await advanceTime(0);
}

export async function addFile(device: TestDevice, file = PERMIT): Promise<void> {
  device.services.pickers.setPickedFile(file);
  await chooseSource('Choose a file');
}
