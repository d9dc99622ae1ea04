import { hasErrorCode } from './api-error';

export function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'code_incorrect') || hasErrorCode(error, 'code_expired');
}

export function isProofRefusal(error: unknown): boolean {
  return isCodeRefusal(error) || hasErrorCode(error, 'password_incorrect');
}
