import type { ReactNode } from 'react';
import { Text } from 'react-native';

/** A part of a `Text` in which no line may break. Its strings go through `unbroken`. */
export const Unbroken = ({ children }: { children: ReactNode }) => <Text>{children}</Text>;

export const unbroken = (text: string): string => text.replace(/ /g, '\u00A0');

/** A place between two such texts, with no space, at which a line may break. */
export const BREAK: ReactNode = '\u200B';
