export { TEMPLATE_APPEARANCES } from './components/templateAppearance';
export {
  findTemplateItem,
  getProjectTemplate,
  listTemplateItems,
  PROJECT_TEMPLATES,
} from './domain/catalog';
export type { ProjectTemplate, TemplateItem } from './domain/templateSchema';
export { default as templatesStrings } from './locales/en.json';
