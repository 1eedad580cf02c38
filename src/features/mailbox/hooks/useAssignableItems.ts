import { useMemo } from 'react';

import { isProjectOpen } from '@/features/schedule';
import type { HomeReader } from '@/shared/domain/homeReader';
import {
  isProjectEditable,
  useActiveHomeId,
  useHomeReader,
  useHomes,
  useSyncEngine,
  type HomeDetails,
} from '@/shared/sync';

import type { SuggestedItem } from '../domain/mailMessage';

function listEditableItems(home: HomeDetails, reader: HomeReader): SuggestedItem[] {
  return reader
    .listRows('project')
    .filter(project => isProjectOpen(project) && isProjectEditable(home, project.id))
    .flatMap(project =>
      reader
        .listRowsBy('item', 'projectId', project.id)
        .map(({ id, name, vendor }) => ({ id, name, vendor, projectName: project.name }))
        .sort((first, second) => first.name.localeCompare(second.name)),
    );
}

/** One mailbox serves all of the user's homes. The active home's items come first. */
export function useAssignableItems(): SuggestedItem[] {
  const { data } = useSyncEngine();
  const homes = useHomes();
  const activeHomeId = useActiveHomeId();
  const activeReader = useHomeReader();

  return useMemo(() => {
    const activeHome = homes.find(({ id }) => id === activeHomeId);
    const otherItems = homes
      .filter(home => home !== activeHome)
      .flatMap(home =>
        listEditableItems(home, data.getHome(home.id).reader).map(item => ({
          ...item,
          projectName: `${item.projectName} · ${home.name}`,
        })),
      );
    return [...(activeHome ? listEditableItems(activeHome, activeReader) : []), ...otherItems];
  }, [activeHomeId, activeReader, data, homes]);
}
