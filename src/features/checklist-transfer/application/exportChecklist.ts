import { type ChecklistCsvValues, serializeChecklistCsv } from '@/features/checklist';
import { sortPhases } from '@/features/schedule';
import type { Item, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Services } from '@/shared/ports';

// File systems allow 255 bytes in a name, and a character takes up to four.
const MAX_FILE_STEM_LENGTH = 60;
const RESERVED_CHARACTER_PATTERN = /[\s\\/:*?"<>|#%.]+/g;

/** Lists the items by phase and then by name, with those that have no phase last. */
export function listExportRows(reader: HomeReader, projectId: string): ChecklistCsvValues[] {
  const phases = sortPhases(reader.listRowsBy('phase', 'projectId', projectId));
  const phaseIndexes = new Map<string | null, number>(
    phases.map((phase, index) => [phase.id, index]),
  );
  const getPhaseIndex = (item: Item): number => phaseIndexes.get(item.phaseId) ?? phases.length;

  return [...reader.listRowsBy('item', 'projectId', projectId)]
    .sort(
      (first, second) =>
        getPhaseIndex(first) - getPhaseIndex(second) || first.name.localeCompare(second.name),
    )
    .map(item => ({
      ...item,
      phase: phases[getPhaseIndex(item)]?.name ?? null,
      room: (item.roomId && reader.getRow('room', item.roomId)?.name) || null,
    }));
}

export function getExportFileName(projectName: string): string {
  const characters = [...projectName.replace(RESERVED_CHARACTER_PATTERN, ' ').trim()];
  return `${characters.slice(0, MAX_FILE_STEM_LENGTH).join('') || 'checklist'}.csv`;
}

interface ExportSource {
  reader: HomeReader;
  project: Project;
  currency: string;
  /** The previous export in it is removed. The new one stays, since the receiving app may read it late. */
  outputDirectory: string;
}

export async function exportChecklist(
  { localFiles, share }: Pick<Services, 'localFiles' | 'share'>,
  { reader, project, currency, outputDirectory }: ExportSource,
): Promise<void> {
  const name = getExportFileName(project.name);
  const path = `${outputDirectory}/${name}`;
  await localFiles.remove(outputDirectory);
  await localFiles.write(path, serializeChecklistCsv(listExportRows(reader, project.id), currency));
  await share.shareFile({ path, name, mime: 'text/csv' });
}
