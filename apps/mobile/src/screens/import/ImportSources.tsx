import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { useAnnouncement } from "@/components/use-announcement";

import { ImportHeadline } from "./ImportHeadline";

const SOURCES = [
  { icon: "archive-outline", label: "Offhand", subtitle: "A backup or a CSV export" },
  { icon: "grid-outline", label: "Todoist and TickTick", subtitle: "Their CSV exports" },
  { icon: "calendar-outline", label: "iCalendar", subtitle: "Tasks in an .ics file" },
  { icon: "document-text-outline", label: "Plain text", subtitle: "One task on each line" },
] as const;

type ImportSourcesProps = { errorMessage?: string; isReading: boolean; onChooseFile: () => void };

export function ImportSources({
  errorMessage,
  isReading,
  onChooseFile,
}: ImportSourcesProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <>
      {errorMessage && <Banner icon="alert-circle-outline" tone="error" message={errorMessage} />}
      <ImportHeadline
        icon="download-outline"
        title="Bring your tasks along"
        detail="You’ll see what’s in the file first. Everything already in Offhand stays."
      >
        <Button label="Choose a file" isLoading={isReading} onPress={onChooseFile} />
      </ImportHeadline>
      <SectionLabel>Works with</SectionLabel>
      <Card>
        {SOURCES.map((source) => (
          <CardRow key={source.label} {...source} />
        ))}
      </Card>
    </>
  );
}
