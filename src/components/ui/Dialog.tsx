import type { ReactNode } from 'react';
import { Overlay, type OverlayProps } from './Overlay';

export const Dialog = (props: OverlayProps): ReactNode => <Overlay {...props} kind="dialog" />;
