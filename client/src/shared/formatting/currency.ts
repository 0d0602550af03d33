/** `₹1,25,000`, with paise only when there are some: `₹1,25,000.50`. */
export function formatCurrency(amount: string | number): string {
  const [rupees = '', paise] = Math.abs(Number(amount)).toFixed(2).split('.');
  const groupedRupees = rupees.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const sign = Number(amount) < 0 ? '−' : '';
  return `${sign}₹${groupedRupees}${paise === '00' ? '' : `.${paise}`}`;
}

/** The text with which an amount from the API prefills an input. */
export function formatAmountInput(amount: string): string {
  return amount.replace(/\.00$/, '');
}
