import {createContext} from 'react';

/** Carries the result of useDragController from a DragArea to its Draggables. */
const DragContext = createContext(null);

export default DragContext;
