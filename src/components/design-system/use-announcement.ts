import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Speaks `message` only when it changes for the same subject: a list reuses its components. */
export function useChangeAnnouncement(subjectId: string, message: string): void {
  const previous = useRef({ subjectId, message });
  useEffect(() => {
    if (previous.current.subjectId === subjectId && previous.current.message !== message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previous.current = { subjectId, message };
  }, [subjectId, message]);
}
