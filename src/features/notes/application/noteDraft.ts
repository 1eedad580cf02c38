import { createStore, type StoreApi } from 'zustand/vanilla';

export const AUTOSAVE_DELAY_MS = 1000;

export interface NoteDraftState {
  text: string;
  status: 'saved' | 'pending' | 'failed';
}

/** Stores `body`, and resolves to whether that succeeded. `baseBody` is null for a new note. */
type WriteBody = (body: string, baseBody: string | null) => Promise<boolean>;

/** The text in the editor, saved after each pause in typing. It has no React. */
export class NoteDraft {
  readonly state: StoreApi<NoteDraftState>;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  private lastSave = Promise.resolve(true);

  constructor(
    /** The stored body that the text derives from; null until a new note is first saved. */
    private baseBody: string | null,
    private readonly writeBody: WriteBody,
  ) {
    this.state = createStore<NoteDraftState>(() => ({ text: baseBody ?? '', status: 'saved' }));
  }

  get isNew(): boolean {
    return this.baseBody === null;
  }

  setText(text: string): void {
    this.state.setState(({ status }) => ({
      text,
      status: status === 'failed' ? 'failed' : 'pending',
    }));
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = setTimeout(() => this.save(), AUTOSAVE_DELAY_MS);
  }

  /** Saves without waiting for a pause. Saves run in order, so each has the previous as its base. */
  save(): Promise<boolean> {
    clearTimeout(this.autosaveTimer);
    this.lastSave = this.lastSave.then(() => this.writeText());
    return this.lastSave;
  }

  /** Shows a remote `body`. Unsaved text keeps its old base, so the server detects the conflict. */
  acceptRemoteBody(body: string): void {
    if (this.state.getState().status !== 'saved') return;
    this.baseBody = body;
    this.state.setState({ text: body });
  }

  /** Drops the unsaved text. */
  discard(): void {
    clearTimeout(this.autosaveTimer);
    this.state.setState({ text: this.baseBody ?? '', status: 'saved' });
  }

  private async writeText(): Promise<boolean> {
    const { text } = this.state.getState();
    const hasChanges = this.isNew ? text.trim() !== '' : text !== this.baseBody;
    if (hasChanges) {
      if (!(await this.writeBody(text, this.baseBody))) {
        this.state.setState({ status: 'failed' });
        return false;
      }
      this.baseBody = text;
    }
    this.state.setState(state => ({ status: state.text === text ? 'saved' : 'pending' }));
    return true;
  }
}
