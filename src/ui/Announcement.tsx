import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

interface Props {
  text: string | undefined;
  /** Changes when the same text should be spoken again. */
  occasion?: string;
}

/** Has the screen reader speak `text` each time it changes. Draws nothing. */
export function Announcement({ text, occasion }: Props): ReactNode {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, occasion]);
  return null;
}
