import basement from '../data/basement.json';
import bathroom from '../data/bathroom.json';
import kitchen from '../data/kitchen.json';
import multiroom from '../data/multiroom.json';
import type { ProjectTemplate, TemplateItem } from './templateSchema';

// A JSON import widens enum values to `string`. The schema test validates these files, which
// keeps parsing out of the app's startup.
const TEMPLATES_BY_KEY = { kitchen, bathroom, basement, multiroom } as Record<
  ProjectTemplate['key'],
  ProjectTemplate
>;

export const PROJECT_TEMPLATES: readonly ProjectTemplate[] = Object.values(TEMPLATES_BY_KEY);

export function getProjectTemplate(key: ProjectTemplate['key']): ProjectTemplate {
  return TEMPLATES_BY_KEY[key];
}

export function listTemplateItems(template: ProjectTemplate): TemplateItem[] {
  return template.phases.flatMap(phase => phase.items);
}

const TEMPLATE_ITEMS_BY_ID = new Map(
  PROJECT_TEMPLATES.flatMap(listTemplateItems).map(item => [item.id, item]),
);

/** Returns undefined for a user-created item, whose `templateItemId` is null. */
export function findTemplateItem(templateItemId: string | null): TemplateItem | undefined {
  return templateItemId === null ? undefined : TEMPLATE_ITEMS_BY_ID.get(templateItemId);
}
