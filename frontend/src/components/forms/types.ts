export interface WhenFieldProps {
  label: string;
  /** `HH:MM` or as typed for a time, `YYYY-MM-DD` for a date; empty when unset. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  optional?: boolean;
  disabled?: boolean;
  /** Lets a form move to a typed value that is wrong. */
  ref?: (input: unknown) => void;
}
