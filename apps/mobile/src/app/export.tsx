export { ExportSheet as default } from "@/screens/export/ExportSheet";
