import { Component } from "react";
import i18next from "i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { reportError } from "@device/crashReports";
import EmptyNote from "./EmptyNote";
import BareFrame from "./frames/BareFrame";
import PillButton from "./PillButton";

/** Reports a screen that failed to draw, and offers a fresh start in place of a blank page. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;

    return (
      <BareFrame>
        <EmptyNote
          icon={CircleAlert}
          title={i18next.t("common.crashTitle")}
          text={i18next.t("common.crashText")}
        >
          <PillButton title={i18next.t("common.startAgain")} onPress={this.restart} />
        </EmptyNote>
      </BareFrame>
    );
  }
}
