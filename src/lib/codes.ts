/** The length of pickup codes and of verification codes. */
export const CODE_LENGTH = 6;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns "482 913" for "482913". */
export function formatPickupCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Separates the digits, so that a screen reader does not speak the code as one number. */
export function formatSpokenCode(code: string): string {
  return [...code].join(' ');
}
