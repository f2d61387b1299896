export interface DateTimeFieldProps {}
export function DateTimeField(_props: DateTimeFieldProps): null {
  return null;
}
