import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";

import type { FileAdapter } from "@/lib/import-export/file-adapter";

export const files: FileAdapter = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    // On iPad the share sheet is a popover, which needs a point to attach to.
    const { width, height } = Dimensions.get("window");
    const anchor = { x: width / 2, y: height / 2, width: 1, height: 1 };
    await shareAsync(file.uri, { mimeType, anchor });
  },

  async pickFile() {
    // Any type: Android file providers disagree on the MIME types of CSV and iCalendar files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
