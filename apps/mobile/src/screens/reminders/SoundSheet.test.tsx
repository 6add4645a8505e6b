import { screen } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";

import { pressControlAndSettle } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { SoundSheet } from "./SoundSheet";

test("choosing a sound without a task saves the default sound", async () => {
  const { runtime } = await renderWithRuntime(<SoundSheet />);

  await pressControlAndSettle("radio", /^Harp/);

  expect(runtime.settings.getState().soundId).toBe("harp");
});

test("pressing the selected sound plays it again", async () => {
  await renderWithRuntime(<SoundSheet />);
  const { play } = jest.mocked(useAudioPlayer).mock.results[0]?.value;
  play.mockClear();

  await pressControlAndSettle("radio", /^Chime/);

  expect(play).toHaveBeenCalledTimes(1);
});

test("choosing Default removes a task's own sound", async () => {
  const { runtime } = await renderWithRuntime(<SoundSheet taskId="dentist" />, {
    tasks: [{ id: "dentist", soundId: "harp" }],
  });

  await pressControlAndSettle("radio", /^Default/);

  expect(runtime.tasks.getTask("dentist")?.soundId).toBeNull();
});

test("the sound sheet of a deleted task offers no sound", async () => {
  await renderWithRuntime(<SoundSheet taskId="deleted" />);

  expect(screen.queryAllByRole("radio")).toEqual([]);
});
