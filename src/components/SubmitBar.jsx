import PillButton from "./PillButton";
import StickyBar from "./StickyBar";

/** A form's footer: its one main button, which is disabled while offline. */
const SubmitBar = (button) => (
  <StickyBar>
    <PillButton needsServer {...button} />
  </StickyBar>
);

export default SubmitBar;
