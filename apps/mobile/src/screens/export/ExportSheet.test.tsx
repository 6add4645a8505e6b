import { fireEvent, screen } from "@testing-library/react-native";

import { StorageReadError } from "@/lib/storage/storage-read-error";

import { renderWithRuntime } from "../../../test/render-app";
import { ExportSheet } from "./ExportSheet";

test("a backup that cannot read the archive offers a raw copy", async () => {
  const { runtime } = await renderWithRuntime(<ExportSheet />);
  jest
    .spyOn(runtime.tasks, "loadArchive")
    .mockRejectedValue(new StorageReadError("unreadable", "I/O error"));
  fireEvent.press(screen.getByRole("button", { name: /^Backup/ }));
  expect(await screen.findByRole("button", { name: "Export a copy" })).toBeOnTheScreen();
});
