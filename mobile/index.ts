// Unistyles must be configured before any file creates a style sheet.
import "./src/tokens/theme";
import "./src/lib/i18n";
import { registerRootComponent } from "expo";
import { App } from "./src/App";

registerRootComponent(App);
