export function ProSection() {
  return null;
}
