/** Returns `items` with the queued `ticks` of `author` applied in order. */
export const applyTicks = (items, ticks, author) =>
  items.map(item => {
    const tick = ticks.findLast(({itemId}) => itemId === item.id);
    if (!tick) {
      return item;
    }
    const {id, text} = item;
    return tick.done
      ? {id, text, done: true, doneAt: tick.occurredAt, doneBy: author}
      : {id, text, done: false};
  });
