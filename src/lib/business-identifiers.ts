const sumDigits = (value: number) => Math.floor(value / 10) + (value % 10);

/** Applies the Luhn check to 14 digits, and refuses the all-zero number that would pass it. */
export function isValidSiret(text: string): boolean {
  const siret = text.replace(/\s/g, '');
  const sum = [...siret].reduce(
    (total, digit, index) => total + sumDigits(Number(digit) * (index % 2 === 0 ? 2 : 1)),
    0,
  );
  return /^\d{14}$/.test(siret) && sum > 0 && sum % 10 === 0;
}

/** Returns "732 829 320 00074" for "73282932000074". */
export function formatSiret(siret: string): string {
  return siret.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ');
}

/** Catches typing mistakes (ISO 7064 MOD 97-10). The server also checks the country and the length. */
export function hasValidIbanChecksum(text: string): boolean {
  const iban = text.replace(/[\s-]/g, '');
  const remainder = [...iban.slice(4), ...iban.slice(0, 4)].reduce(
    (previous, character) => Number(`${previous}${parseInt(character, 36)}`) % 97,
    0,
  );
  return /^[a-z]{2}\d{2}[a-z\d]{11,30}$/i.test(iban) && remainder === 1;
}
