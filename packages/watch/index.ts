import { createWearTransport } from "@turncard/lib/watch/createWearTransport";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Dimensions } from "react-native";
import PagerView from "react-native-pager-view";
import { sendMessage, watchEvents } from "react-native-wear-connectivity";
import { WatchApp } from "./src/WatchApp";

const transport = createWearTransport({ sendMessage, watchEvents });

registerRootComponent(() =>
  createElement(WatchApp, { transport, Pager: PagerView, diameter: Dimensions.get("window").width }),
);
