/** A value as storage gave it. It is parsed on first use, since most of the history is never opened. */
export class SavedJson {
  private parsed: unknown;

  constructor(private text: string | null) {}

  read(): unknown {
    if (this.text !== null) {
      this.parsed = JSON.parse(this.text);
      this.text = null;
    }
    return this.parsed;
  }

  /** For a table whose parsing is put off: a cut one must stop the launch, not a screen. */
  requireWholeTable(): void {
    if (this.text !== null && !this.text.endsWith('}')) throw new Error('Saved data is damaged.');
  }

  /** Whether `value` is the very one that `read` gave. */
  gave(value: unknown): boolean {
    return this.text === null && value === this.parsed;
  }

  toJSON(): unknown {
    return this.read();
  }
}
