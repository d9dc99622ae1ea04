import { focusManager } from '@tanstack/react-query';
import { renderHookAsync, waitFor } from '@testing-library/react-native';

import { setOnline, setUpAppState } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { addPendingRevocation, useRevocationStore } from '@/stores/revocation-store';
import { getSessionToken } from '@/stores/session-store';

import { revokePendingSessions, useSessionRevocation } from './use-session-revocation';

const getPendingTokens = () => useRevocationStore.getState().tokens;

describe('revokePendingSessions', () => {
  beforeEach(() => addPendingRevocation('previous-token'));

  it('removes a token that the server has revoked', async () => {
    mockApi('POST /auth/sign-out');

    await revokePendingSessions();

    expect(getPendingTokens()).toEqual([]);
  });

  it('removes a token that is already invalid', async () => {
    mockApiError('POST /auth/sign-out', 401, { code: 'unauthorized' });

    await revokePendingSessions();

    expect(getPendingTokens()).toEqual([]);
  });

  it('keeps the token after a network error', async () => {
    mockNetworkError('POST /auth/sign-out');

    await revokePendingSessions();

    expect(getPendingTokens()).toEqual(['previous-token']);
  });

  it('keeps the token after a server error', async () => {
    mockApiError('POST /auth/sign-out', 500, { code: 'internal_error' });

    await revokePendingSessions();

    expect(getPendingTokens()).toEqual(['previous-token']);
  });

  it('leaves the next user signed in', async () => {
    setUpAppState({ user: createUser() });
    mockApiError('POST /auth/sign-out', 401, { code: 'unauthorized' });

    await revokePendingSessions();

    expect(getSessionToken()).toBe('test-token');
  });
});

describe('useSessionRevocation', () => {
  beforeEach(() => {
    mockApi('POST /auth/sign-out');
  });

  it('revokes at start', async () => {
    addPendingRevocation('previous-token');

    await renderHookAsync(useSessionRevocation);

    await waitFor(() => expect(getPendingTokens()).toEqual([]));
  });

  it('revokes on reconnect', async () => {
    setOnline(false);
    await renderHookAsync(useSessionRevocation);
    addPendingRevocation('previous-token');

    setOnline(true);

    await waitFor(() => expect(getPendingTokens()).toEqual([]));
  });

  it('revokes in the foreground', async () => {
    focusManager.setFocused(false);
    await renderHookAsync(useSessionRevocation);
    addPendingRevocation('previous-token');

    focusManager.setFocused(true);

    await waitFor(() => expect(getPendingTokens()).toEqual([]));
  });
});
