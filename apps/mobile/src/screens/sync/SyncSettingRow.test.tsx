import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import {
  createFakeAccount,
  createFakeSyncStore,
  writeRemoteRecord,
} from "../../../test/fake-sync-store";
import { renderWithRuntime } from "../../../test/render-app";
import { AccountChangePrompt } from "./AccountChangePrompt";
import { SyncSettingRow } from "./SyncSettingRow";

async function renderSynced(element: ReactElement = <SyncSettingRow />) {
  const account = createFakeAccount();
  const syncStore = createFakeSyncStore(account);
  const { runtime } = await renderWithRuntime(element, { adapters: { syncStore } });
  const runSync = () => act(runtime.sync.runSync);
  await runSync();
  return { account, syncStore, runtime, runSync };
}

async function renderAfterAccountChange(element?: ReactElement) {
  const { syncStore, runtime, runSync } = await renderSynced(element);
  syncStore.account = createFakeAccount({ id: "second-account" });
  await runSync();
  return { runtime, runSync };
}

test("a platform without iCloud has no row", async () => {
  await renderWithRuntime(<SyncSettingRow />, { adapters: { syncStore: null } });

  expect(screen.queryByText("iCloud sync")).toBeNull();
});

test("sync starts turned on and becomes up to date", async () => {
  await renderSynced();

  expect(screen.getByRole("switch", { name: "iCloud sync" })).toBeChecked();
  expect(screen.getByText("Up to date")).toBeOnTheScreen();
});

test("the switch turns sync off", async () => {
  await renderSynced();

  fireEvent.press(screen.getByRole("switch", { name: "iCloud sync" }));

  expect(screen.getByText("Off")).toBeOnTheScreen();
});

test.each([
  ["Offline", { isOnline: false }],
  ["Not signed in to iCloud", { account: null }],
])("the row shows the status %s", async (label, deviceState) => {
  const { syncStore, runSync } = await renderSynced();

  Object.assign(syncStore, deviceState);
  await runSync();

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test("the row says when iCloud storage is full", async () => {
  const { account, runtime, runSync } = await renderSynced();

  account.maxRecordCount = 0;
  act(() => void runtime.taskActions.addTasks(["Buy stamps"]));
  await runSync();

  expect(screen.getByText("iCloud storage is full")).toBeOnTheScreen();
});

test.each([
  ['{"version":2}', /newer version/],
  ["{", /can’t read/],
])("the row reports the skipped payload %s", async (payload, message) => {
  const { account, runSync } = await renderSynced();

  writeRemoteRecord(account, "task", payload);
  await runSync();

  expect(screen.getByText("1 item not synced")).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("Merge tasks resumes sync after an account change", async () => {
  const { runSync } = await renderAfterAccountChange();

  fireEvent.press(screen.getByRole("button", { name: "Merge tasks" }));
  await runSync();

  expect(screen.getByText("Up to date")).toBeOnTheScreen();
});

test.each([
  ["Merge tasks", "up-to-date"],
  ["Turn off sync", "off"],
  ["Not now", "account-changed"],
])("%s closes the account prompt and leaves the phase %s", async (name, phase) => {
  const { runtime, runSync } = await renderAfterAccountChange(<AccountChangePrompt />);

  fireEvent.press(screen.getByRole("button", { name }));
  await runSync();

  expect(screen.queryByText("iCloud account changed")).toBeNull();
  expect(runtime.sync.status.getState().phase).toBe(phase);
});
