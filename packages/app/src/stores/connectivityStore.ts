import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { type FirebaseClient, setNetworkEnabled } from "@/api/firebaseClient";
import { subscribeToForeground } from "./subscribeToForeground";

export const useConnectivityStore = create(() => ({ isOnline: true }));

/** Keeps the store and Firestore's connection in step with the device's network. Returns the unsubscribe function. */
export function trackConnectivity(client: FirebaseClient): () => void {
  // Only `isConnected` is used, so NetInfo's periodic request to a third-party host is switched off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === useConnectivityStore.getState().isOnline) return;
    void setNetworkEnabled(client, isOnline);
    useConnectivityStore.setState({ isOnline });
  });
  // iOS delivers no network event to a suspended app, and one missed event would leave the queue unsent.
  const unsubscribeFromForeground = subscribeToForeground(() => NetInfo.refresh());

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}
