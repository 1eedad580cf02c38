import type { components } from '../api/generated/schema';

type Schemas = components['schemas'];

type RowsByEntity = Required<Schemas['EntityRows']>;

export type EntityName = keyof RowsByEntity;

/** Rows grouped by entity, as the API returns them. */
export type EntityRows = { [Entity in EntityName]?: readonly Row<Entity>[] };

export type Row<Entity extends EntityName> = RowsByEntity[Entity][number];

type FieldsByEntity<Operation> = {
  [Entity in EntityName]: Extract<
    Schemas['Change'],
    { entity: Entity; operation: Operation }
  >['fields'];
};

export type CreateFields<Entity extends EntityName> = FieldsByEntity<'create'>[Entity];
export type UpdateFields<Entity extends EntityName> = FieldsByEntity<'update'>[Entity];

export type Home = Row<'home'>;
export type Room = Row<'room'>;
export type Project = Row<'project'>;
export type Phase = Row<'phase'>;
export type Item = Row<'item'>;
export type Professional = Row<'professional'>;
export type LaborEntry = Row<'laborEntry'>;
export type LaborPayment = Row<'laborPayment'>;
export type Expense = Row<'expense'>;
export type BudgetAlert = Row<'budgetAlert'>;
export type Task = Row<'task'>;
export type Note = Row<'note'>;
export type FileDoc = Row<'fileDoc'>;
export type Board = Row<'board'>;
export type InspirationPin = Row<'inspirationPin'>;
export type DateProposal = Row<'dateProposal'>;
export type RecordEntry = Row<'recordEntry'>;
export type Reminder = Row<'reminder'>;
export type ReminderCompletion = Row<'reminderCompletion'>;

export type BudgetAlertKind = Schemas['BudgetAlertKind'];
export type CalcKind = Schemas['CalcKind'];
export type CalcSurface = Schemas['CalcSurface'];
export type ExpenseKind = Schemas['ExpenseKind'];
export type FileKind = Schemas['FileKind'];
export type ItemCategory = Schemas['ItemCategory'];
export type ItemStatus = Schemas['ItemStatus'];
export type PhaseStatus = Schemas['PhaseStatus'];
export type PinKind = Schemas['PinKind'];
export type Plan = Schemas['Plan'];
export type ProjectStatus = Schemas['ProjectStatus'];
export type ProposalStatus = Schemas['ProposalStatus'];
export type RecallStatus = Schemas['RecallStatus'];
export type RecordKind = Schemas['RecordKind'];
export type Role = Schemas['Role'];
export type TemplateKey = Schemas['TemplateKey'];
export type UnitSystem = Schemas['UnitSystem'];

export type Capabilities = Schemas['Capabilities'];
export type HomeListing = Schemas['HomeListing'];
export type Profile = Schemas['Profile'];
