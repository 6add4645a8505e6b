import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { formatCount } from "@/components/format-count";
import { StackScreen } from "@/components/StackScreen";
import { goBack } from "@/screens/shell/navigation";

import { ImportHeadline } from "./ImportHeadline";
import { ImportProgress } from "./ImportProgress";
import { ImportReport } from "./ImportReport";
import { ImportSources } from "./ImportSources";
import { type ImportFlow, useImport } from "./use-import";

export function ImportScreen(): ReactElement {
  const flow = useImport();
  return (
    // The key starts each step scrolled to its top.
    <StackScreen key={flow.state.step} title="Import" onBack={goBack}>
      <ImportStep {...flow} />
    </StackScreen>
  );
}

function ImportStep({ state, chooseFile, confirmImport }: ImportFlow): ReactElement {
  if (state.step === "choose" || state.step === "read") {
    return (
      <ImportSources
        errorMessage={state.step === "choose" ? state.errorMessage : undefined}
        isReading={state.step === "read"}
        onChooseFile={chooseFile}
      />
    );
  }
  if (state.step === "save") return <ImportProgress progress={state.progress} />;

  const { summary } = state;
  const { addedCount, updatedCount } = summary.counts;
  const hasChanges = addedCount + updatedCount > 0;
  const taskCountText = formatCount(addedCount + updatedCount, "task");
  const sourceText = `${summary.contents.formatName} · ${summary.fileName}`;

  if (state.step === "result") {
    return (
      <>
        <ImportHeadline
          icon="checkmark"
          tone="primarySolid"
          title={`Imported ${taskCountText}`}
          detail={sourceText}
        >
          <Button label="Done" onPress={goBack} />
        </ImportHeadline>
        <ImportReport summary={summary} />
      </>
    );
  }
  return (
    <>
      <ImportHeadline
        icon="document-text-outline"
        title={`Found ${formatCount(summary.contents.tasks.length, "task")}`}
        detail={sourceText}
      >
        {hasChanges && (
          <Button label={`Import ${taskCountText}`} onPress={() => confirmImport(summary)} />
        )}
      </ImportHeadline>
      <ImportReport summary={summary} />
      <Button
        label="Choose another file"
        variant={hasChanges ? "text" : "primary"}
        onPress={chooseFile}
      />
    </>
  );
}
