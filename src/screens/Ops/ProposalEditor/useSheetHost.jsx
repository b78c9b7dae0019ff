import { useState } from "react";

/**
 * Shows one sheet at a time, as iOS demands: one that is opened over another waits for it to go.
 * Each gets `sheet` (to spread on its Sheet), `openSheet`, its own props and the live `shared` ones.
 */
export default function useSheetHost(shared) {
  const [{ shown, visible, turn }, setState] = useState({ turn: 0 });

  const openSheet = (Component, props) =>
    setState((state) =>
      state.shown
        ? { ...state, visible: false, next: { Component, props } }
        : { turn: state.turn + 1, shown: { Component, props }, visible: true },
    );
  const onClose = () => setState((state) => ({ ...state, visible: false }));
  const onHidden = () =>
    setState(({ turn, next }) => ({ turn: turn + 1, shown: next, visible: Boolean(next) }));

  const sheet = shown && (
    <shown.Component
      key={turn}
      sheet={{ visible, onClose, onHidden }}
      openSheet={openSheet}
      {...shared}
      {...shown.props}
    />
  );
  return { openSheet, sheet };
}
