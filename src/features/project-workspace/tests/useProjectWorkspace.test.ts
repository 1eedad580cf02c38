import { buildRow, renderHookWithHome } from '../../../../dev/testing';
import type { ProjectTabName } from '../components/projectTabs';
import { useProjectWorkspace } from '../hooks/useProjectWorkspace';

const PROJECT = buildRow('project', {});
const PHASE = buildRow('phase', { projectId: PROJECT.id });

test.each<[ProjectTabName, string[]]>([
  ['schedule', ['Export to calendar']],
  ['checklist', ['Import CSV', 'Export CSV']],
  ['notes', []],
])('the menu of the %s tab has the transfer actions %j', async (tab, expectedLabels) => {
  const { result } = await renderHookWithHome(
    () => useProjectWorkspace({ projectId: PROJECT.id, tab }),
    { rows: { project: [PROJECT], phase: [PHASE] } },
  );

  const labels = result.current.menuActions.map(action => action.label);

  expect(labels.filter(label => /^(Import|Export) /.test(label))).toEqual(expectedLabels);
});
