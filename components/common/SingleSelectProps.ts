export type SingleSelectProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Value[];
  getOptionLabel(option: Value): string;
  value?: Value | null;
  onChange(value: NoInfer<Value>): void;
};
