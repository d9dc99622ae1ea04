import { Activity, type PropsWithChildren, type ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { useCurrentUser, useIsSignedIn } from '@/stores/session-store';

/** The `layout` of a route that needs an account. Without one it shows a prompt to sign in. */
export function requireAccount({ children }: PropsWithChildren): ReactElement {
  return <AccountGuard>{children}</AccountGuard>;
}

function AccountGuard({ children }: PropsWithChildren) {
  const user = useCurrentUser();
  const isSignedIn = useIsSignedIn();
  return (
    <>
      {/* An expired session only hides the screen, so that a form keeps what was typed. */}
      {user && (
        <Activity key={user.id} mode={isSignedIn ? 'visible' : 'hidden'}>
          {children}
        </Activity>
      )}
      {!isSignedIn && <SignInPrompt />}
    </>
  );
}
