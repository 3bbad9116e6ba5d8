import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

/** Has a screen reader say the text whenever it changes. iOS has no live regions to do it. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Text that a screen reader says when it appears or changes. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text role="status" {...props} />;
}
