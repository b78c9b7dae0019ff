import { AppRegistry } from "react-native";
import { startCrashReports } from "@device/crashReports";
import { startAlerts } from "@device/localAlerts";
import App from "./App";
import app from "./app.json";

startCrashReports();
startAlerts();
AppRegistry.registerComponent(app.name, () => App);
