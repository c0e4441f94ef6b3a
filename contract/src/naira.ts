// Apart from the schemas, so that a web page can use it without loading them.

/** An amount as a price field holds it: `1024.10`. */
export function nairaDigits(kobo: number): string {
  const digits = String(Math.abs(kobo)).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function formatNaira(kobo: number): string {
  const grouped = nairaDigits(kobo).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${kobo < 0 ? '-' : ''}₦${grouped}`;
}
