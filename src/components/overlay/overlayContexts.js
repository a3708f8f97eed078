import {createContext} from 'react';

/** The host's `openOverlay`. */
export const OverlayHostContext = createContext(null);

/** Inside an overlay: {close, isTopmost, isClosing, progress}, where `progress` animates 0–1. */
export const OverlayLayerContext = createContext(null);
