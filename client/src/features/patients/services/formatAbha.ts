/** `91-1234-5678-9012` */
export function formatAbha(abha: string): string {
  return abha.replace(/^(\d{2})(\d{4})(\d{4})(\d{4})$/, '$1-$2-$3-$4');
}
