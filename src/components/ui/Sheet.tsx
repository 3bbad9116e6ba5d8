import type { ReactNode } from 'react';
import { Overlay, type OverlayProps } from './Overlay';

export const Sheet = (props: OverlayProps): ReactNode => <Overlay {...props} kind="sheet" />;
