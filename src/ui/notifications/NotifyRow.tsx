export function NotifyRow(_props: { isOn: boolean; onChange(isOn: boolean): void }) {
  return null;
}
